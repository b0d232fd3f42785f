/** Deleting a monitor or all data reaches the server, also when it starts offline. */
import { expect, test } from './support/fixtures.js';
import {
  createFirstMonitor,
  deleteMonitor,
  getVisibleText,
  pressButton,
  restartApp,
} from './support/journeys.js';
import { countRows, waitForEmptyOutbox } from './support/server.js';
import { BIOMETRICS_SLOT } from './support/testData.js';

/** Reads the table names from the schema, so that a table added later is covered too. */
async function listTablesWithDeviceRows(stack) {
  const { rows } = await stack.pool.query(
    `SELECT DISTINCT table_name AS "tableName"
     FROM information_schema.columns JOIN information_schema.tables USING (table_schema, table_name)
     WHERE table_schema = 'public' AND table_type = 'BASE TABLE'
       AND (table_name = 'devices' OR column_name IN ('device_id', 'monitor_id'))`,
  );
  const tableNames = [];
  for (const { tableName } of rows) {
    if ((await countRows(stack, tableName)) > 0) tableNames.push(tableName);
  }
  return tableNames;
}

async function deleteAllData(app) {
  await pressButton(app, 'Settings');
  await pressButton(app, 'Delete all data');
  await pressButton(app, 'Delete everything');
  await expect(getVisibleText(app, 'Know when a slot opens')).toBeVisible();
}

test.beforeEach(({ app, panel }) => createFirstMonitor(app, panel));

test('an offline monitor deletion survives a restart', async ({ app, panel, stack }) => {
  await panel.setConnection('Offline');
  await deleteMonitor(app, 'Biometrics enrollment');

  await restartApp(panel);
  await expect(getVisibleText(app, 'No monitors yet')).toBeVisible();
  expect(await countRows(stack, 'monitors')).toBe(1);

  await panel.setConnection('Online');
  await expect.poll(() => countRows(stack, 'monitors')).toBe(0);
});

test('Delete all data leaves no row on the server', async ({ app, panel, stack }) => {
  await panel.publishSlot(BIOMETRICS_SLOT);
  await waitForEmptyOutbox(stack);
  expect(await listTablesWithDeviceRows(stack)).toEqual(
    expect.arrayContaining(['devices', 'monitors', 'watches', 'matches', 'alerted']),
  );

  await deleteAllData(app);

  await expect.poll(() => listTablesWithDeviceRows(stack)).toEqual([]);
});

test('an offline Delete all data survives a restart', async ({ app, panel, stack }) => {
  await panel.setConnection('Offline');
  await deleteAllData(app);

  await restartApp(panel);
  await expect(getVisibleText(app, 'Know when a slot opens')).toBeVisible();
  expect(await countRows(stack, 'devices')).toBe(1);

  await panel.setConnection('Online');
  await expect.poll(() => listTablesWithDeviceRows(stack)).toEqual([]);
});
