import { fireEvent, screen } from '@testing-library/react-native';
import { Platform, RefreshControl } from 'react-native';
import { buildMonitor } from '../fixtures/apiData';
import { expectText, pressControl, runAction } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const getRefreshControl = () => screen.UNSAFE_getAllByType(RefreshControl).at(-1);

const pullToRefresh = () => runAction(() => fireEvent(getRefreshControl(), 'refresh'));

describe.each(['Monitors', 'MonitorDetail'])(`pull to refresh in %s on ${Platform.OS}`, (route) => {
  const monitor = buildMonitor();
  let server;

  beforeEach(async () => {
    ({ server } = await renderApp({ monitors: [monitor] }));
    if (route === 'MonitorDetail') await pressControl(/Biometrics/);
  });

  it('fetches the latest results', async () => {
    server.updateMonitor(monitor.id, { otherSlotCount: 2 });
    await pullToRefresh();
    expectText('2 slots at other times');
  });

  it('shows the spinner until the response arrives', async () => {
    const releaseResponse = server.deferNextResponse('GET');
    await pullToRefresh();
    expect(getRefreshControl().props.refreshing).toBe(true);
    await runAction(releaseResponse);
    expect(getRefreshControl().props.refreshing).toBe(false);
  });
});
