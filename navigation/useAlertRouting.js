/** Opens the screen that a tapped push or a link is about, and shows an arriving push as a toast. */
import { StackActions } from '@react-navigation/native';
import * as Linking from 'expo-linking';
import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';
import { useSelector, useStore } from 'react-redux';
import { readLink, readPayload } from '../domain/payloads';
import useSentences from '../hooks/useSentences';
import useServices from '../hooks/useServices';
import { selectIsOnboarded, selectMonitor } from '../redux/selectors';
import { listen } from '../services/guards';
import { hideToast, showProblem, showToast } from '../services/toast';

function actionFor({ kind, monitorId, matchId, slot }, currentScreen) {
  if (kind === 'pro_ended') return StackActions.popTo('Monitors');
  const screen = kind === 'test' ? 'Settings' : 'MonitorDetail';
  // A fresh screen starts at the top, with no sheet open over the slot.
  const show = screen === currentScreen ? StackActions.replace : StackActions.push;
  return show(screen, { monitorId, matchId, slot });
}

function buildToast({ kind, slot }, monitor, { t, say }) {
  if (kind !== 'slot') {
    return { title: t(`alerts.${kind}.title`), message: t(`alerts.${kind}.message`) };
  }
  return {
    tone: 'charcoal',
    title: t('push.slot.title', { service: slot.service, count: monitor?.persons ?? 1 }),
    message: `${slot.location}, ${say.slot(slot.slotStart)}`,
  };
}

export default function useAlertRouting(navigation, isReady) {
  const { push, syncer } = useServices();
  const store = useStore();
  const wording = useSentences();
  const isOnboarded = useSelector(selectIsOnboarded);

  const getToast = useEffectEvent((alert) =>
    buildToast(alert, selectMonitor(store.getState(), alert.monitorId), wording),
  );

  const openAlert = useEffectEvent((alert) => {
    hideToast();
    Keyboard.dismiss();
    syncer.sync();
    if (alert.kind === 'broken') showToast(getToast(alert));
    else if (!isOnboarded) showProblem(wording.t('detail.missing.title'));
    else navigation.dispatch(actionFor(alert, navigation.getCurrentRoute().name));
  });

  // Subscribing delivers the tap or link that launched the app, so the navigator must be ready.
  useEffect(() => {
    if (!isReady) return undefined;

    function openLink(url) {
      const link = url && readLink(Linking.parse(url));
      if (link) openAlert(link);
      Linking.clearInitialURL();
    }

    function showAlertToast(alert) {
      syncer.sync();
      showToast({ ...getToast(alert), icon: 'notifications', onPress: () => openAlert(alert) });
    }

    openLink(Linking.getLinkingURL());
    const links = Linking.addEventListener('url', ({ url }) => openLink(url));
    const unsubscribers = [
      () => links.remove(),
      listen(() => push?.onTap((payload) => openAlert(readPayload(payload)))),
      listen(() => push?.onReceive((payload) => showAlertToast(readPayload(payload)))),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe?.());
  }, [isReady, push, syncer]);
}
