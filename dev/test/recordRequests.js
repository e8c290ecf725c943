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
