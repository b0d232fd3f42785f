/** Which requests of Rotterdam's page a read depends on, and which it may send. */
import { look } from './page.js';

/** The field name of a location card or a waiting-list button, URL-encoded or multipart. */
const HOLD_FIELD = /(^|&|name=")(keuzes(:|%3A)|[^&="]*wachtrij)/i;

/** @param {string} origin the site's origin */
export function createBrowserRules(origin) {
  const isSameOrigin = (request) => new URL(request.url()).origin === origin;
  return {
    readView: look,
    isData: (request) => isSameOrigin(request) && ['xhr', 'fetch'].includes(request.resourceType()),
    mayPost: (request) => isSameOrigin(request) && !HOLD_FIELD.test(request.postData() ?? ''),
  };
}
