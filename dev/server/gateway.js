import { createRequire } from 'node:module';
import path from 'node:path';
import express from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { onlyKnownHosts, onlySameOrigin, onlyThisComputer } from './guards.js';
import { inboxRoute } from './inboxRoute.js';
import { trackInstalls } from './installs.js';
import { panelRoutes } from './panel/routes.js';

const FONTS = path.dirname(
  createRequire(import.meta.url).resolve('@expo-google-fonts/albert-sans'),
);

const folder = (name) => express.static(path.resolve(import.meta.dirname, name));

/** One address for everything: the API under /api, the dev page under /dev, and else the app. */
export function createGateway({ app, server, sites, relay, lanAddress, log }) {
  const installs = trackInstalls(server.url);
  const gateway = express();

  // What a real phone needs.
  gateway.use(onlyKnownHosts(lanAddress));
  gateway.use(['/api', '/dev/api', '/dev/inbox'], onlySameOrigin);
  gateway.use('/api', installs.notice, createProxyMiddleware({ target: server.url }));
  gateway.get('/dev/inbox', inboxRoute(relay));

  gateway.use(onlyThisComputer);
  gateway.use('/dev/api', panelRoutes({ server, sites, installs }));
  gateway.use('/dev/standIns', folder('../standIns'));
  gateway.use('/dev/assets', folder('../../assets'));
  gateway.use('/constants', folder('../../constants'));
  gateway.use('/dev/fonts', folder(FONTS));
  gateway.use(['/dev/page', '/dev'], folder('../page'));
  gateway.use(app);

  gateway.use((error, request, response, _next) => {
    if (!error.status) log.error(error);
    response.status(error.status ?? 500).json({ message: error.message });
  });
  return gateway;
}
