import { addListener } from '@reduxjs/toolkit'

import { buildPagedQuery } from '../api/buildPagedQuery'
import { api } from '../api/generated/api'
import { requestApi } from '../api/requestApi'
import { selectUser } from '../auth/authSlice'
import { realtimeConnected, realtimeEventReceived } from '../realtime/realtimeActions'

const notificationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    notificationPages: build.infiniteQuery(
      buildPagedQuery({
        buildRequest: () => ({ url: '/api/notifications' }),
        storesFirstPage: true,
        providesTags: ['Notifications'],
      }),
    ),
  }),
})

export const { useNotificationPagesInfiniteQuery } = notificationsApi

/** Keeps the inbox current, and registers the phone for push once a rider has finished onboarding. */
export function startNotifications() {
  return (dispatch, getState, { services: { push, liveStatus } }) => {
    const reloadInbox = () => dispatch(api.util.invalidateTags(['Notifications', 'Social', 'Comments']))

    async function registerForPush() {
      if (!push || !selectUser(getState())?.isOnboarded) return
      const token = await push.register()
      if (token) await dispatch(requestApi({ url: '/api/push-device', method: 'PUT', body: { token } }))
    }

    // Without a push vendor, the socket is the only way to reach a rider whose phone is locked during a ride.
    async function showNewestNotification() {
      const newest = (await dispatch(requestApi({ url: '/api/notifications' }))).data?.items[0]
      if (newest) liveStatus.showAlert({ id: `notification-${newest.id}`, title: newest.title, body: newest.body })
    }

    const handleEvent = ({ payload: { type, payload } }) => {
      if (type !== 'notification.new') return
      reloadInbox()
      if (!push && !payload.isSilent) showNewestNotification()
    }

    dispatch(addListener({ actionCreator: realtimeEventReceived, effect: handleEvent }))
    dispatch(addListener({ actionCreator: realtimeConnected, effect: reloadInbox }))
    dispatch(addListener({ actionCreator: realtimeConnected, effect: registerForPush }))
  }
}
