import { useEffect, useState } from 'react'

import { useServices } from '../services/ServicesContext'
import { useIsScreenVisible } from './screenVisibility'

const ALLOWED_PERMISSIONS = ['granted', 'approximate']

/** Returns `[position, setPosition]`. It takes one fix each time the screen appears, and never shows a prompt. */
export function useMyPosition() {
  const { location } = useServices()
  const isScreenVisible = useIsScreenVisible()
  const [position, setPosition] = useState(null)
  useEffect(() => {
    if (!isScreenVisible) return
    location
      .getPermission()
      .then((permission) => (ALLOWED_PERMISSIONS.includes(permission) ? location.getCurrentFix() : null))
      .then((fix) => fix && setPosition(fix))
      .catch((error) => console.warn('reading the position failed', error))
  }, [location, isScreenVisible])
  return [position, setPosition]
}
