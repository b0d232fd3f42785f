/** Keeps the phone and the server in step for as long as the app's tree is mounted. */
import NetInfo from '@react-native-community/netinfo';
import { addListener, isAnyOf } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { allDataDeleted, entitlementReported, installCreated } from '../redux/actions';
import { selectConnection } from '../redux/selectors';
import { languageChosen } from '../redux/slices/deviceSlice';
import {
  deletionRefused,
  monitorDeleted,
  monitorSaved,
  saveRefused,
} from '../redux/slices/monitorsSlice';
import { connectionChanged } from '../redux/slices/sessionSlice';
import { listen } from '../services/guards';
import { showProblem } from '../services/toast';
import useSentences from './useSentences';
import useServices from './useServices';

// Left on, the reachability test would poll a Google host from every iPhone.
NetInfo.configure({ reachabilityShouldRun: () => false });

const isNewsForServer = isAnyOf(
  installCreated,
  monitorSaved,
  monitorDeleted,
  entitlementReported,
  languageChosen,
  allDataDeleted,
);

function followAppState(syncer) {
  const changes = AppState.addEventListener('change', (state) => {
    if (state === 'active') syncer.wake();
    if (state === 'background') syncer.sleep();
  });
  syncer.wake();
  return () => {
    changes.remove();
    syncer.sleep();
  };
}

function followNetwork(syncer, dispatch) {
  let wasOffline = false;
  return NetInfo.addEventListener(({ isConnected }) => {
    const isOffline = isConnected === false;
    if (isOffline) dispatch(connectionChanged('unreachable'));
    else if (wasOffline) syncer.sync();
    wasOffline = isOffline;
  });
}

export default function useBackgroundSync() {
  const dispatch = useDispatch();
  const { billing, syncer } = useServices();
  const { t, say } = useSentences();
  const isRefused = useSelector(selectConnection) === 'refused';

  useEffect(() => {
    const report = (entitlement) => dispatch(entitlementReported(entitlement));
    const stops = [
      listen(() => billing?.onEntitlementChange(report)),
      dispatch(addListener({ matcher: isNewsForServer, effect: syncer.sync })),
      followAppState(syncer),
      followNetwork(syncer, dispatch),
    ];
    return () => stops.forEach((stop) => stop?.());
  }, [billing, dispatch, syncer]);

  useEffect(() => {
    const effect = ({ payload }) => showProblem(t('refusal.title'), say.refusal(payload.code));
    return dispatch(addListener({ matcher: isAnyOf(saveRefused, deletionRefused), effect }));
  }, [dispatch, t, say]);

  useEffect(() => {
    if (isRefused) showProblem(t('refusal.sync'));
  }, [isRefused, t]);
}
