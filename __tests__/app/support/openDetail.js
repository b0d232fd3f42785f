import { buildMonitor } from '../fixtures/apiData';
import { pressControl } from './interactions';
import { renderApp } from './renderApp';

/** Renders the app and opens the detail screen of a biometrics monitor built from `overrides`. */
export async function openDetail(overrides, { otherMonitors = [], ...options } = {}) {
  const monitor = buildMonitor(overrides);
  const context = await renderApp({ monitors: [monitor, ...otherMonitors], ...options });
  await pressControl(/Biometrics/);
  return { ...context, monitor, getServerCopy: () => context.server.monitors.get(monitor.id) };
}

/** Like `openDetail`, and continues to the edit form. */
export async function openEditForm(overrides, options) {
  const context = await openDetail(overrides, options);
  await pressControl('Edit');
  return context;
}
