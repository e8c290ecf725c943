import { api } from '../api/generated/api'
import { requestApi } from '../api/requestApi'
import { selectUserId } from '../auth/authSlice'
import { localApi } from '../db/localApi'
import { readThread, saveMessagePage } from './messageRows'

/** The screen shows what SQLite holds; history pages, socket events and the outbox all write there. */
const storedThreadApi = localApi.enhanceEndpoints({ addTagTypes: ['Thread'] }).injectEndpoints({
  endpoints: (build) => ({
    readThread: build.query({
      query: (conversationId) => (context) => readThread(context, conversationId),
      providesTags: (_messages, _error, id) => [{ type: 'Thread', id }],
    }),
  }),
})

const historyApi = api.injectEndpoints({
  endpoints: (build) => ({
    historyPages: build.infiniteQuery({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor ?? undefined },
      async queryFn({ queryArg: conversationId, pageParam: cursor }, { dispatch, getState, extra: { services } }) {
        const userId = selectUserId(getState())
        const url = `/api/conversations/${conversationId}/messages`
        const { data: page, error } = await dispatch(requestApi({ url, params: { cursor }, userId }))
        if (error) return { error }
        await saveMessagePage({ database: services.database, userId }, { conversationId, cursor, page })
        dispatch(rereadThread(conversationId))
        return { data: { nextCursor: page.nextCursor, isEmpty: page.items.length === 0 } }
      },
      providesTags: (_pages, _error, id) => [{ type: 'Messaging', id }],
      keepUnusedDataFor: 0,
    }),
  }),
})

export function rereadThread(id) {
  return storedThreadApi.util.invalidateTags([{ type: 'Thread', id }])
}

/** Fetches the loaded history of the conversation `id` again, or of every open conversation. */
export function refetchHistory(id) {
  return historyApi.util.invalidateTags([{ type: 'Messaging', id }])
}

export const { useReadThreadQuery } = storedThreadApi
export const { useHistoryPagesInfiniteQuery } = historyApi
