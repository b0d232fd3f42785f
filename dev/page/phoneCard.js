import { callPanelApi, perform } from './actions.js';
import { byId, watch } from './dom.js';

const SWITCHES = ['app', 'connection', 'permission', 'purchase'];

function describeSubscription({ subscribed, entitlement }) {
  if (entitlement.plan === 'pro') return 'Subscribed to Pro';
  return subscribed ? 'Pro is ready to restore' : 'Pro is not bought';
}

/** The phone's own switches, and the store's. */
export function bindPhoneCard({ memory, store, setNotifications }) {
  const form = byId('phone-form');

  watch(memory, [...SWITCHES, 'subscribed'], (state) => {
    for (const name of SWITCHES) form.elements[name].value = state[name];
    byId('subscription').textContent = describeSubscription(state);
    byId('buy-elsewhere').hidden = state.subscribed;
    byId('end-pro').hidden = !state.subscribed;
  });

  form.addEventListener('change', ({ target: { name, value } }) => {
    if (name === 'permission') setNotifications(value === 'allowed');
    else memory.write({ [name]: value });
  });
  byId('buy-elsewhere').addEventListener('click', store.subscribeElsewhere);
  byId('end-pro').addEventListener('click', store.endPro);

  byId('reset').addEventListener('click', () =>
    perform('Resetting…', async () => {
      // Closed first, or the app would store and register itself again.
      memory.write({ app: 'closed' });
      await callPanelApi('DELETE', 'install');
      localStorage.clear();
      window.location.reload();
      return 'This is a fresh install.';
    }),
  );
}
