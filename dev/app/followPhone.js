/** Reports `value` for a browser property while `applies()`, and its real value otherwise. */
function override(object, prototype, name, value, applies) {
  Object.defineProperty(object, name, {
    configurable: true,
    get: () => (applies() ? value : Reflect.get(prototype, name, object)),
  });
}

/**
 * Makes this window go offline and into the background with the stand-in phone. It changes the
 * browser APIs under netinfo, AppState and axios, so the app finds out as it does on a phone.
 * @returns {() => void} stops following
 */
export function followPhone(memory) {
  const isOffline = () => memory.read().connection === 'offline';
  const isHidden = () => memory.read().app !== 'open';

  override(navigator, Navigator.prototype, 'onLine', false, isOffline);
  override(document, Document.prototype, 'visibilityState', 'hidden', isHidden);

  window.XMLHttpRequest = class extends XMLHttpRequest {
    send(body) {
      if (isOffline()) setTimeout(() => this.dispatchEvent(new ProgressEvent('error')));
      else super.send(body);
    }
  };

  return memory.onChange(({ connection, app }) => {
    if (connection) {
      // netinfo listens to `navigator.connection` in Chromium, and to the window elsewhere.
      navigator.connection?.dispatchEvent(new Event('change'));
      window.dispatchEvent(new Event(connection));
    }
    if (app) document.dispatchEvent(new Event('visibilitychange'));
  });
}
