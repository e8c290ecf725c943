import { createContext, useContext } from 'react'

export const ScreenVisibilityContext = createContext(true)

/** Returns whether the screen is on display. In a split view a list is visible although the detail has the focus. */
export function useIsScreenVisible() {
  return useContext(ScreenVisibilityContext)
}
