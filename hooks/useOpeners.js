/** The platform's ways out of the app. Each says so when it fails, and resolves to whether it opened. */
import { useMemo } from 'react';
import { findService } from '../domain/catalogue';
import { showProblem } from '../services/toast';
import useSentences from './useSentences';
import useServices from './useServices';

// A booking address comes from the catalogue only, never from a push or a link.
const bookingUrlOf = (monitor) => findService(monitor.serviceId).bookingUrl;

export default function useOpeners() {
  const { platform } = useServices();
  const { t } = useSentences();

  return useMemo(() => {
    const reporting = (open) => async (monitor) => {
      try {
        await open(monitor);
        return true;
      } catch {
        showProblem(t('common.openFailed'));
        return false;
      }
    };
    return {
      openSite: reporting((monitor) => platform.openInAppBrowser(bookingUrlOf(monitor))),
      openSiteInBrowser: reporting((monitor) => platform.openSystemBrowser(bookingUrlOf(monitor))),
      openSettings: reporting(() => platform.openSettings()),
      openSubscriptions: reporting(() => platform.openSubscriptions()),
    };
  }, [platform, t]);
}
