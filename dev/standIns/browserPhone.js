import { createMemory } from './memory.js';
import { PHONE_KEY, createPhone } from './phone.js';

const PERMISSION = {
  title: 'Allow Plekje to send you notifications?',
  message: 'You can change this later in the settings.',
  yes: 'Allow',
  no: 'Don’t allow',
};
const SETTINGS = {
  ...PERMISSION,
  title: 'System settings',
  message: 'Allow notifications from Plekje?',
};
const SUBSCRIPTIONS = {
  title: 'Store subscriptions',
  message: 'End Plekje Pro now?',
  yes: 'End it',
  no: 'Go back',
};

/**
 * A stand-in phone in a browser. Each browser profile is one phone.
 * @param {object} screen draws what a phone's system would
 * @param {(question: typeof PERMISSION) => Promise<boolean>} screen.ask
 * @param {(url: string, officialUrl: string) => Promise<void>} screen.browse resolves once closed
 */
export function createBrowserPhone({ ask, browse }) {
  const { origin } = window.location;
  const memory = createMemory(localStorage.getItem(PHONE_KEY), (json) =>
    localStorage.setItem(PHONE_KEY, json),
  );
  const phone = createPhone({ origin, memory, prompt: () => ask(PERMISSION) });

  const standInFor = (url) => `${origin}/dev/api/booking-page?${new URLSearchParams({ url })}`;

  /** Settings and the store are other apps, so Plekje learns of a change when it returns. */
  async function inAnotherApp(errand) {
    const wasOpen = memory.read().app === 'open';
    if (wasOpen) memory.write({ app: 'background' });
    await errand();
    if (wasOpen) memory.write({ app: 'open' });
  }

  const decide = (allowed) => (allowed ? phone.push.allow() : phone.push.deny());

  return {
    ...phone,
    /** Leaves the app and returns, which makes it sync. A browser has no pull to refresh. */
    revisitApp: () => inAnotherApp(() => {}),
    setNotifications: (allowed) => inAnotherApp(() => decide(allowed)),
    platform: {
      openInAppBrowser: (url) => browse(standInFor(url), url),
      openSystemBrowser: (url) =>
        inAnotherApp(() => window.open(standInFor(url), '_blank', 'noopener')),
      openSettings: () => inAnotherApp(async () => decide(await ask(SETTINGS))),
      openSubscriptions: () =>
        inAnotherApp(async () => {
          if (await ask(SUBSCRIPTIONS)) phone.store.endPro();
        }),
    },
  };
}
