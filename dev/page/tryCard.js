import { callPanelApi, perform, showFailure } from './actions.js';
import { byId, setOptions } from './dom.js';

const SETTLE_MS = 300;

/** The short way to an alert: a slot that fits the monitor, and a check without the wait. */
export function bindTryCard({ onPublished }) {
  const choice = byId('monitor');

  async function listMonitors() {
    const monitors = await callPanelApi('GET', 'monitors');
    setOptions(choice, [{ id: '', name: 'The newest' }, ...monitors]);
    byId('monitor-field').hidden = monitors.length < 2;
    byId('step-monitor').classList.toggle('done', monitors.length > 0);
  }

  // The app stores its state after every change and sync, which is when the list can differ.
  let settling;
  window.addEventListener('storage', () => {
    clearTimeout(settling);
    settling = setTimeout(() => listMonitors().catch(showFailure), SETTLE_MS);
  });
  listMonitors().catch(showFailure);

  byId('publish-matching').addEventListener('click', () =>
    perform('Publishing and checking…', async () => {
      const { slot, message } = await callPanelApi('POST', 'matching-slots', {
        monitorId: choice.value,
      });
      if (slot) await onPublished(slot);
      return message;
    }),
  );
  byId('check-now').addEventListener('click', () =>
    perform('Checking…', async () => (await callPanelApi('POST', 'checks')).message),
  );
}
