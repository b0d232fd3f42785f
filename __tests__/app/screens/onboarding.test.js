import { advanceTime, expectText, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const PANEL_COUNT = 3;
const PROMPT_TIMEOUT_MS = 30_000;

async function advancePanels(count) {
  for (let index = 0; index < count; index += 1) await pressControl('Continue');
}

it('shows three panels and then the empty list', async () => {
  await renderApp({ isFreshInstall: true });
  expectText('Know when a slot opens');
  await pressControl('Continue');
  expectText(/never books or holds a slot/);
  await pressControl('Continue');
  expectText(/not affiliated with/);
  await pressControl('Continue');
  expectText('No monitors yet');
});

it('requests permission only after the last panel', async () => {
  const { push } = await renderApp({ isFreshInstall: true });
  jest.spyOn(push, 'requestPermission');
  await advancePanels(PANEL_COUNT - 1);
  expect(push.requestPermission).not.toHaveBeenCalled();
  await pressControl('Continue');
  expect(push.requestPermission).toHaveBeenCalledTimes(1);
});

it('registers the device only after the last panel', async () => {
  const { push, server } = await renderApp({ isFreshInstall: true });
  await advancePanels(PANEL_COUNT - 1);
  expect(server.requests).toEqual([]);
  await pressControl('Continue');
  expect(server.device.pushToken).toBe(await push.getToken());
});

it('finishes with a warning when permission is denied', async () => {
  const { pushControls } = await renderApp({ isFreshInstall: true });
  pushControls.deny();
  await advancePanels(PANEL_COUNT);
  expectText('Notifications are off');
});

it.each([
  ['rejects', () => Promise.reject(new Error('The native module is not linked'))],
  ['times out', () => new Promise(() => {})],
])('finishes when requestPermission() %s', async (_, requestPermission) => {
  const { push } = await renderApp({ isFreshInstall: true });
  push.requestPermission = requestPermission;
  await advancePanels(PANEL_COUNT);
  await advanceTime(PROMPT_TIMEOUT_MS);
  expectText('No monitors yet');
});

it('finishes with a warning in a build without a PushChannel', async () => {
  await renderApp({ isFreshInstall: true, appProps: { push: undefined } });
  await advancePanels(PANEL_COUNT);
  expectText('Alerts are not available in this build');
});
