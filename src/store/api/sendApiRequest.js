const DEFAULT_TIMEOUT_MS = 20_000

/**
 * @typedef {object} ApiError
 * @property {number} status The HTTP status, or 0 if no response arrived.
 * @property {string} code
 * @property {string} [message]
 * @property {Record<string, string>} fields
 */

/**
 * Sends one request to our server. It never rejects.
 *
 * @returns {Promise<{ data: unknown } | { error: ApiError }>}
 */
export async function sendApiRequest({ config, transport }, request, accessToken) {
  const { url, method = 'GET', params, body, form, responseType, timeoutMs = DEFAULT_TIMEOUT_MS } = request
  const headers = {
    ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
    ...(body && { 'Content-Type': 'application/json' }),
  }
  let response
  try {
    response = await transport.sendRequest({
      url: config.apiUrl + url + buildQueryString(params),
      body: body && JSON.stringify(body),
      method,
      headers,
      form,
      responseType,
      timeoutMs,
    })
  } catch {
    return { error: { status: 0, code: 'offline', fields: {} } }
  }
  return parseResponse(response)
}

/** Returns whether the same request may succeed later without a change. */
export function isRetryableError({ status }) {
  return status === 0 || status === 401 || status === 408 || status === 429 || status >= 500
}

function buildQueryString(params = {}) {
  const pairs = Object.entries(params).filter(([, value]) => value != null)
  return pairs.length ? `?${pairs.map(([key, value]) => `${key}=${encodeURIComponent(value)}`).join('&')}` : ''
}

function parseResponse({ status, body }) {
  if (typeof body !== 'string')
    return status < 300 ? { data: body } : { error: { status, code: 'unknown', fields: {} } }
  try {
    const json = status === 204 ? null : JSON.parse(body)
    return status < 300 ? { data: json } : { error: { fields: {}, ...json, status } }
  } catch {
    // A body that is not JSON came from a proxy or a captive portal, so our server has not answered.
    return { error: { status: 0, code: 'offline', fields: {} } }
  }
}
