import { act, screen } from '@testing-library/react-native'

import { realtimeEventReceived } from '../../src/store/realtime/realtimeActions'

export const TOMAS = {
  id: 'tomas',
  displayName: 'Tomás Kessler',
  avatarMediaId: null,
  sportIds: ['kitesurf'],
  followStatus: 'none',
}

export function buildPage(items, fields) {
  return { items, nextCursor: null, ...fields }
}

export function buildFeedItem(fields) {
  return {
    id: 'levante',
    owner: TOMAS,
    title: 'Levante at last',
    sportId: 'kitesurf',
    source: 'manual',
    visibility: 'public',
    timeZone: 'UTC',
    startAt: '2026-07-14T10:00:00Z',
    endAt: '2026-07-14T11:00:00Z',
    movingSec: 3600,
    distanceM: 38_200,
    avgSpeedMs: 10.6,
    pointCount: 0,
    preview: [],
    photoIds: [],
    jumps: [],
    reactions: { likeCount: 2, commentCount: 1, isLiked: false },
    ...fields,
  }
}

export function buildNotification(fields) {
  return {
    id: 7,
    kind: 'like',
    title: 'Tomás Kessler likes your session',
    body: '',
    link: 'sessions/levante',
    isRead: false,
    isSilent: false,
    createdAt: '2026-07-14T12:00:00Z',
    ...fields,
  }
}

/** Makes `notifications`, one or a list, the inbox of the mock `api`, and sends the socket's event. */
export function receiveNotification(api, store, notifications) {
  api.respond('get', '/api/notifications', buildPage([notifications].flat(), { unreadCount: 1 }))
  return act(async () => store.dispatch(realtimeEventReceived({ type: 'notification.new', payload: {} })))
}

export function pullToRefresh() {
  const list = screen.UNSAFE_getAllByProps({ refreshing: false }).at(-1)
  return act(async () => void list.props.onRefresh())
}
