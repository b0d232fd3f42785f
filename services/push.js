/**
 * How alerts reach the phone. Plekje takes no push vendor: a publisher hands `App` their own
 * channel, and holds it to `__tests__/app/contracts/pushChannel.js`.
 *
 * @typedef {object} PushChannel
 * @property {() => Promise<boolean>} requestPermission prompts the first time, and afterwards only
 *   reports whether notifications are allowed
 * @property {() => Promise<string | null>} getToken null without permission; never prompts
 * @property {(handler: (payload: Payload) => void) => () => void} onReceive a push arrived while
 *   the app was open; returns its unsubscribe
 * @property {(handler: (payload: Payload) => void) => () => void} onTap a push was tapped; returns
 *   its unsubscribe. The tap that launched the app goes to the first handler
 *
 * @typedef {SlotAlert | Notice} Payload the `data` of the relay's message
 *
 * @typedef {object} SlotAlert
 * @property {string} service its name, in the device's language
 * @property {string} location its name, in the device's language
 * @property {string} slotStart such as `2027-03-15T08:30:00+01:00`
 * @property {string} monitorId
 * @property {string} matchId
 *
 * @typedef {{ kind: 'test' | 'pro_ended' } | { kind: 'expired' | 'outage', monitorId: string }} Notice
 */
export {};
