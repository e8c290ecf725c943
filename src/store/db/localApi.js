import { createApi } from '@reduxjs/toolkit/query/react'

import { selectUserId } from '../auth/authSlice'

/**
 * Gives SQLite the same hooks, loading states and cache tags as the server's API. An endpoint's `query` returns a
 * function of `{ database, services, userId, dispatch }`, such as `query: (id) => (context) => readSession(context, id)`.
 */
export const localApi = createApi({
  reducerPath: 'local',
  baseQuery: async (runOperation, { extra: { services }, dispatch, getState }) => {
    try {
      const userId = selectUserId(getState())
      const data = await runOperation({ services, database: services.database, userId, dispatch })
      return { data: data ?? null }
    } catch (error) {
      return { error: { code: typeof error.code === 'string' ? error.code : 'storage', message: error.message } }
    }
  },
  endpoints: () => ({}),
})
