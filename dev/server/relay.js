/** A stand-in for the operator's push relay. */
import { EventEmitter } from 'node:events';
import express from 'express';
import { listen } from '../../server/listen.js';

/**
 * @typedef {(messages: object[], request: object) => Promise<object | void> | object | void} Behaviour
 *   runs before a batch is taken. It may wait, and may give `{ status }` to refuse the batch or
 *   `{ invalidTokens }` to turn some of it down
 */

export async function startRelay() {
  const events = new EventEmitter().setMaxListeners(0);
  const messages = [];
  let behaviour;

  const app = express().post('/', express.json({ limit: '5mb' }), async (request, response) => {
    const batch = request.body.messages;
    const { status = 200, invalidTokens = [] } = (await behaviour?.(batch, request)) ?? {};
    if (status !== 200) return response.status(status).end();

    for (const message of batch.filter(({ token }) => !invalidTokens.includes(token))) {
      messages.push(message);
      events.emit('message', message);
    }
    response.json({ invalidTokens });
  });

  return {
    ...(await listen(app, 0, '127.0.0.1')),

    /** Every message that it has taken, repeats included. */
    messages,

    onMessage(handler) {
      events.on('message', handler);
      return () => events.off('message', handler);
    },

    /** @param {Behaviour} [next] nothing makes it take every batch at once again */
    behave(next) {
      behaviour = next;
    },
  };
}
