/** The server's calls. Each rejects with an `ApiFailure`. */
import { create } from 'axios';
import { settingsOf } from '../../domain/draft';
import ApiFailure from './ApiFailure';

const TIMEOUT_MS = 10_000;

const isEmpty = ({ status }) => status === 204;

/** @param {string} baseURL */
export default function createApi(baseURL) {
  const http = create({ baseURL, timeout: TIMEOUT_MS });

  // A Wi-Fi login page answers 200 to anything, so each call says what its answer looks like.
  async function call(request, isExpected) {
    const response = await http(request).catch((error) => {
      throw new ApiFailure(error.response);
    });
    if (!isExpected(response)) throw new ApiFailure(response);
    return response.data;
  }

  /** The calls of one install. */
  return (installId) => {
    const headers = { Authorization: `Bearer ${installId}` };
    const device = `/devices/${installId}`;
    return {
      putDevice: (data) => call({ method: 'put', url: device, data }, ({ data }) => data?.plan),
      deleteDevice: () => call({ method: 'delete', url: device }, isEmpty),
      putMonitor({ id, active, createdAt, updatedAt, ...monitor }) {
        const data = { ...settingsOf(monitor), active, createdAt, updatedAt };
        const request = { method: 'put', url: `/monitors/${id}`, headers, data };
        return call(request, (response) => response.data?.id === id);
      },
      deleteMonitor: (id) => call({ method: 'delete', url: `/monitors/${id}`, headers }, isEmpty),
      getMonitors: () =>
        call({ url: '/monitors', headers }, ({ data }) => Array.isArray(data?.monitors)),
      sendTestAlert: () =>
        call({ method: 'post', url: '/test-alerts', headers }, ({ status }) => status === 202),
    };
  };
}
