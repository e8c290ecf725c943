import { useEffect } from 'react'

import { useServices } from '../services/ServicesContext'

/** Keeps the display on while `isActive`. */
export function useKeepAwake(isActive) {
  const { keepAwake } = useServices()
  useEffect(() => {
    if (!isActive) return undefined
    keepAwake.activate()
    return () => keepAwake.deactivate()
  }, [isActive, keepAwake])
}
