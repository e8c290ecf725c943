import { useRef } from 'react'
import { useDispatch } from 'react-redux'

import { toastDismissed } from '../store/toast/toastSlice'

/**
 * Returns the `onStateChange` handler that dismisses the toast when a screen opens over the one that showed it.
 * A toast stays when a screen closes or is replaced, since it then reports that screen's result.
 */
export function useToastDismissal() {
  const dispatch = useDispatch()
  const routeCountRef = useRef(1)
  return (state) => {
    if (!state) return
    if (state.routes.length > routeCountRef.current) dispatch(toastDismissed())
    routeCountRef.current = state.routes.length
  }
}
