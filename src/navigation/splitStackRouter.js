import { StackRouter } from '@react-navigation/native'
import { shallowEqual } from 'react-redux'

/**
 * A stack router in which a detail that is opened from the primary pane replaces the details beside it, so that Back
 * does not step through every row that was selected.
 */
export function createSplitStackRouter({ isSplit, isDetailRoute, ...options }) {
  const router = StackRouter(options)

  function getStateForAction(state, action, config) {
    if (action.type !== 'NAVIGATE' || !action.source || !isSplit() || !isDetailRoute(action.payload)) {
      return router.getStateForAction(state, action, config)
    }
    const primaryRouteCount = state.routes.findLastIndex((route) => !isDetailRoute(route)) + 1
    const detailRoutes = state.routes.slice(primaryRouteCount)
    if (detailRoutes.some(({ key }) => key === action.source)) return router.getStateForAction(state, action, config)
    if (isSameScreen(detailRoutes[0], action.payload)) return truncateStack(state, primaryRouteCount + 1)
    return router.getStateForAction(truncateStack(state, primaryRouteCount), { ...action, type: 'PUSH' }, config)
  }

  return { ...router, getStateForAction }
}

function isSameScreen(route, { name, params }) {
  return route?.name === name && shallowEqual(route.params, params)
}

function truncateStack(state, routeCount) {
  return { ...state, routes: state.routes.slice(0, routeCount), index: routeCount - 1 }
}
