/** Navigation between the form's steps and out of it. Closing a changed form needs confirmation. */
import { StackActions, useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { useRef, useState } from 'react';
import useSheet from './useSheet';

const BACK_ACTIONS = ['GO_BACK', 'POP'];

export default function useFormSteps(firstStep, isChanged) {
  const navigation = useNavigation();
  const route = useRoute();
  const sheet = useSheet();
  const [stepHistory, setStepHistory] = useState([firstStep]);
  const isExiting = useRef(false);
  const canStepBack = stepHistory.length > 1;

  const stepBack = () => setStepHistory(stepHistory.slice(0, -1));

  /** Closes the form without confirmation. Repeated calls do nothing. */
  function exitForm() {
    if (isExiting.current) return;
    isExiting.current = true;
    navigation.goBack();
  }

  function confirmDiscard() {
    // A tapped alert may have pushed screens over the form, and iOS shows no modal of a covered screen.
    const popToForm = StackActions.popTo(route.name, route.params);
    navigation.dispatch({ ...popToForm, target: navigation.getState().key });
    sheet.open('discard');
  }

  usePreventRemove(isChanged || canStepBack, ({ data: { action } }) => {
    if (isExiting.current) navigation.dispatch(action);
    else if (canStepBack && BACK_ACTIONS.includes(action.type)) stepBack();
    else if (isChanged) confirmDiscard();
    else navigation.dispatch(action);
  });

  return {
    step: stepHistory[stepHistory.length - 1],
    goToStep: (step) => setStepHistory([...stepHistory, step]),
    exitForm,
    onBack: canStepBack ? stepBack : undefined,
    onClose: isChanged ? confirmDiscard : exitForm,
    discardSheet: { visible: sheet.name === 'discard', onConfirm: exitForm, onClose: sheet.close },
  };
}
