/** A failed API call, sorted by what the app should do about it. */

// These 4xx say nothing against the request itself. A 401 means that the server has lost the
// device, which the next sync registers again.
const PASSING_STATUSES = [401, 408, 429];

function kindOf(status) {
  if (!status) return 'unreachable';
  const isRefusal = status >= 400 && status < 500 && !PASSING_STATUSES.includes(status);
  return isRefusal ? 'refused' : 'temporary';
}

export default class ApiFailure extends Error {
  /** @param {import('axios').AxiosResponse} [response] absent when the server did not answer */
  constructor(response) {
    // The request is left out: its address and headers hold the installId.
    super(response ? `The server answered ${response.status}` : 'The server did not answer');
    /** @type {'unreachable' | 'temporary' | 'refused'} */
    this.kind = kindOf(response?.status);
    this.code = response?.data?.code ?? 'unknown';
    this.retryAfterMs = Number(response?.headers['retry-after']) * 1000 || 0;
  }
}
