import { localApi } from '../db/localApi'
import { countUnsyncedSessions, listSessions, readAdjacentSessions, readSession } from './sessionQueries'

/** Any query on the `sessions` table provides the tag `Session`. */
export const sessionsApi = localApi.enhanceEndpoints({ addTagTypes: ['Session', 'Track'] }).injectEndpoints({
  endpoints: (build) => ({
    getLocalSession: build.query({
      query: (sessionId) => (context) => readSession(context, sessionId),
      providesTags: ['Session'],
    }),
    listLocalSessions: build.infiniteQuery({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (lastPage) => lastPage.nextCursor },
      query:
        ({ queryArg, pageParam }) =>
        (context) =>
          listSessions(context, { ...queryArg, cursor: pageParam }),
      providesTags: ['Session'],
    }),
    getAdjacentSessions: build.query({
      query: (sessionId) => (context) => readAdjacentSessions(context, sessionId),
      providesTags: ['Session'],
    }),
    countUnsyncedSessions: build.query({
      query: () => countUnsyncedSessions,
      providesTags: ['Session'],
    }),
  }),
})

export const {
  useGetLocalSessionQuery,
  useListLocalSessionsInfiniteQuery,
  useGetAdjacentSessionsQuery,
  useCountUnsyncedSessionsQuery,
} = sessionsApi
