import { createContext, useContext } from 'react'

/** In the primary pane of a split view, the first route of the detail pane. Undefined everywhere else. */
export const OpenDetailContext = createContext()

/** Returns whether the screen `name` is open beside this list, with at least these `params`. */
export function useIsDetailOpen(name, params = {}) {
  const route = useContext(OpenDetailContext)
  return route?.name === name && Object.entries(params).every(([key, value]) => route.params?.[key] === value)
}
