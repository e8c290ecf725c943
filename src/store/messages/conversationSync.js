import { addListener, isAnyOf } from '@reduxjs/toolkit'

import { api } from '../api/generated/api'
import { requestApi } from '../api/requestApi'
import { isRetryableError } from '../api/sendApiRequest'
import { selectUserId, signedIn } from '../auth/authSlice'
import { matchRealtimeEvent, realtimeConnected } from '../realtime/realtimeActions'
import { createRetryLoop } from '../sync/createRetryLoop'
import { listStoredConversations, saveConversationChanges } from './conversationRows'
import {
  conversationListFailed,
  conversationListReceived,
  conversationRead,
  conversationReceived,
  conversationRemoved,
  conversationsRestored,
  messageQueued,
  nextMessageReceived,
  selectConversation,
  selectConversationsState,
} from './conversationsSlice'
import { deleteOldMessages, saveMessage } from './messageRows'
import { refetchHistory, rereadThread } from './threadApi'

const WHOLE_LIST = 'list'

const isStoredChange = isAnyOf(
  conversationListReceived,
  conversationReceived,
  conversationRemoved,
  nextMessageReceived,
  messageQueued,
  conversationRead,
)
const { openDirectConversation, createGroup, renameGroup, addGroupMembers, updateMembership } = api.endpoints
const isConversationResponse = isAnyOf(
  ...[openDirectConversation, createGroup, renameGroup, addGroupMembers, updateMembership].map(
    (endpoint) => endpoint.matchFulfilled,
  ),
)

/** Fetches the conversation `id`, or the whole list, with retries. Resolves to whether the first attempt succeeded. */
export function refreshConversations(id = WHOLE_LIST) {
  return (_dispatch, _getState, { conversationSync }) => {
    conversationSync.staleIds.add(id)
    return conversationSync.wake()
  }
}

/** Stores a message from the socket or from a response. It is idempotent. */
export function receiveMessage(message) {
  return async (dispatch, getState, { services: { database } }) => {
    const userId = selectUserId(getState())
    const lastSequence = selectConversation(getState(), message.conversationId)?.lastSequence ?? -1
    if (message.kind !== 'event' && message.sequence === lastSequence + 1)
      dispatch(nextMessageReceived({ message, isUnread: message.sender.id !== userId }))
    else if (message.sequence > lastSequence) dispatch(refreshConversations(message.conversationId))
    await saveMessage({ database, userId }, message)
    dispatch(rereadThread(message.conversationId))
  }
}

/** Keeps the conversation list current, and its copy in SQLite. */
export function startConversationSync() {
  return async (dispatch, getState, extra) => {
    const { database } = extra.services
    const getContext = () => ({ database, userId: selectUserId(getState()) })
    const listenToAction = (matcher, effect) => dispatch(addListener({ matcher, effect }))
    const listenToEvent = (type, effect) =>
      listenToAction(matchRealtimeEvent(type), ({ payload }) => effect(payload.payload))
    const restoreList = async () => dispatch(conversationsRestored(await listStoredConversations(getContext())))
    const refreshAll = (id) => {
      dispatch(refreshConversations(id))
      dispatch(refetchHistory(id))
    }

    await deleteOldMessages(database)
    let restoration = selectUserId(getState()) ? restoreList() : Promise.resolve()
    await restoration
    const staleIds = new Set([WHOLE_LIST])
    // The stored list holds the unsent read positions, so it is loaded before any response is merged.
    const runAttempt = (userId) => restoration.then(() => dispatch(syncConversations(userId, staleIds)))
    const { wake } = dispatch(createRetryLoop({ runAttempt }))
    extra.conversationSync = { staleIds, wake }

    listenToAction(isStoredChange, (_action, { getOriginalState }) =>
      saveConversationChanges(getContext(), selectById(getOriginalState()), selectById(getState())),
    )
    listenToAction(signedIn.match, () => {
      restoration = restoreList()
      dispatch(refreshConversations())
    })
    listenToAction(conversationRead.match, wake)
    listenToAction(isConversationResponse, ({ payload }) => dispatch(conversationReceived(payload)))
    listenToAction(realtimeConnected.match, () => refreshAll())
    listenToEvent('message.new', (message) => dispatch(receiveMessage(message)))
    listenToEvent('conversation.update', ({ conversationId }) => refreshAll(conversationId))
    listenToEvent('membership.update', ({ conversationId, isMuted, lastReadSequence }) => {
      const known = selectConversation(getState(), conversationId)
      if (known?.isMuted !== isMuted || known.lastReadSequence < lastReadSequence)
        dispatch(refreshConversations(conversationId))
    })
  }
}

function selectById(state) {
  return selectConversationsState(state).conversationsById
}

function syncConversations(userId, staleIds) {
  return async (dispatch, getState) => {
    const outcomes = []
    for (const { id, hasUnsentRead, lastReadSequence } of Object.values(selectById(getState()))) {
      const request = {
        url: `/api/conversations/${id}/membership`,
        method: 'PATCH',
        body: { lastReadSequence },
        userId,
      }
      if (hasUnsentRead) outcomes.push(await dispatch(requestConversation(id, request)))
    }
    for (const id of [...staleIds]) {
      staleIds.delete(id)
      const request = { url: `/api/conversations/${id}`, userId }
      const isDone = await dispatch(id === WHOLE_LIST ? fetchList(userId) : requestConversation(id, request))
      if (!isDone) staleIds.add(id)
      outcomes.push(isDone)
    }
    return outcomes.every(Boolean)
  }
}

/** Resolves to false if `request`, which answers with the conversation `id`, must be tried again. */
function requestConversation(id, request) {
  return async (dispatch) => {
    const { data, error } = await dispatch(requestApi(request))
    if (data) dispatch(conversationReceived(data))
    else if (error.code === 'conversation_unavailable') dispatch(conversationRemoved(id))
    return !error || !isRetryableError(error)
  }
}

function fetchList(userId) {
  return async (dispatch) => {
    const conversations = []
    let cursor = null
    do {
      const { data, error } = await dispatch(requestApi({ url: '/api/conversations', params: { cursor }, userId }))
      if (error) {
        dispatch(conversationListFailed(error))
        return false
      }
      conversations.push(...data.items)
      cursor = data.nextCursor
    } while (cursor)
    dispatch(conversationListReceived(conversations))
    return true
  }
}
