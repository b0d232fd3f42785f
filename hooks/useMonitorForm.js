/** What the New and Edit monitor form does. An edit opens on the last step, where the dates are. */
import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { blankDraft, haveSameSettings, settingsOf, withService } from '../domain/draft';
import { findErrors, monitorFormSchema } from '../domain/schemas';
import { selectMonitor } from '../redux/selectors';
import { changeMonitor, createMonitor } from '../redux/thunks';
import { showProblem } from '../services/toast';
import useClock from './useClock';
import useFormSteps from './useFormSteps';
import usePlanGate from './usePlanGate';
import useSentences from './useSentences';
import useServiceSearch from './useServiceSearch';
import useServices from './useServices';

const STEPS = ['authority', 'service', 'locations', 'when'];

export default function useMonitorForm() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { params } = useRoute();
  const { platform } = useServices();
  const { t } = useSentences();
  const { today } = useClock();
  const runWithinPlanLimit = usePlanGate();
  const saved = useSelector((state) => selectMonitor(state, params?.monitorId));

  const [initial] = useState(() => (saved ? settingsOf(saved) : blankDraft(today)));
  const [draft, setDraft] = useState(initial);
  // Apart from the draft, so that a look at another city's list loses no chosen service.
  const [browsedAuthority, setBrowsedAuthority] = useState(initial.authority);
  const [hasSkippedLocations, setHasSkippedLocations] = useState(false);
  const isChanged = !haveSameSettings(draft, initial);
  const { step, goToStep, exitForm, ...steps } = useFormSteps(
    saved ? 'when' : 'authority',
    isChanged,
  );
  const search = useServiceSearch(browsedAuthority);
  const errors = findErrors(monitorFormSchema, draft, { today, savedDateFrom: initial.dateFrom });

  const advance = () => goToStep(STEPS[STEPS.indexOf(step) + 1]);

  function next() {
    const skipsLocations = step === 'locations' && 'locationIds' in errors;
    setHasSkippedLocations(skipsLocations);
    if (!skipsLocations) advance();
  }

  function saveAndExit() {
    if (!saved) dispatch(createMonitor(draft));
    else if (isChanged) dispatch(changeMonitor(saved.id, draft));
    exitForm();
  }

  function saveDraft() {
    // On a double tap, the monitor saved by the first tap would count against the Free limit.
    if (!navigation.isFocused()) return;
    if (Object.keys(errors).length === 0) {
      runWithinPlanLimit({ active: true, ...saved, ...draft }, saveAndExit);
    } else if ('locationIds' in errors) {
      setHasSkippedLocations(true);
      goToStep('locations');
    } else {
      // The field shows its own error too, but may be outside the viewport.
      showProblem(t('form.notSaved'));
    }
  }

  // A tap on an authority or a service moves on by itself, so Next waits until there is one.
  const isAnswered = {
    authority: browsedAuthority !== null,
    service: browsedAuthority === draft.authority,
  };

  return {
    ...steps,
    step,
    progress: { step: STEPS.indexOf(step) + 1, total: STEPS.length },
    isEditing: Boolean(saved),
    hasAnswer: isAnswered[step] ?? true,
    locationsError: step === 'locations' && hasSkippedLocations && errors.locationIds,
    next,
    saveDraft,
    fields: {
      draft,
      errors,
      today,
      browsedAuthority,
      search,
      // A picker is a native modal, which would cover the screen that a tapped alert opens.
      Picker: isFocused ? platform.Picker : null,
      onGoTo: goToStep,
      onChange: (changes) => setDraft((current) => ({ ...current, ...changes })),
      onChooseAuthority(authority) {
        if (authority !== browsedAuthority) search.type('');
        setBrowsedAuthority(authority);
        advance();
      },
      onChooseService(serviceId) {
        setDraft(withService(draft, serviceId));
        advance();
      },
    },
  };
}
