// Other riders' live rides. Each gets `fixT`, the time of its last fix on this phone's clock, from the server's `ageSec`.
import { addListener } from '@reduxjs/toolkit'

import { api } from '../api/generated/api'
import { matchRealtimeEvent } from '../realtime/realtimeActions'

const liveRidesApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** `path` is `feed`, `map` or `spot`, and `params` are those of that route. */
    liveRides: build.query(
      defineQuery(
        ({ path, ...params }) => ({ url: `/api/live/${path}`, params }),
        ({ items }, clock) => items.map((ride) => addFixTime(ride, clock)),
      ),
    ),
    liveRideDetail: build.query(defineQuery((sessionId) => ({ url: `/api/live/rides/${sessionId}` }), addFixTime)),
  }),
})

export const { useLiveRidesQuery, useLiveRideDetailQuery } = liveRidesApi

/** The startup task: applies socket events to the rides on display, and reloads them when one ends or after a block. */
export function startLiveRideUpdates() {
  return (dispatch, getState, { services: { clock } }) => {
    const { invalidateTags, selectCachedArgsForQuery, updateQueryData } = liveRidesApi.util

    function applyPosition({ payload: { payload } }) {
      const update = addFixTime(payload, clock)
      function updateRide(ride) {
        if (ride && Date.parse(ride.lastAt) <= Date.parse(update.lastAt)) Object.assign(ride, update)
      }
      dispatch(updateQueryData('liveRideDetail', update.sessionId, updateRide))
      for (const args of selectCachedArgsForQuery(getState(), 'liveRides')) {
        const updateList = (rides) => updateRide(rides.find((ride) => ride.sessionId === update.sessionId))
        dispatch(updateQueryData('liveRides', args, updateList))
      }
    }

    const reloadRides = () => dispatch(invalidateTags(['Live']))
    dispatch(addListener({ predicate: matchRealtimeEvent('live.position'), effect: applyPosition }))
    dispatch(addListener({ predicate: matchRealtimeEvent('live.ended'), effect: reloadRides }))
    dispatch(addListener({ matcher: api.endpoints.blockRider.matchFulfilled, effect: reloadRides }))
  }
}

function defineQuery(buildRequest, convertResponse) {
  return {
    async queryFn(args, { extra }, _options, baseQuery) {
      const { data, error } = await baseQuery(buildRequest(args))
      return error ? { error } : { data: convertResponse(data, extra.services.clock) }
    },
    providesTags: ['Live'],
    keepUnusedDataFor: 15,
  }
}

function addFixTime(ride, clock) {
  return { ...ride, fixT: clock.now() - ride.ageSec * 1000 }
}
