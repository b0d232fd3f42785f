/** A phone as the server meets it. Whatever it is answered or sent is held to the OpenAPI file. */
import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { expectDocumentedAnswer, expectDocumentedBatch } from './openapi.js';

/** Far enough ahead that the readers, which go by the real clock, never take it for the past. */
export const MONDAY_MORNING = '2038-03-01T10:00:00+01:00';

export const MARCH_MONITOR = {
  serviceId: 'ind-biometrics',
  locationIds: ['ind-amsterdam'],
  dateFrom: '2038-03-10',
  dateTo: '2038-03-31',
  timeFrom: null,
  timeTo: null,
  active: true,
};

export const AT_UTRECHT = {
  serviceId: 'utrecht-first-registration',
  locationId: 'utrecht-stadskantoor',
  locationIds: ['utrecht-stadskantoor'],
};

/** A slot at the place of `MARCH_MONITOR` unless told otherwise, from text such as `03-15 08:30`. */
export const slot = (when, details) => ({
  serviceId: 'ind-biometrics',
  locationId: 'ind-amsterdam',
  day: `2038-${when.slice(0, 5)}`,
  time: when.slice(6),
  ...details,
});

/** That same short text, of a match or an alert's data. */
export const whenOf = ({ slotStart }) => slotStart.slice(5, 16).replace('T', ' ');

/** @param {{ url: string, relay: { messages: object[] } }} world */
export function createPhone(world) {
  const installId = randomUUID();
  const token = `token-${randomUUID()}`;

  async function call(method, path, body) {
    const request = supertest(world.url)[method](path);
    const response = await request.auth(installId, { type: 'bearer' }).send(body);
    expectDocumentedAnswer(method, path, response);
    return response;
  }

  async function succeed(...request) {
    const { status, body } = await call(...request);
    expect({ status, problem: body.detail }).toEqual({ status: 200 });
    return body;
  }

  const trySave = ({ id = randomUUID(), ...settings } = {}, send = call) =>
    send('put', `/monitors/${id}`, { ...MARCH_MONITOR, ...settings });
  const sync = () => succeed('get', '/monitors');

  function pushes(to = token) {
    const messages = world.relay.messages.filter((message) => message.token === to);
    for (const message of messages) expectDocumentedBatch({ messages: [message] });
    return messages;
  }

  return {
    installId,
    token,
    call,
    sync,
    trySave,
    pushes,
    report: (report) => succeed('put', `/devices/${installId}`, report),
    erase: () => call('delete', `/devices/${installId}`),
    save: (settings) => trySave(settings, succeed),
    edit: (monitor, changes) => trySave({ ...monitor, updatedAt: undefined, ...changes }, succeed),
    remove: ({ id }) => call('delete', `/monitors/${id}`),
    see: async ({ id }) => (await sync()).monitors.find((monitor) => monitor.id === id),
    /** The slots that its alerts have named, in order of time. */
    alerted: () =>
      pushes()
        .filter(({ data }) => data.slotStart)
        .map(({ data }) => whenOf(data))
        .sort(),
  };
}
