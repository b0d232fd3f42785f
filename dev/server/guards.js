/** Keeps other web sites and other computers away from the dev routes. */
import { LOOPBACK } from './ports.js';
import { DevRefusal } from './refusal.js';

const OWN_HOSTS = [LOOPBACK, 'localhost'];

export const isFromThisComputer = ({ socket }) => socket.remoteAddress === LOOPBACK;

// A site can point its own name at this computer, so the name that was asked for counts too.
const asksFor = (hosts, { headers }) => hosts.includes(headers.host?.replace(/:\d+$/, ''));

const isSameOrigin = ({ headers }) =>
  [undefined, `http://${headers.host}`].includes(headers.origin) &&
  [undefined, 'none', 'same-origin'].includes(headers['sec-fetch-site']);

export const isOwnPage = (request) =>
  isFromThisComputer(request) && asksFor(OWN_HOSTS, request) && isSameOrigin(request);

const only = (allows, reason) => (request, response, next) =>
  next(allows(request) ? undefined : new DevRefusal(403, reason));

export const onlyKnownHosts = (lanAddress = LOOPBACK) =>
  only((request) => asksFor([...OWN_HOSTS, lanAddress], request), 'Unknown host name.');

export const onlyThisComputer = only(isFromThisComputer, 'Open this on the computer that runs it.');

export const onlySameOrigin = only(isSameOrigin, 'Only the dev page may ask this.');
