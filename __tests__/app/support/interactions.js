/** Queries and user actions on the rendered app. */
import { act, fireEvent, screen } from '@testing-library/react-native';

/** Fake time that covers a sync with the fake server and a navigation update. */
const FLUSH_DURATION_MS = 50;
const SYNC_INTERVAL_MS = 30_000;

export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

export const flushUpdates = () => advanceTime(FLUSH_DURATION_MS);

export const advanceToNextSync = () => advanceTime(SYNC_INTERVAL_MS);

/**
 * Calls `action` and flushes the updates that it causes. Its result is not awaited: `fireEvent`
 * returns the handler's promise, which may depend on fake timers that have not advanced yet.
 */
export async function runAction(action) {
  await act(async () => {
    action();
  });
  await flushUpdates();
}

export const getControl = (name, role = 'button') => screen.getByRole(role, { name });

export const pressControl = (name, role) =>
  runAction(() => fireEvent.press(getControl(name, role)));

/** Presses a button twice with no render in between. */
export const doublePressButton = (name) =>
  runAction(() => {
    const button = getControl(name);
    fireEvent.press(button);
    fireEvent.press(button);
  });

/** Opens the field labelled `label` and selects `value` in the mock picker. */
export async function pickValue(label, value) {
  await pressControl(new RegExp(`^${label}:`));
  await runAction(() => fireEvent(screen.getByTestId('picker'), 'pick', value));
}

export const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

export const expectNoText = (text) => expect(screen.queryByText(text)).not.toBeOnTheScreen();
