import { createBrowserPhone } from '../standIns/browserPhone.js';
import BrowserPicker from './BrowserPicker.jsx';
import { followPhone } from './followPhone.js';

/** At its own address the app has no dev page around it, so the browser's own windows serve. */
const bareScreen = {
  ask: async ({ title, message }) => window.confirm(`${title}\n\n${message}`),
  browse: async (url) => {
    window.open(url, '_blank', 'noopener');
  },
};

/** What App gets in a browser. In the dev page's frame it runs on that page's phone. */
export async function browserProps() {
  const phone = window.frameElement?.phone ?? createBrowserPhone(bareScreen);
  const unfollow = followPhone(phone.memory);
  window.addEventListener('pagehide', ({ persisted }) => {
    if (persisted) return;
    unfollow();
    phone.forgetApp();
  });
  return { ...phone.appProps, platform: { ...phone.platform, Picker: BrowserPicker } };
}
