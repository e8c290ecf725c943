import { useIsOnDisplay } from '../useIsOnDisplay'

const POLLING_INTERVAL_MS = 120_000
const MAX_CACHE_AGE_SEC = 30

/** Returns the query options that keep weather data current while its screen is on display. */
export function useWeatherQueryOptions() {
  const isOnDisplay = useIsOnDisplay()
  return {
    pollingInterval: isOnDisplay ? POLLING_INTERVAL_MS : 0,
    refetchOnMountOrArgChange: MAX_CACHE_AGE_SEC,
  }
}
