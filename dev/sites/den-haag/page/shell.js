/** Runs in the browser: what both steps of the stand-in portal use. */
export const settings = JSON.parse(document.querySelector('main').dataset.settings);

const loader = document.querySelector('[role="status"]');
let callsUnderWay = 0;

export function element(tag, properties, ...children) {
  const node = Object.assign(document.createElement(tag), properties);
  node.append(...children);
  return node;
}

/** Calls the API, showing the loader meanwhile and the error notice if it fails. */
export async function call(path, method = 'GET') {
  callsUnderWay += 1;
  loader.hidden = false;
  try {
    const headers = { authorization: `Bearer ${settings.token}`, language: 'nl' };
    const response = await fetch(`${settings.api}/${path}`, { method, headers });
    if (!response.ok) throw new Error(`HTTP ${response.status}`);
    return (await response.json()).data;
  } catch (error) {
    document.querySelector('#notification-message').textContent = 'Er is iets misgegaan.';
    throw error;
  } finally {
    callsUnderWay -= 1;
    loader.hidden = callsUnderWay === 0;
  }
}

export const get = (path, query) => call(`proxy/warp/${path}?${new URLSearchParams(query)}`);

/** Some portals write their dates without padding. */
export const queryDate = (date) => `${date.getFullYear()}-${date.getMonth() + 1}-${date.getDate()}`;
