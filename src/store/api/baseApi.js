import { createApi } from '@reduxjs/toolkit/query/react'

import { sendApiRequest } from './sendApiRequest'

/** The endpoints are injected by `generated/api.js`. */
export const baseApi = createApi({
  reducerPath: 'api',
  baseQuery: (request, { extra }) => sendApiRequest(extra.services, request),
  endpoints: () => ({}),
})
