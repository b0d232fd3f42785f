import { createEmitter } from './emitter.js';
import { createMemory } from './memory.js';

const newToken = () => `stand-in-${Math.random().toString(36).slice(2)}`;

/**
 * A PushChannel for the app, and the controls that play the phone's part.
 * @param {object} [phone]
 * @param {ReturnType<typeof createMemory>} [phone.memory]
 * @param {() => Promise<boolean>} [phone.prompt] asks the person for permission
 */
export function createPushStandIn({ memory = createMemory(), prompt = async () => true } = {}) {
  memory.write({ permission: 'undecided', token: newToken(), ...memory.read() });

  const arrivals = createEmitter();
  const taps = createEmitter();
  const launchTaps = [];

  const isAllowed = () => memory.read().permission === 'allowed';
  const decide = (allowed) => memory.write({ permission: allowed ? 'allowed' : 'denied' });

  const channel = {
    async requestPermission() {
      if (memory.read().permission === 'undecided') decide(await prompt());
      return isAllowed();
    },
    getToken: async () => (isAllowed() ? memory.read().token : null),
    onReceive: arrivals.on,
    onTap(handler) {
      launchTaps.splice(0).forEach((data) => handler(data));
      return taps.on(handler);
    },
  };

  const controls = {
    allow: () => decide(true),
    deny: () => decide(false),
    /** An alert arrives while the app is open. */
    receive(data) {
      if (isAllowed()) arrivals.emit(data);
    },
    /** The person taps an alert. While no app listens, the tap waits for the one it launches. */
    tap(data) {
      if (taps.isHeard()) taps.emit(data);
      else launchTaps.push(data);
    },
    /** The app was killed, so it could not unsubscribe. */
    forgetApp() {
      arrivals.clear();
      taps.clear();
    },
  };

  return { channel, controls };
}
