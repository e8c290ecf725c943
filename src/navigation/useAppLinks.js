import { useEffect } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { useServices } from '../services/ServicesContext'
import { openAppLink, routeOpened, selectPendingRoute } from '../store/appLinks/appLinksSlice'

// A link returns to the open instance of these screens, and keeps its parameters.
const SINGLE_INSTANCE_ROUTE_NAMES = ['LiveCounter', 'Sos']

/** Opens each gustline:// link as soon as the root stack has its screen. */
export function useAppLinks(navigationRef) {
  const dispatch = useDispatch()
  const { linking } = useServices()
  const pendingRoute = useSelector(selectPendingRoute)

  useEffect(() => {
    const openUrl = (url) => url && dispatch(openAppLink(url))
    linking.getInitialUrl().then(openUrl)
    return linking.onUrl(openUrl)
  }, [dispatch, linking])

  useEffect(() => {
    if (!pendingRoute) return
    const unsubscribe = navigationRef.addListener('state', openPendingRoute)
    function openPendingRoute() {
      if (!navigationRef.isReady() || !navigationRef.getRootState()?.routeNames.includes(pendingRoute.name)) return
      unsubscribe()
      dispatch(routeOpened())
      const isSingleInstance = SINGLE_INSTANCE_ROUTE_NAMES.includes(pendingRoute.name)
      navigationRef.navigate(pendingRoute.name, pendingRoute.params, { pop: isSingleInstance, merge: isSingleInstance })
    }
    openPendingRoute()
    return unsubscribe
  }, [dispatch, navigationRef, pendingRoute])
}
