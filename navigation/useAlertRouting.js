/** Opens the screen that a tapped push or a link is about, and shows an arriving push as a toast. */
import { StackActions } from '@react-navigation/native';
import * as Linking from 'expo-linking';
import { useEffect, useEffectEvent } from 'react';
import { useSelector } from 'react-redux';
import { readLink, readPayload } from '../domain/payloads';
import useSentences from '../hooks/useSentences';
import useServices from '../hooks/useServices';
import { selectIsOnboarded } from '../redux/selectors';
import { listen } from '../services/guards';
import { hideToast, showProblem, showToast } from '../services/toast';

function actionFor({ kind, monitorId, matchId, slot }, currentScreen) {
  if (kind === 'pro_ended') return StackActions.popTo('Monitors');
  const screen = kind === 'test' ? 'Settings' : 'MonitorDetail';
  // A fresh screen starts at the top, with no sheet open over the slot.
  const show = screen === currentScreen ? StackActions.replace : StackActions.push;
  return show(screen, { monitorId, matchId, slot });
}

function toastFor({ kind, slot }, { t, say }) {
  if (kind !== 'slot') {
    return { title: t(`alerts.${kind}.title`), message: t(`alerts.${kind}.message`) };
  }
  return {
    tone: 'lime',
    title: t('push.slot.title', { service: slot.service, count: 1 }),
    message: `${slot.location}, ${say.slot(slot.slotStart)}`,
  };
}

export default function useAlertRouting(navigation, isReady) {
  const { push, syncer } = useServices();
  const wording = useSentences();
  const isOnboarded = useSelector(selectIsOnboarded);

  const open = useEffectEvent((alert) => {
    hideToast();
    syncer.sync();
    if (alert.kind === 'broken') showToast(toastFor(alert, wording));
    else if (!isOnboarded) showProblem(wording.t('detail.missing.title'));
    else navigation.dispatch(actionFor(alert, navigation.getCurrentRoute().name));
  });

  const describe = useEffectEvent((alert) => toastFor(alert, wording));

  // The tap or link that launched the app waits at its source until there is somewhere to go.
  useEffect(() => {
    if (!isReady) return undefined;

    function follow(url) {
      const link = url && readLink(Linking.parse(url));
      if (link) open(link);
      Linking.clearInitialURL();
    }

    function announce(alert) {
      syncer.sync();
      showToast({ ...describe(alert), icon: 'notifications', onPress: () => open(alert) });
    }

    follow(Linking.getLinkingURL());
    const links = Linking.addEventListener('url', ({ url }) => follow(url));
    const stops = [
      () => links.remove(),
      listen(() => push?.onTap((payload) => open(readPayload(payload)))),
      listen(() => push?.onReceive((payload) => announce(readPayload(payload)))),
    ];
    return () => stops.forEach((stop) => stop?.());
  }, [isReady, push, syncer]);
}
