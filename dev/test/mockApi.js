import { http, HttpResponse, passthrough } from 'msw'
import { setupServer } from 'msw/node'

import { TEST_API_URL } from './testServices'

/**
 * Call once at the top of a spec. Requests without a handler fail as if the server were unreachable.
 * `respond('get', '/api/sports', body)` adds a handler; `body` may be an msw resolver.
 */
export function setUpMockApi() {
  // The fake file system reads its files by fetching data URIs.
  const refuseRequest = ({ request }) => (request.url.startsWith('data:') ? passthrough() : HttpResponse.error())
  const server = setupServer(http.all('*', refuseRequest))
  beforeAll(() => server.listen())
  afterEach(() => server.resetHandlers())
  afterAll(() => server.close())
  return {
    respond(method, path, body, status = 200) {
      const resolver = typeof body === 'function' ? body : () => HttpResponse.json(body, { status })
      server.use(http[method](TEST_API_URL + path, resolver))
    },
  }
}
