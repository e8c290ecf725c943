import { useEffect, useEffectEvent } from 'react'

import { useServices } from '../services/ServicesContext'

/** Refetches the failed ones of `queries` when the network returns. Returns a function that does so at once. */
export function useRetryOnReconnect(queries) {
  const { networkStatus } = useServices()
  const retryQueries = () => queries.filter((query) => query.isError).forEach((query) => query.refetch())
  const handleNetworkChange = useEffectEvent((isOnline) => isOnline && retryQueries())
  useEffect(() => networkStatus.onChange((isOnline) => handleNetworkChange(isOnline)), [networkStatus])
  return retryQueries
}
