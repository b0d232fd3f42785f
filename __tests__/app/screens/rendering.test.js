/** Render counts and render errors, observed through `MonitorFacts`, which every card contains. */
import * as monitorFactsModule from '../../../components/monitor/MonitorFacts';
import { buildMatch, buildMonitor } from '../fixtures/apiData';
import { advanceToNextSync, expectText, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';

let renderSpy;

const getRenderedIds = () => renderSpy.mock.calls.map(([{ monitor }]) => monitor.id);

beforeEach(() => {
  renderSpy = jest.spyOn(monitorFactsModule, 'default');
});

afterEach(() => renderSpy.mockRestore());

describe('with 200 monitors', () => {
  let server;

  beforeEach(async () => {
    const monitors = Array.from({ length: 200 }, () => buildMonitor({ matches: [buildMatch()] }));
    ({ server } = await renderApp({ monitors, isPro: true }));
  });

  it('virtualises the list', () => {
    const cardCount = new Set(getRenderedIds()).size;
    expect(cardCount).toBeGreaterThan(0);
    expect(cardCount).toBeLessThan(20);
  });

  it('rerenders no card after a sync that changes nothing', async () => {
    renderSpy.mockClear();
    server.requests = [];
    await advanceToNextSync();
    expect(server.getRequests('GET').length).toBeGreaterThan(0);
    expect(getRenderedIds()).toEqual([]);
  });

  it('rerenders only the card that a sync changes', async () => {
    const [changedId] = getRenderedIds();
    renderSpy.mockClear();
    server.updateMonitor(changedId, { otherSlotCount: 3 });
    await advanceToNextSync();
    expect(getRenderedIds()).toEqual([changedId]);
  });

  it('reports the monitor limit instead of opening the form', async () => {
    await pressControl('New monitor');
    expectText(/You have 200 monitors/);
  });
});

it('recovers from a render error through the error boundary', async () => {
  await renderApp({ monitors: [buildMonitor()] });
  console.error.mockImplementation(() => {});
  renderSpy.mockImplementation(({ full: isOnDetailScreen }) => {
    if (isOnDetailScreen) throw new Error('MonitorFacts failed to render');
    return null;
  });
  await pressControl(/Biometrics/);
  expectText('Something went wrong');
  console.error.mockClear();

  await pressControl('Back to monitors');
  expectText('Searching');
});
