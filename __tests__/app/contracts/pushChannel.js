import { deviceSchema, findErrors } from '../../../domain/schemas';
import { buildAlertPayload, buildMatch, buildMonitor } from '../fixtures/apiData';
import { flushEvents } from './flushEvents';

const PAYLOAD = buildAlertPayload(buildMonitor(), buildMatch());

/**
 * Declares the contract tests for a PushChannel implementation.
 * @param {string} name
 * @param {() => { channel: import('../../../services/push').PushChannel, controls: object }} createChannel
 *   returns a channel on a fresh install whose permission prompt is accepted. `controls` simulates
 *   the operating system: `allow()`, `deny()`, `receive(payload)` and `tap(payload)`
 */
export function describePushChannel(name, createChannel) {
  describe(`${name} as a PushChannel`, () => {
    let channel, controls, handler;

    beforeEach(async () => {
      ({ channel, controls } = await createChannel());
      handler = jest.fn();
    });

    it('returns a null token before permission is requested', async () => {
      expect(await channel.getToken()).toBeNull();
    });

    it('resolves requestPermission() to true when the prompt is accepted', async () => {
      expect(await channel.requestPermission()).toBe(true);
    });

    describe('with permission', () => {
      beforeEach(() => channel.requestPermission());

      it('returns a token that the API accepts', async () => {
        const pushToken = await channel.getToken();
        expect(pushToken).toEqual(expect.any(String));
        expect(findErrors(deviceSchema, { pushToken })).toEqual({});
      });

      it('returns the same token on every call', async () => {
        const firstToken = await channel.getToken();
        expect(await channel.getToken()).toBe(firstToken);
      });

      it('reports a permission revoked in the system settings', async () => {
        await controls.deny();
        expect(await channel.requestPermission()).toBe(false);
        expect(await channel.getToken()).toBeNull();
      });

      it('returns a token again when the permission is restored', async () => {
        await controls.deny();
        await controls.allow();
        expect(await channel.getToken()).toEqual(expect.any(String));
      });

      describe.each([
        { method: 'onReceive', event: 'receive', otherEvent: 'tap' },
        { method: 'onTap', event: 'tap', otherEvent: 'receive' },
      ])('$method', ({ method, event, otherEvent }) => {
        it(`passes the payload of a ${event} event to the handler once`, async () => {
          channel[method](handler);
          await controls[event](PAYLOAD);
          await flushEvents();
          expect(handler.mock.calls).toEqual([[PAYLOAD]]);
        });

        it(`ignores a ${otherEvent} event`, async () => {
          channel[method](handler);
          await controls[otherEvent](PAYLOAD);
          await flushEvents();
          expect(handler).not.toHaveBeenCalled();
        });

        it('does not call an unsubscribed handler', async () => {
          const unsubscribe = channel[method](handler);
          unsubscribe();
          await controls[event](PAYLOAD);
          await flushEvents();
          expect(handler).not.toHaveBeenCalled();
        });
      });

      it('passes the tap that launched the app to the first handler only', async () => {
        const secondHandler = jest.fn();
        await controls.tap(PAYLOAD);
        channel.onTap(handler);
        channel.onTap(secondHandler);
        await flushEvents();
        expect(handler.mock.calls).toEqual([[PAYLOAD]]);
        expect(secondHandler).not.toHaveBeenCalled();
      });
    });
  });
}
