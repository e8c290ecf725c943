import { useNavigation } from '@react-navigation/native'
import { createContext, useContext, useEffect, useRef } from 'react'

import { useIsScreenVisible } from './screenVisibility'

/** In the list pane of a split view, the first route of the detail pane, or null if it is empty. Otherwise undefined. */
export const OpenDetailContext = createContext()

/** Returns whether the screen `name` is open beside this list, with at least these `params`. */
export function useIsDetailOpen(name, params = {}) {
  const route = useContext(OpenDetailContext)
  return route?.name === name && Object.entries(params).every(([key, value]) => route.params?.[key] === value)
}

/**
 * Opens `detail`, a `{ name, params }`, when this list appears beside an empty detail pane. Pass undefined while the
 * list has no item. A detail that the rider closes stays closed until the list appears again.
 */
export function useInitialDetail(detail) {
  const navigation = useNavigation()
  const openRoute = useContext(OpenDetailContext)
  const isVisible = useIsScreenVisible()
  const hasShownDetail = useRef(false)
  useEffect(() => {
    if (!isVisible) hasShownDetail.current = false
    else if (openRoute) hasShownDetail.current = true
    else if (openRoute === null && detail && !hasShownDetail.current) {
      hasShownDetail.current = true
      navigation.navigate(detail.name, detail.params)
    }
  }, [detail, isVisible, navigation, openRoute])
}
