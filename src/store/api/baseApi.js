import { createApi, setupListeners } from '@reduxjs/toolkit/query/react'

import { requestApi } from './requestApi'

/** The endpoints are injected by `generated/api.js`. */
export const baseApi = createApi({
  reducerPath: 'api',
  baseQuery: (request, { dispatch }) => dispatch(requestApi(request)),
  refetchOnReconnect: true,
  endpoints: () => ({}),
})

/** Reloads every query on display when the network returns, which replaces its error or its stored response. */
export function startRefetchOnReconnect() {
  return (dispatch, _getState, { services: { networkStatus } }) => {
    setupListeners(dispatch, (_dispatch, { onOnline, onOffline }) =>
      networkStatus.onChange((isOnline) => dispatch(isOnline ? onOnline() : onOffline())),
    )
  }
}
