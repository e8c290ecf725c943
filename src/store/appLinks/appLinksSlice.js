import { createSlice } from '@reduxjs/toolkit'

import { resolveAppLink } from '../../domain/appLinks'
import { signedOut } from '../auth/authSlice'

/** Holds a route, `{ name, params }`, until the navigator has its screen: for most links, until sign-in. */
export const appLinksSlice = createSlice({
  name: 'appLinks',
  initialState: { pendingRoute: null },
  reducers: {
    routeRequested: (_state, { payload: route }) => ({ pendingRoute: route }),
    routeOpened: () => ({ pendingRoute: null }),
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => ({ pendingRoute: null })),
  selectors: { selectPendingRoute: (state) => state.pendingRoute },
})

export const { routeRequested, routeOpened } = appLinksSlice.actions
export const { selectPendingRoute } = appLinksSlice.selectors

/** Opens the screen of `link`, and ignores an unknown link. */
export function openAppLink(link) {
  return (dispatch) => {
    const route = resolveAppLink(link)
    if (route) dispatch(routeRequested(route))
  }
}
