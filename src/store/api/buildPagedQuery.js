import { requestApi } from './requestApi'
import { requestOrReadStored } from './storedResponses'

/**
 * Returns the definition of an RTK infinite query for an endpoint that answers `{ items, nextCursor }`.
 * `buildRequest(queryArg)` gives its `url` and `params`. With `storesFirstPage`, the first page opens offline.
 */
export function buildPagedQuery({ buildRequest, storesFirstPage, ...definition }) {
  return {
    infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor ?? undefined },
    queryFn: ({ queryArg, pageParam: cursor }, { dispatch }) => {
      const { url, params } = buildRequest(queryArg)
      const sendRequest = storesFirstPage && cursor === null ? requestOrReadStored : requestApi
      return dispatch(sendRequest({ url, params: { ...params, cursor } }))
    },
    ...definition,
  }
}
