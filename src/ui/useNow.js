import { useSyncExternalStore } from 'react'

import { MINUTE_MS } from '../domain/durations'
import { useServices } from '../services/ServicesContext'

/** Returns the start of the current minute in epoch milliseconds, and re-renders when it changes. */
export function useNow() {
  const { clock } = useServices()
  return useSyncExternalStore(clock.onTick, () => Math.floor(clock.now() / MINUTE_MS) * MINUTE_MS)
}
