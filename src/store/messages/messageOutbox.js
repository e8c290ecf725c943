import { addListener, isAnyOf } from '@reduxjs/toolkit'
import { v4 as generateUuid } from 'uuid'

import { describeError } from '../../i18n/describeError'
import { requestApi } from '../api/requestApi'
import { isRetryableError } from '../api/sendApiRequest'
import { selectUser, selectUserId } from '../auth/authSlice'
import { readMedia } from '../media/mediaRows'
import { uploadSettled } from '../media/mediaUploads'
import { realtimeConnected } from '../realtime/realtimeActions'
import { readSession } from '../sessions/sessionQueries'
import { createRetryLoop } from '../sync/createRetryLoop'
import { showStorageError } from '../toast/showStorageError'
import { toastShown } from '../toast/toastSlice'
import { receiveMessage, refreshConversations } from './conversationSync'
import { messageQueued } from './conversationsSlice'
import { deleteOutgoingMessage, insertOutgoingMessage, listOutgoingMessages, setOutgoingError } from './messageRows'
import { rereadThread } from './threadApi'

/** Stores a message with one of `text`, `mediaId` or `sessionId` for sending. Resolves to whether it was stored. */
export function queueMessage({ conversationId, text = null, mediaId = null, sessionId = null }) {
  return async (dispatch, getState, { services, messageOutbox }) => {
    const { id: userId, displayName, avatarMediaId } = selectUser(getState())
    try {
      const media = mediaId && (await readMedia({ services, userId }, mediaId))
      const message = {
        id: generateUuid(),
        conversationId,
        text,
        mediaId,
        sessionId,
        kind: media?.kind ?? (sessionId ? 'session' : 'text'),
        details: media ? { width: media.width, height: media.height } : {},
        sender: { id: userId, displayName, avatarMediaId },
        sentAt: new Date(services.clock.now()).toISOString(),
      }
      await insertOutgoingMessage({ database: services.database, userId }, message)
      dispatch(messageQueued(message))
    } catch {
      dispatch(showStorageError())
      return false
    }
    dispatch(rereadThread(conversationId))
    messageOutbox.wake()
    return true
  }
}

export function retryMessage({ id, conversationId }) {
  return async (dispatch, _getState, { services, messageOutbox }) => {
    await setOutgoingError(services, id, null).catch(() => dispatch(showStorageError()))
    dispatch(rereadThread(conversationId))
    messageOutbox.wake()
  }
}

export function discardMessage({ id, conversationId }) {
  return async (dispatch, _getState, { services }) => {
    await deleteOutgoingMessage(services, id).catch(() => dispatch(showStorageError()))
    dispatch(rereadThread(conversationId))
    // The list shows a queued message as the last one.
    dispatch(refreshConversations(conversationId))
  }
}

export function startMessageOutbox() {
  return (dispatch, _getState, extra) => {
    extra.messageOutbox = dispatch(createRetryLoop({ runAttempt: (userId) => dispatch(sendOutgoingMessages(userId)) }))
    dispatch(addListener({ matcher: isAnyOf(uploadSettled, realtimeConnected), effect: extra.messageOutbox.wake }))
  }
}

/** A pending message blocks only the later messages of its conversation. */
function sendOutgoingMessages(userId) {
  return async (dispatch, _getState, { services: { database } }) => {
    const waitingConversationIds = new Set()
    for (const message of await listOutgoingMessages({ database, userId })) {
      if (waitingConversationIds.has(message.conversationId)) continue
      if (!(await dispatch(sendMessage(userId, message)))) waitingConversationIds.add(message.conversationId)
    }
    return waitingConversationIds.size === 0
  }
}

/** Resolves to false if the message must be tried again. Its id makes the request idempotent. */
function sendMessage(userId, message) {
  return async (dispatch, getState, { services, i18n }) => {
    const { id, conversationId, text, mediaId, sessionId } = message
    const media = mediaId && (await readMedia({ services, userId }, mediaId))
    const session = sessionId && (await readSession({ database: services.database, userId }, sessionId))
    if (media?.state === 'pending' || (session?.syncState === 'local' && !session.syncError)) return false
    if (media?.state === 'rejected') return dispatch(markFailed(message, media.rejectionCode))

    const url = `/api/conversations/${conversationId}/messages/${id}`
    const { data, error } = await dispatch(
      requestApi({ url, method: 'PUT', body: { text, mediaId, sessionId }, userId }),
    )
    if (selectUserId(getState()) !== userId || (error && isRetryableError(error))) return false
    if (error) {
      dispatch(toastShown(describeError(i18n.t, error)))
      return dispatch(markFailed(message, error.code ?? 'unknown'))
    }
    await dispatch(receiveMessage(data))
    return true
  }
}

function markFailed({ id, conversationId }, errorCode) {
  return async (dispatch, _getState, { services }) => {
    await setOutgoingError(services, id, errorCode)
    dispatch(rereadThread(conversationId))
    dispatch(refreshConversations(conversationId))
    return true
  }
}
