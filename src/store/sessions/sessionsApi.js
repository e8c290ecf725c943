import { localApi } from '../db/localApi'
import { downloadTrack, loadTrack } from './loadTrack'
import { createSession, saveSession } from './sessionCreation'
import { deleteSession, mergeSessions, splitSession, updateSession } from './sessionEdits'
import { countUnsyncedSessions, listSessions, readAdjacentSessions, readSession } from './sessionQueries'

// A track is large: it is not compared with its previous value, and leaves the cache soon after its last use.
const TRACK_QUERY_OPTIONS = { structuralSharing: false, keepUnusedDataFor: 10 }

/** `runMutation` returns the id or ids of the sessions that it has changed. */
const defineMutation = (build, runMutation) =>
  build.mutation({
    query: (argument) => (context) => runMutation(context, argument),
    invalidatesTags: (sessionIds) => buildChangeTags([sessionIds ?? []].flat()),
  })

/** Returns the tags to invalidate after sessions have changed. `sessionIds` are those whose track may have. */
export function buildChangeTags(sessionIds) {
  return ['Session', ...sessionIds.map((id) => ({ type: 'Track', id }))]
}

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
    // Immer skips an object that is already frozen, and would otherwise visit every point.
    getLocalTrack: build.query({
      ...TRACK_QUERY_OPTIONS,
      query: (sessionId) => async (context) => {
        const session = await readSession(context, sessionId)
        if (!session) return null
        const track = await loadTrack(context, session)
        if (!session.hasTrack) context.dispatch(localApi.util.invalidateTags(['Session']))
        return Object.freeze({ ...track, trackId: session.trackId })
      },
      providesTags: (_track, _error, id) => [{ type: 'Track', id }],
    }),
    getSharedTrack: build.query({
      ...TRACK_QUERY_OPTIONS,
      query: (sessionId) => async (context) => Object.freeze(await downloadTrack(context, sessionId)),
    }),

    createSession: defineMutation(build, createSession),
    saveSession: defineMutation(build, saveSession),
    updateSession: defineMutation(build, updateSession),
    deleteSession: defineMutation(build, deleteSession),
    splitSession: defineMutation(build, splitSession),
    mergeSessions: defineMutation(build, mergeSessions),
  }),
})

export const {
  useGetLocalSessionQuery,
  useListLocalSessionsInfiniteQuery,
  useGetAdjacentSessionsQuery,
  useCountUnsyncedSessionsQuery,
  useGetLocalTrackQuery,
  useGetSharedTrackQuery,
  useCreateSessionMutation,
  useSaveSessionMutation,
  useUpdateSessionMutation,
  useDeleteSessionMutation,
  useSplitSessionMutation,
  useMergeSessionsMutation,
} = sessionsApi
