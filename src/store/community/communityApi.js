import { buildPagedQuery } from '../api/buildPagedQuery'
import { api } from '../api/generated/api'

// A follow or block changes what the rider may see.
const FOLLOW = { invalidatesTags: ['Social', 'Feed'] }
const BLOCK = { invalidatesTags: ['Social', 'Feed', 'Comments', 'Sessions', 'Messaging', 'Notifications', 'Reviews'] }

export const communityApi = api
  .enhanceEndpoints({
    endpoints: {
      followRider: FOLLOW,
      unfollowRider: FOLLOW,
      blockRider: BLOCK,
      unblockRider: BLOCK,
      likeSession: { invalidatesTags: [] },
      unlikeSession: { invalidatesTags: [] },
      reportItem: { invalidatesTags: ['Comments', 'Moderation'] },
      decideCase: { invalidatesTags: ['Moderation', 'Feed', 'Comments', 'Reviews'] },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      feedPages: build.infiniteQuery(
        buildPagedQuery({
          buildRequest: (scope) => ({ url: '/api/feed', params: { scope } }),
          storesFirstPage: true,
          providesTags: ['Feed'],
        }),
      ),
      riderSessionPages: build.infiniteQuery(
        buildPagedQuery({
          buildRequest: (riderId) => ({ url: `/api/riders/${riderId}/sessions` }),
          providesTags: ['Feed', 'Social'],
        }),
      ),
      // `relation` is followers or following.
      connectionPages: build.infiniteQuery(
        buildPagedQuery({
          buildRequest: ({ riderId, relation }) => ({ url: `/api/riders/${riderId}/${relation}` }),
          providesTags: ['Social'],
        }),
      ),
      followRequestPages: build.infiniteQuery(
        buildPagedQuery({ buildRequest: () => ({ url: '/api/follow-requests' }), providesTags: ['Social'] }),
      ),
      blockedRiderPages: build.infiniteQuery(
        buildPagedQuery({ buildRequest: () => ({ url: '/api/blocks' }), providesTags: ['Social'] }),
      ),
      commentPages: build.infiniteQuery(
        buildPagedQuery({
          buildRequest: (sessionId) => ({ url: `/api/sessions/${sessionId}/comments` }),
          providesTags: ['Comments'],
        }),
      ),
      moderationPages: build.infiniteQuery(
        buildPagedQuery({
          buildRequest: (status) => ({ url: '/api/moderation/cases', params: { status } }),
          providesTags: ['Moderation'],
        }),
      ),
    }),
  })

export const {
  useFeedPagesInfiniteQuery,
  useRiderSessionPagesInfiniteQuery,
  useConnectionPagesInfiniteQuery,
  useFollowRequestPagesInfiniteQuery,
  useBlockedRiderPagesInfiniteQuery,
  useCommentPagesInfiniteQuery,
  useModerationPagesInfiniteQuery,
} = communityApi
