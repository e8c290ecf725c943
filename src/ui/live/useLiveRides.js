import { skipToken } from '@reduxjs/toolkit/query'
import { useMemo, useSyncExternalStore } from 'react'

import { MINUTE_MS } from '../../domain/durations'
import { getSport } from '../../domain/sports'
import { useServices } from '../../services/ServicesContext'
import { useLiveRideDetailQuery, useLiveRidesQuery } from '../../store/live/liveRidesApi'
import { useIsOnDisplay } from '../useIsOnDisplay'
import { useNow } from '../useNow'

const POLLING_INTERVAL_MS = 10_000
const SIGNAL_LOST_AFTER_MS = 5 * MINUTE_MS
const LIVE_DURATION_MS = 30 * MINUTE_MS

export function useLiveFeedRides(scope) {
  return useUnexpiredRides(useLiveRidesQuery({ path: 'feed', scope }, usePollingOptions()).currentData)
}

/** Returns the rides on the water at a spot. They are only those that are shared with the viewer. */
export function useRidesOnWater(spotId) {
  const rides = useUnexpiredRides(useLiveRidesQuery({ path: 'spot', spotId }, usePollingOptions()).currentData)
  return rides.filter((ride) => getSport(ride.sportId).surface === 'water')
}

/** `viewport` is `{ west, south, east, north }`, or null for none. The previous rides stay while the next load. */
export function useLiveMapRides(viewport) {
  const { data } = useLiveRidesQuery(viewport ? { path: 'map', ...viewport } : skipToken, usePollingOptions())
  return useUnexpiredRides(viewport ? data : undefined)
}

export function useLiveRideDetail(sessionId) {
  return useLiveRideDetailQuery(sessionId, usePollingOptions())
}

/** @returns {'live' | 'paused' | 'signalLost'} */
export function useLiveRideStatus({ fixT, isPaused }) {
  const { clock } = useServices()
  const isSignalLost = useSyncExternalStore(clock.onTick, () => clock.now() - fixT > SIGNAL_LOST_AFTER_MS)
  if (isSignalLost) return 'signalLost'
  return isPaused ? 'paused' : 'live'
}

function usePollingOptions() {
  const isOnDisplay = useIsOnDisplay()
  return { pollingInterval: isOnDisplay ? POLLING_INTERVAL_MS : 0, refetchOnMountOrArgChange: true }
}

/** The server leaves out expired rides, but a phone that is offline keeps its last response. */
function useUnexpiredRides(rides) {
  const nowT = useNow()
  return useMemo(() => rides?.filter((ride) => nowT - ride.fixT < LIVE_DURATION_MS) ?? [], [rides, nowT])
}
