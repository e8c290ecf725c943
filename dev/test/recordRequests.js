import { HttpResponse } from 'msw'

/** Makes the mock `api` answer GET `path` with `body`. Returns a list that receives each request's query parameters. */
export function recordRequests(api, path, body) {
  const requests = []
  api.respond('get', path, ({ request }) => {
    requests.push(Object.fromEntries(new URL(request.url).searchParams))
    return HttpResponse.json(body)
  })
  return requests
}

/** Makes the mock `api` answer with `response`, or with 204. Returns a list that receives each request's JSON body. */
export function recordRequestBodies(api, method, path, response) {
  const bodies = []
  api.respond(method, path, async ({ request }) => {
    bodies.push(JSON.parse((await request.text()) || 'null'))
    return response ? HttpResponse.json(response) : new HttpResponse(null, { status: 204 })
  })
  return bodies
}
