/** What the Settings screen does. */
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { allDataDeleted } from '../redux/actions';
import {
  selectEntitlement,
  selectLanguage,
  selectPlan,
  selectPlanInterval,
} from '../redux/selectors';
import { languageChosen } from '../redux/slices/deviceSlice';
import { sendTestAlert } from '../redux/thunks';
import useNotificationAccess from './useNotificationAccess';
import useOpeners from './useOpeners';
import usePurchases from './usePurchases';
import useServices from './useServices';
import useSheet from './useSheet';
import useTask from './useTask';

const TEST_OUTCOMES_BY_CODE = { rate_limited: 'tooMany', invalid: 'noToken' };

function useTestAlert() {
  const dispatch = useDispatch();
  const { syncer } = useServices();
  const [outcome, setOutcome] = useState(null);

  const task = useTask(async () => {
    setOutcome(null);
    // The server must have this phone's current token and language first.
    await syncer.sync();
    try {
      await dispatch(sendTestAlert());
      setOutcome('sent');
    } catch (failure) {
      setOutcome(TEST_OUTCOMES_BY_CODE[failure.code] ?? 'failed');
    }
  });

  return { ...task, outcome };
}

export default function useSettings() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { openSubscriptions } = useOpeners();
  const sheet = useSheet();

  return {
    subscription: {
      plan: useSelector(selectPlan),
      intervalSeconds: useSelector(selectPlanInterval),
      entitlement: useSelector(selectEntitlement),
      restore: usePurchases().restore,
      onUpgrade: () => navigation.navigate('Paywall'),
      onManage: openSubscriptions,
    },
    notifications: useNotificationAccess(),
    testAlert: useTestAlert(),
    language: useSelector(selectLanguage),
    chooseLanguage: (language) => dispatch(languageChosen(language)),
    askToDelete: () => sheet.open('delete'),
    deleteSheet: {
      visible: sheet.name === 'delete',
      onConfirm: () => dispatch(allDataDeleted()),
      onClose: sheet.close,
    },
    back: navigation.goBack,
  };
}
