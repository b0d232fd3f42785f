/**
 * What the app needs of the device that it runs on. The entry point hands it to `App`.
 *
 * @typedef {object} Platform
 * @property {import('react').ComponentType<PickerProps>} Picker mounted only while it is open, and
 *   presents itself
 * @property {(url: string) => Promise<unknown>} openInAppBrowser resolves when the page is closed
 *   on iOS, and at once elsewhere
 * @property {(url: string) => Promise<unknown>} openSystemBrowser
 * @property {() => Promise<unknown>} openSettings the system's settings for this app
 * @property {() => Promise<unknown>} openSubscriptions the store's subscription page
 *
 * @typedef {object} PickerProps dates are `YYYY-MM-DD` text, and times are `HH:mm`
 * @property {'date' | 'time'} mode
 * @property {string} label
 * @property {string} value
 * @property {string} [min]
 * @property {string} [max]
 * @property {(value: string) => void} onPick
 * @property {() => void} onCancel
 */
export {};
