import { createApi } from '@reduxjs/toolkit/query/react'

import { requestApi } from './requestApi'

/** The endpoints are injected by `generated/api.js`. */
export const baseApi = createApi({
  reducerPath: 'api',
  baseQuery: (request, { dispatch }) => dispatch(requestApi(request)),
  endpoints: () => ({}),
})
