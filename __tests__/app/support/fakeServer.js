/**
 * An in-memory API, installed as the axios adapter, in which a test can fail or defer any request.
 * It implements no business rules: the browser tests run the app against the real server.
 */
import axios from 'axios';
import { dutchToday } from '../../../domain/days';
import { INTERVAL_SECONDS } from '../../../domain/plans';
import { statusOf } from '../../../domain/status';
import { buildMonitor } from '../fixtures/apiData';

export const API_URL = 'http://127.0.0.1';

export const buildErrorResponse = (status, code, headers) => ({ status, data: { code }, headers });

const buildJsonResponse = (body) => ({ status: 200, data: JSON.stringify(body) });

function createRoutes(server) {
  const getServerTime = () => new Date(Date.now() + server.clockOffsetMs);
  const addStatus = (monitor) => ({
    ...monitor,
    status: statusOf(monitor, dutchToday(getServerTime())),
  });
  const getPlanFields = () => ({
    plan: server.device.plan,
    intervalSeconds: INTERVAL_SECONDS[server.device.plan],
  });

  return {
    'PUT devices'(installId, body) {
      server.device = { plan: 'free', ...server.device, ...body };
      return buildJsonResponse(getPlanFields());
    },
    'DELETE devices'() {
      server.device = null;
      server.monitors.clear();
      return { status: 204 };
    },
    'PUT monitors'(id, body) {
      const stored = server.monitors.get(id) ?? buildMonitor({ id, lastCheckedAt: null });
      server.monitors.set(id, { ...stored, ...body });
      return buildJsonResponse(addStatus(server.monitors.get(id)));
    },
    'DELETE monitors'(id) {
      server.monitors.delete(id);
      return { status: 204 };
    },
    'GET monitors': () =>
      buildJsonResponse({
        ...getPlanFields(),
        serverTime: getServerTime(),
        monitors: [...server.monitors.values()].map(addStatus),
      }),
    'POST test-alerts': () => ({ status: 202 }),
  };
}

/** A `prefix` selects requests by the start of their request line, such as `PUT /monitors`. */
export function createFakeServer(monitors = []) {
  const interceptors = [];

  const server = {
    monitors: new Map(monitors.map((monitor) => [monitor.id, monitor])),
    device: null,
    clockOffsetMs: 0,
    isReachable: true,
    requests: [],
    getRequests: (prefix) => server.requests.filter(({ line }) => line.startsWith(prefix)),
    updateMonitor(id, changes) {
      server.monitors.set(id, { ...server.monitors.get(id), ...changes });
    },
    /** Returns `response` to the next matching request, without handling that request. */
    respondOnce(prefix, response) {
      interceptors.push({ prefix, getResponse: () => response });
    },
    /** Handles the next matching request, and returns a function that releases its response. */
    deferNextResponse(prefix) {
      let releaseResponse;
      const released = new Promise((resolve) => {
        releaseResponse = resolve;
      });
      async function getResponse(handleRequest) {
        const response = handleRequest();
        await released;
        return response;
      }
      interceptors.push({ prefix, getResponse });
      return releaseResponse;
    },
  };
  const routes = createRoutes(server);

  function getResponse(line, handleRequest) {
    const index = interceptors.findIndex(({ prefix }) => line.startsWith(prefix));
    if (index === -1) return handleRequest();
    const [interceptor] = interceptors.splice(index, 1);
    return interceptor.getResponse(handleRequest);
  }

  axios.defaults.adapter = async ({ url, data, headers, timeout, ...config }) => {
    if (!server.isReachable) throw new Error('Network Error');
    const method = config.method.toUpperCase();
    const line = `${method} ${url}`;
    const body = data && JSON.parse(data);
    server.requests.push({ line, body, headers, timeout, receivedAt: Date.now() });

    const [, resource, id] = url.split('/');
    const response = await getResponse(line, () => routes[`${method} ${resource}`](id, body));
    if (response.status >= 400) {
      throw Object.assign(new Error(`${line} failed with status ${response.status}`), { response });
    }
    return response;
  };

  return server;
}
