/** Moves through the form's steps and out of it. Nothing entered is lost without a question. */
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import useSheet from './useSheet';

const BACK_ACTIONS = ['GO_BACK', 'POP'];

export default function useFormSteps(firstStep, isChanged) {
  const navigation = useNavigation();
  const sheet = useSheet();
  const [trail, setTrail] = useState([firstStep]);
  const isLeaving = useRef(false);
  const canStepBack = trail.length > 1;

  const stepBack = () => setTrail(trail.slice(0, -1));

  /** Does `lastly` and closes the form: once, however often it is called. */
  function leave(lastly) {
    if (isLeaving.current) return;
    isLeaving.current = true;
    lastly?.();
    navigation.goBack();
  }

  usePreventRemove(isChanged || canStepBack, ({ data: { action } }) => {
    if (isLeaving.current) navigation.dispatch(action);
    else if (canStepBack && BACK_ACTIONS.includes(action.type)) stepBack();
    else sheet.open('discard');
  });

  return {
    step: trail[trail.length - 1],
    goTo: (step) => setTrail([...trail, step]),
    back: canStepBack ? stepBack : undefined,
    close: () => (isChanged ? sheet.open('discard') : leave()),
    leave,
    discardSheet: { visible: sheet.name === 'discard', onConfirm: leave, onClose: sheet.close },
  };
}
