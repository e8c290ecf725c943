import { useEffect } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { useServices } from '../services/ServicesContext'
import { openAppLink, routeOpened, selectPendingRoute } from '../store/appLinks/appLinksSlice'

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
      navigationRef.navigate(pendingRoute.name, pendingRoute.params)
    }
    openPendingRoute()
    return unsubscribe
  }, [dispatch, navigationRef, pendingRoute])
}
