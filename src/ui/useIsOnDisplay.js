import { useIsScreenVisible } from './screenVisibility'
import { useIsAppActive } from './useIsAppActive'

/** Returns whether the screen is visible and the app is in the foreground. */
export function useIsOnDisplay() {
  const isScreenVisible = useIsScreenVisible()
  const isAppActive = useIsAppActive()
  return isScreenVisible && isAppActive
}
