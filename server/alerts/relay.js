/** The client of the operator's push relay. */
import * as yup from 'yup';

const DEADLINE_MS = 10_000;

const answerSchema = yup.object({ invalidTokens: yup.array().required() }).required().strict();

/**
 * Hands messages to the relay.
 * @param {{ url: string, token?: string }} relay
 * @param {object[]} messages
 * @returns {Promise<Set<string>>} the tokens that no longer lead to a phone
 * @throws unless the relay has plainly taken them. The error never quotes its answer, which may
 *   hold tokens
 */
export async function postToRelay({ url, token }, messages) {
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify({ messages }),
    redirect: 'manual',
    signal: AbortSignal.timeout(DEADLINE_MS),
  });
  const answer = await response.json().catch(() => null);
  if (response.status !== 200 || !answerSchema.isValidSync(answer)) {
    throw new Error(`the relay answered ${response.status} and did not confirm the messages`);
  }
  return new Set(answer.invalidTokens);
}
