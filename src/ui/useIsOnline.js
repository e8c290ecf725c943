import { useSyncExternalStore } from 'react'

import { useServices } from '../services/ServicesContext'

/** Returns the system's view of the network, for wording only: it does not prove that the server answers. */
export function useIsOnline() {
  const { networkStatus } = useServices()
  return useSyncExternalStore(networkStatus.onChange, networkStatus.isOnline)
}
