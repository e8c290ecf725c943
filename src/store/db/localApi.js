import { createApi } from '@reduxjs/toolkit/query/react'

import { selectUserId } from '../auth/authSlice'

/** Returns the first argument of the functions that read and write the signed-in rider's rows. */
export function createLocalContext({ services, dispatch, getState }) {
  return { services, database: services.database, userId: selectUserId(getState()), dispatch }
}

/**
 * Gives SQLite the same hooks, loading states and cache tags as the server's API. An endpoint's `query` returns a
 * function of `{ database, services, userId, dispatch }`, such as `query: (id) => (context) => readSession(context, id)`.
 */
export const localApi = createApi({
  reducerPath: 'local',
  baseQuery: async (runOperation, { extra: { services }, dispatch, getState }) => {
    try {
      const data = await runOperation(createLocalContext({ services, dispatch, getState }))
      return { data: data ?? null }
    } catch (error) {
      return { error: { code: typeof error.code === 'string' ? error.code : 'storage', message: error.message } }
    }
  },
  endpoints: () => ({}),
})
