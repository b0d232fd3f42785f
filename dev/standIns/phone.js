import { createBillingStandIn } from './billing.js';
import { collectMessages } from './inbox.js';
import { createPushStandIn } from './push.js';

/** Where a stand-in phone keeps its memory. */
export const PHONE_KEY = 'plekje-dev-phone';

const TRAY_SIZE = 50;

/**
 * The phone around the app: push, the store, a notification tray and a connection.
 * @param {object} parts
 * @param {string} parts.origin the dev server's
 * @param {ReturnType<typeof import('./memory.js').createMemory>} parts.memory
 * @param {() => Promise<boolean>} [parts.prompt] asks for permission to notify
 */
export function createPhone({ origin, memory, prompt }) {
  const fresh = { connection: 'online', tray: [], lastMessageId: '' };
  memory.write({ ...fresh, ...memory.read(), app: 'open' });

  const { channel, controls: push } = createPushStandIn({ memory, prompt });
  const { billing, controls: store } = createBillingStandIn({ memory });

  function deliver({ id, title, body, data }) {
    const { permission, tray, app } = memory.read();
    if (permission !== 'allowed') return;
    const notification = { id, title, body, data, receivedAt: Date.now() };
    memory.write({ tray: [notification, ...tray].slice(0, TRAY_SIZE) });
    if (app === 'open') push.receive(data);
  }

  collectMessages({ origin, memory, deliver });

  return {
    appProps: { apiUrl: `${origin}/api`, push: channel, billing },
    memory,
    push,
    store,
    tap({ id, data }) {
      const tray = memory.read().tray.filter((notification) => notification.id !== id);
      memory.write({ tray, app: 'open' });
      push.tap(data);
    },
    forgetApp() {
      push.forgetApp();
      store.forgetApp();
    },
  };
}
