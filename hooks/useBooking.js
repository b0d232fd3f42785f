/** The trip to the booking site, and "I booked it" on the way back. */
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { rangeBefore } from '../domain/ranges';
import { isRunning } from '../domain/status';
import { selectEntitlement, selectMonitors, selectPlan } from '../redux/selectors';
import { showToast } from '../services/toast';
import useChangeMonitor from './useChangeMonitor';
import useOpeners from './useOpeners';
import useSentences from './useSentences';
import useServices from './useServices';
import useSheet from './useSheet';

/** @param {string | undefined} defaultDay proposed as the booked day until a slot is opened */
export default function useBooking(monitor, defaultDay, today) {
  const { platform } = useServices();
  const { t, say } = useSentences();
  const { openSite, openSiteInBrowser, openSubscriptions } = useOpeners();
  const change = useChangeMonitor();
  const sheet = useSheet();
  const monitors = useSelector(selectMonitors);
  const isPro = useSelector(selectPlan) === 'pro';
  const renews = useSelector(selectEntitlement)?.renews !== false;

  const [hasVisited, setHasVisited] = useState(false);
  const [chosenDay, setChosenDay] = useState();
  const bookedDay = chosenDay ?? defaultDay;
  const isAsking = sheet.name === 'booked';
  const earlierRange = isAsking ? rangeBefore(monitor, bookedDay, today) : null;

  const createVisitHandler = (openBrowser) => async (day) => {
    // Stored now: a booked slot disappears from the site, which changes `defaultDay`.
    setChosenDay(day ?? defaultDay);
    if (await openBrowser(monitor)) setHasVisited(true);
  };

  function stopWatching() {
    change(monitor, { active: false });
    const wasLast = monitors.every((other) => other.id === monitor.id || !isRunning(other, today));
    if (isPro && renews && wasLast) {
      sheet.open('subscription');
      return;
    }
    sheet.close();
    showToast({ title: t('booked.stopped') });
  }

  function lookEarlier() {
    change(monitor, earlierRange);
    sheet.close();
    showToast({ title: t('booked.narrowed', { day: say.day(bookedDay, today) }) });
  }

  return {
    visit: createVisitHandler(openSite),
    visitInBrowser: createVisitHandler(openSiteInBrowser),
    hasVisited,
    notBooked: () => setHasVisited(false),
    booked() {
      setHasVisited(false);
      sheet.open('booked');
    },
    sheet: {
      stage: sheet.name,
      bookedDay,
      earlierRange,
      today,
      Picker: platform.Picker,
      onPickDay: setChosenDay,
      onStop: stopWatching,
      onLookEarlier: lookEarlier,
      onManageSubscription: openSubscriptions,
      onClose: sheet.close,
    },
  };
}
