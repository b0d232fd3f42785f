/**
 * Keeps a slice in AsyncStorage. Each has a key of its own, so that damage to the monitors leaves
 * the installId with which to get them back from the server.
 */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createMigrate, getStoredState, persistReducer } from 'redux-persist';
import { PLANS } from '../domain/plans';
import { isUuid, monitorSchema } from '../domain/schemas';
import { MIGRATIONS, STATE_VERSION } from './migrations';

const isMonitor = (monitor) => Array.isArray(monitor.matches) && monitorSchema.isValidSync(monitor);

const IS_SOUND = {
  device: ({ installId }) => installId === null || isUuid(installId),
  monitors: ({ byId, deletedIds }) =>
    Object.values(byId).every(isMonitor) && deletedIds.every(isUuid),
  server: ({ plan, clockOffsetMs }) => PLANS.includes(plan) && Number.isFinite(clockOffsetMs),
};

async function load(config) {
  const migrate = createMigrate(MIGRATIONS[config.key]);
  const state = await migrate(await getStoredState(config), STATE_VERSION);
  if (state && !IS_SOUND[config.key](state)) throw new Error(`Stored ${config.key} is damaged`);
  return state;
}

/** @param {(trouble: 'unreadable' | 'unwritable') => void} onTrouble */
export const stored = (key, reducer, onTrouble) =>
  persistReducer(
    {
      key,
      keyPrefix: 'plekje:',
      version: STATE_VERSION,
      storage: AsyncStorage,
      // By default a read that takes over 5 s counts as empty, and is then written over.
      timeout: 0,
      getStoredState: (config) => load(config).catch(() => onTrouble('unreadable')),
      writeFailHandler: () => onTrouble('unwritable'),
    },
    reducer,
  );
