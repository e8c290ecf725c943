import { listUnsavedSessions, readSession } from '../sessions/sessionQueries'
import { buildDraftUpdate } from '../sessions/sessionRows'
import { sessionsApi } from '../sessions/sessionsApi'
import { readTrack } from '../sessions/trackRows'

const recordingApi = sessionsApi.injectEndpoints({
  endpoints: (build) => ({
    getLocationPermission: build.query({
      query: () => (context) => context.services.location.getPermission(),
    }),
    getCurrentFix: build.query({
      query: () => (context) => context.services.location.getCurrentFix(),
    }),
    listDrafts: build.query({
      query: () => async (context) => (await listUnsavedSessions(context)).filter(({ state }) => state === 'finished'),
      providesTags: ['Session'],
    }),
    // It has no tag and no cache: the save form keeps its draft while it saves it, and each visit reads it afresh.
    getDraft: build.query({
      query: (sessionId) => async (context) => {
        const session = await readSession(context, sessionId)
        return session?.state === 'finished' ? { session, track: await readTrack(context, session) } : null
      },
      keepUnusedDataFor: 0,
    }),
    updateDraft: build.mutation({
      query:
        ({ id, ...changes }) =>
        ({ database }) =>
          database.executeBatch([buildDraftUpdate(id, changes)]),
      invalidatesTags: ['Session'],
    }),
  }),
})

export const {
  useGetLocationPermissionQuery,
  useGetCurrentFixQuery,
  useListDraftsQuery,
  useGetDraftQuery,
  useUpdateDraftMutation,
} = recordingApi
