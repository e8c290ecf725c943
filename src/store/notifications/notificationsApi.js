import { addListener } from '@reduxjs/toolkit'

import { resolveAppLink } from '../../domain/appLinks'
import { MINUTE_MS } from '../../domain/durations'
import { buildPagedQuery } from '../api/buildPagedQuery'
import { api } from '../api/generated/api'
import { requestApi } from '../api/requestApi'
import { openAppLink } from '../appLinks/appLinksSlice'
import { selectUser } from '../auth/authSlice'
import { reloadReactions } from '../community/reactions'
import { matchRealtimeEvent, realtimeConnected } from '../realtime/realtimeActions'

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

// What a notification of each kind makes outdated. An approved follow request adds sessions to the feed.
const OUTDATED_TAGS_BY_KIND = { follow: ['Social', 'Feed'], comment: ['Comments'] }

const ARRIVAL_WINDOW_MS = MINUTE_MS

/** Returns the newest of `notifications` and the unread ones just before it, oldest first. One event can announce several. */
function listNewNotifications([newest, ...others]) {
  if (!newest) return []
  const windowStartT = Date.parse(newest.createdAt) - ARRIVAL_WINDOW_MS
  const recentOthers = others.filter(({ isRead, createdAt }) => !isRead && Date.parse(createdAt) >= windowStartT)
  return [...recentOthers.reverse(), newest]
}

/** Keeps the inbox and its subjects current, and handles push once a rider has finished onboarding. */
export function startNotifications() {
  return (dispatch, getState, { services: { push, linking, liveStatus } }) => {
    const handledIds = new Set()
    const invalidateTags = (tags) => dispatch(api.util.invalidateTags(tags))

    async function registerForPush() {
      if (!push || !selectUser(getState())?.isOnboarded) return
      const token = await push.register()
      if (token) await dispatch(requestApi({ url: '/api/push-device', method: 'PUT', body: { token } }))
    }

    function reloadSubject({ kind, link }) {
      invalidateTags(OUTDATED_TAGS_BY_KIND[kind] ?? [])
      const sessionId = resolveAppLink(link)?.params.sessionId
      if (sessionId) dispatch(reloadReactions(sessionId))
    }

    // Without a push vendor, the socket is the only way to reach a rider whose phone is locked during a ride.
    function showAlert({ id, kind, title, body, link, isSilent }) {
      const isRedundant = kind === 'message' && linking.isAppActive()
      if (push || isSilent || isRedundant) return
      liveStatus.showAlert({ id: `notification-${id}`, title, body, link })
    }

    async function handleNewNotification() {
      invalidateTags(['Notifications'])
      const { data: inbox } = await dispatch(requestApi({ url: '/api/notifications' }))
      for (const notification of listNewNotifications(inbox?.items ?? [])) {
        if (handledIds.has(notification.id)) continue
        handledIds.add(notification.id)
        reloadSubject(notification)
        showAlert(notification)
      }
    }

    const reloadAllSubjects = () => invalidateTags(['Notifications', ...Object.values(OUTDATED_TAGS_BY_KIND).flat()])

    push?.onMessage(({ link, isOpened }) => {
      invalidateTags(['Notifications'])
      if (isOpened) dispatch(openAppLink(link))
    })
    dispatch(addListener({ predicate: matchRealtimeEvent('notification.new'), effect: handleNewNotification }))
    dispatch(addListener({ actionCreator: realtimeConnected, effect: reloadAllSubjects }))
    dispatch(addListener({ actionCreator: realtimeConnected, effect: registerForPush }))
  }
}
