/** What the New and Edit monitor form does. An edit opens on the last step, where the dates are. */
import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  FIELDS_BY_STEP,
  STEPS,
  blankDraft,
  haveSameSettings,
  settingsOf,
  withAuthority,
  withService,
} from '../domain/draft';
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

export default function useMonitorForm() {
  const dispatch = useDispatch();
  const { params } = useRoute();
  const { platform } = useServices();
  const { t } = useSentences();
  const { today } = useClock();
  const whenThereIsRoom = usePlanGate();
  const saved = useSelector((state) => selectMonitor(state, params?.monitorId));

  const [initial] = useState(() => (saved ? settingsOf(saved) : blankDraft(today)));
  const [draft, setDraft] = useState(initial);
  const [hasSkippedLocations, setHasSkippedLocations] = useState(false);
  const isChanged = !haveSameSettings(draft, initial);
  const { step, goTo, leave, ...steps } = useFormSteps(saved ? 'when' : 'authority', isChanged);
  const search = useServiceSearch(draft.authority);
  const errors = findErrors(monitorFormSchema, draft, { today, savedDateFrom: initial.dateFrom });

  const advance = () => goTo(STEPS[STEPS.indexOf(step) + 1]);

  function next() {
    const skipsLocations = step === 'locations' && 'locationIds' in errors;
    setHasSkippedLocations(skipsLocations);
    if (!skipsLocations) advance();
  }

  function store() {
    if (!saved) dispatch(createMonitor(draft));
    else if (isChanged) dispatch(changeMonitor(saved.id, draft));
  }

  function save() {
    const [field] = Object.keys(errors);
    if (!field) {
      whenThereIsRoom({ active: true, ...saved, ...draft }, () => leave(store));
      return;
    }
    // The error stands beside its field too, but that may be scrolled out of sight.
    showProblem(t('form.notSaved'));
    const faultyStep = STEPS.find((each) => FIELDS_BY_STEP[each].includes(field));
    setHasSkippedLocations(faultyStep === 'locations');
    if (faultyStep !== step) goTo(faultyStep);
  }

  return {
    ...steps,
    step,
    progress: { step: STEPS.indexOf(step) + 1, total: STEPS.length },
    isEditing: Boolean(saved),
    // A tap on an authority or a service moves on by itself, so Next waits until there is one.
    hasAnswer: draft[FIELDS_BY_STEP[step][0]] !== null,
    next,
    save,
    fields: {
      draft,
      errors: { ...errors, locationIds: hasSkippedLocations ? errors.locationIds : undefined },
      today,
      search,
      Picker: platform.Picker,
      onGoTo: goTo,
      onChange: (changes) => setDraft((current) => ({ ...current, ...changes })),
      onChooseAuthority(authority) {
        if (authority !== draft.authority) search.type('');
        setDraft(withAuthority(draft, authority));
        advance();
      },
      onChooseService(serviceId) {
        setDraft(withService(draft, serviceId));
        advance();
      },
    },
  };
}
