import createClient from 'openapi-fetch';

const REQUEST_TIMEOUT_MS = 20_000;

/** A failed request. `status` is 0 and `code` is 'network_error' when no response arrived. */
export class ApiError extends Error {
  constructor(status, { code = 'internal_error', details = {} } = {}) {
    super(`API request failed: ${code}`);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.details = details;
  }

  /** True when the server may or may not have processed the request. */
  get isOutcomeUnknown() {
    return this.status === 0 || this.status >= 500;
  }
}

/** @type {import('openapi-fetch').Client<import('./schema').paths>} */
export let api;

let apiUrl;
let sessionToken = null;
const errorListeners = new Set();

export function configureApi(baseUrl) {
  apiUrl = baseUrl;
  api = createClient({ baseUrl, fetch: sendRequest });
}

export const getApiUrl = () => apiUrl;

export function setSessionToken(token) {
  sessionToken = token;
}

export const getAuthorizationHeaders = () =>
  sessionToken ? { Authorization: `Bearer ${sessionToken}` } : {};

/** Calls `listener(error)` for each failed request of the current session. Returns an unsubscribe. */
export function subscribeToApiErrors(listener) {
  errorListeners.add(listener);
  return () => errorListeners.delete(listener);
}

async function fetchWholeResponse(request, signal) {
  const response = await fetch(request, { signal });
  const { status, headers } = response;
  // A 204 or 304 `Response` accepts only a null body.
  return new Response((await response.text()) || null, { status, headers });
}

function sendRequest(request) {
  if (sessionToken) request.headers.set('Authorization', `Bearer ${sessionToken}`);
  const controller = new AbortController();
  return new Promise((resolve, reject) => {
    // On Android, expo/fetch never settles `text()` after an abort or a dropped connection.
    const timer = setTimeout(() => {
      controller.abort();
      reject(new Error(`No complete response within ${REQUEST_TIMEOUT_MS} ms`));
    }, REQUEST_TIMEOUT_MS);
    fetchWholeResponse(request, controller.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/**
 * Returns the body of a call such as `api.GET('/account')`, or throws an `ApiError`.
 * @template Data
 * @param {Promise<{ data?: Data, error?: object, response: Response }>} call
 * @returns {Promise<Data>}
 */
export async function readData(call) {
  const requestToken = sessionToken;
  const { data, error, response } = await call.catch(() => ({ error: { code: 'network_error' } }));
  if (response?.ok) return data;

  const apiError = new ApiError(response?.status ?? 0, error || undefined);
  // A late answer to the previous session must not sign the next one out.
  if (requestToken === sessionToken) errorListeners.forEach((listener) => listener(apiError));
  throw apiError;
}
