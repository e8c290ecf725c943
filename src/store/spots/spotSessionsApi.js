import { querySessions } from '../sessions/sessionRows'
import { sessionsApi } from '../sessions/sessionsApi'

export const { useListSessionsAtSpotQuery } = sessionsApi.injectEndpoints({
  endpoints: (build) => ({
    listSessionsAtSpot: build.query({
      query: (spotId) => (context) =>
        querySessions(context, "state = 'saved' AND spot_id = ? ORDER BY start_at DESC", [spotId]),
      providesTags: ['Session'],
    }),
  }),
})
