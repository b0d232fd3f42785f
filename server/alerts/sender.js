/**
 * Empties the outbox into the relay. A batch stays locked while it travels and leaves the outbox
 * only once the relay has it, so after a crash it is sent again, under the same ids.
 */
import PQueue from 'p-queue';
import { saveAlerted } from '../db/alerted.js';
import { forgetTokens } from '../db/devices.js';
import { shareCalendars } from '../db/locks.js';
import * as outbox from '../db/outbox.js';
import { transaction } from '../db/pool.js';
import { loadSendablePushes } from '../db/pushDetails.js';
import { toMessage } from './messages.js';
import { postToRelay } from './relay.js';

const BATCH_SIZE = 500;
const BATCHES_AT_ONCE = 8;

const idsOf = (pushes) => pushes.map(({ id }) => id);
const isSlotAlert = ({ kind }) => kind === 'slot';

function without(pushes, others) {
  const ids = new Set(idsOf(others));
  return pushes.filter(({ id }) => !ids.has(id));
}

/**
 * @param {object} parts
 * @param {import('pg').Pool} parts.pool its own, as a slow relay keeps connections busy
 * @param {{ url: string, token?: string }} parts.relay
 * @param {import('../metrics.js').Metrics} parts.metrics
 * @param {import('pino').Logger} parts.log
 */
export function createSender({ pool, relay, metrics, log }) {
  const batches = new PQueue({ concurrency: BATCHES_AT_ONCE });

  /** Says which pushes the relay took, and which tokens it turned down. */
  async function post(pushes) {
    const outcome = { sent: [], invalidTokens: [] };
    if (pushes.length === 0) return outcome;
    try {
      const invalid = await postToRelay(relay, pushes.map(toMessage));
      for (const push of pushes) {
        if (invalid.has(push.token)) outcome.invalidTokens.push(push.token);
        else outcome.sent.push(push);
      }
    } catch (error) {
      log.warn({ err: error.cause ?? error, pushes: pushes.length }, 'relay failed; will retry');
    }
    return outcome;
  }

  async function markSent(db, sent, secondsUnderWay) {
    const alerts = sent.filter(isSlotAlert);
    const partial = alerts.filter(({ isPartial }) => isPartial);
    await saveAlerted(db, alerts);
    await outbox.deletePushes(db, idsOf(without(sent, partial)));
    if (partial.length > 0) await outbox.keepUnsentSlots(db, partial);
    for (const { urgency, secondsWaited } of alerts) {
      metrics.readToRelay.observe({ plan: urgency }, secondsWaited + secondsUnderWay);
    }
  }

  /**
   * A check queues no alert for a slot that is in the outbox. So an alert may only be dropped if it
   * has nothing to say while no check is running, or a slot that is just returning would be lost.
   */
  const dropIfStillVoid = (pushes) =>
    transaction(pool, async (db) => {
      const calendars = pushes.filter(isSlotAlert).map(({ subject }) => subject);
      await shareCalendars(db, calendars);
      const claimed = await outbox.claimPushes(db, idsOf(pushes));
      await outbox.deletePushes(db, idsOf(without(claimed, await loadSendablePushes(db, claimed))));
    });

  async function sendBatch() {
    const { voided, invalidTokens } = await transaction(pool, async (db) => {
      const claimed = await outbox.claimDuePushes(db, BATCH_SIZE);
      const claimedAt = performance.now();
      if (claimed.length === BATCH_SIZE) wake();

      const pushes = await loadSendablePushes(db, claimed);
      const { sent, invalidTokens } = await post(pushes);
      const unsent = without(claimed, sent);
      if (sent.length > 0) await markSent(db, sent, (performance.now() - claimedAt) / 1000);
      if (unsent.length > 0) await outbox.postponePushes(db, idsOf(unsent));
      return { voided: without(claimed, pushes), invalidTokens };
    });
    if (invalidTokens.length > 0) await forgetTokens(pool, invalidTokens);
    if (voided.length > 0) await dropIfStillVoid(voided);
  }

  /** Starts sending what is due. */
  function wake() {
    if (batches.size === 0 && !batches.isPaused) {
      batches.add(sendBatch).catch((err) => log.error({ err }, 'sending failed'));
    }
  }

  return {
    wake,

    /** Resolves when no batch is under way. */
    whenIdle: () => batches.onIdle(),

    /** Lets the batches that are under way finish, and starts no more. */
    close() {
      batches.pause();
      batches.clear();
      return batches.onIdle();
    },
  };
}
