/**
 * Stubs the monitor endpoints, so that a test can display any state on a fixed date. The device
 * endpoints still reach the real server.
 */
import { dutchToday } from '../../../../domain/days.js';
import { INTERVAL_SECONDS } from '../../../../domain/plans.js';
import { statusOf } from '../../../../domain/status.js';
import { START_TIME_MS, buildMonitor } from '../../../app/fixtures/apiData.js';

/** @returns {Promise<{ monitors: Map<string, object>, plan: 'free' | 'pro' }>} its mutable state */
export async function stubMonitorApi(page) {
  const state = { monitors: new Map(), plan: 'free' };
  const today = dutchToday(START_TIME_MS);
  const addStatus = (monitor) => ({ ...monitor, status: statusOf(monitor, today) });

  await page.route('**/api/monitors', (route) =>
    route.fulfill({
      json: {
        serverTime: new Date(START_TIME_MS),
        plan: state.plan,
        intervalSeconds: INTERVAL_SECONDS[state.plan],
        monitors: [...state.monitors.values()].map(addStatus),
      },
    }),
  );

  await page.route('**/api/monitors/*', (route) => {
    const id = route.request().url().split('/').at(-1);
    const saved = buildMonitor({
      ...state.monitors.get(id),
      ...route.request().postDataJSON(),
      id,
    });
    state.monitors.set(id, saved);
    return route.fulfill({ json: addStatus(saved) });
  });

  return state;
}
