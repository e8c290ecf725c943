import { createAction } from '@reduxjs/toolkit'

/** The socket is open again. Events sent before now were missed, so listeners refetch. */
export const realtimeConnected = createAction('realtime/connected')

/** The payload is the server's `{ type, payload }`. */
export const realtimeEventReceived = createAction('realtime/eventReceived')

/** Returns a matcher for the `realtimeEventReceived` actions of one event type. */
export function matchRealtimeEvent(eventType) {
  return (action) => realtimeEventReceived.match(action) && action.payload.type === eventType
}
