import { addListener, isAnyOf } from '@reduxjs/toolkit'

import { getAccessToken } from '../api/requestApi'
import { signedIn, signedOut, tokenRevoked } from '../auth/authSlice'
import { createRetryLoop } from '../sync/createRetryLoop'
import { realtimeConnected, realtimeEventReceived } from './realtimeActions'

const SIGNED_OUT_CLOSE_CODE = 4401
const CONNECT_TIMEOUT_MS = 15_000
// The server sends a heartbeat every 25 s.
const SILENCE_TIMEOUT_MS = 60_000

/** Keeps one socket open while a rider is signed in, and turns its events into actions. */
export function startRealtimeClient() {
  return (dispatch, _getState, { services }) => {
    let connection = null
    let refusedToken

    async function ensureConnection() {
      if (connection) return true
      const token = await dispatch(getAccessToken({ refusedToken }))
      if (!token) return false
      return new Promise((resolve) => {
        let isReady = false
        connection = openConnection(services, token, {
          onReady() {
            isReady = true
            resolve(true)
            dispatch(realtimeConnected())
          },
          onEvent: (event) => dispatch(realtimeEventReceived(event)),
          onClose(code) {
            connection = null
            if (code === SIGNED_OUT_CLOSE_CODE) refusedToken = token
            if (isReady) loop.wake()
            else resolve(false)
          },
        })
      })
    }

    const closeConnection = () => connection?.close()
    dispatch(addListener({ matcher: isAnyOf(signedIn, signedOut, tokenRevoked), effect: closeConnection }))
    services.networkStatus.onChange((isOnline) => isOnline || closeConnection())
    const loop = dispatch(createRetryLoop({ runAttempt: ensureConnection }))
  }
}

/** Calls `onClose` exactly once, and no handler after it. A silent socket is closed without waiting for the system. */
function openConnection({ clock, config, transport }, token, { onReady, onEvent, onClose }) {
  let isClosed = false
  let deadlineT = clock.now() + CONNECT_TIMEOUT_MS
  const stopWatchdog = clock.onTick(() => clock.now() >= deadlineT && close())
  const socket = transport.openSocket(`${config.apiUrl.replace(/^http/, 'ws')}/api/socket`, {
    onOpen: () => isClosed || socket.send(JSON.stringify({ token })),
    onMessage: (text) => isClosed || handleEvent(JSON.parse(text)),
    onClose: close,
  })

  function handleEvent(event) {
    deadlineT = clock.now() + SILENCE_TIMEOUT_MS
    if (event.type === 'ready') onReady()
    else if (event.type === 'heartbeat') socket.send('{}')
    else onEvent(event)
  }

  function close(code) {
    if (isClosed) return
    isClosed = true
    stopWatchdog()
    socket.close()
    onClose(code)
  }

  return { close }
}
