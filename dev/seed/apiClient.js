import { readFileSync } from 'node:fs'

export const DEMO_PASSWORD = JSON.parse(readFileSync('dev/demoRiders.json', 'utf8')).password

/** Resolves to the parsed response, and rejects on any refusal. `body` is JSON or a FormData. */
export async function sendRequest(apiUrl, { method, path, body, accessToken }) {
  const isJson = body !== undefined && !(body instanceof FormData)
  const response = await fetch(apiUrl + path, {
    method,
    headers: {
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
      ...(isJson && { 'Content-Type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : body,
  })
  const text = await response.text()
  if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`)
  return text ? JSON.parse(text) : null
}

/** Returns `{ user, tokens, request(method, path, body) }` for a sign-in response. `path` starts with /api. */
export function createApiClient(apiUrl, { user, tokens }) {
  const request = (method, path, body) => sendRequest(apiUrl, { method, path, body, accessToken: tokens.accessToken })
  return { user, tokens, request }
}

export async function signInDemoRider(apiUrl, email) {
  const body = { email, password: DEMO_PASSWORD }
  return createApiClient(apiUrl, await sendRequest(apiUrl, { method: 'POST', path: '/api/auth/sign-in', body }))
}
