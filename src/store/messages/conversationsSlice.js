import { createSelector, createSlice, isAnyOf } from '@reduxjs/toolkit'

import { signedIn, signedOut } from '../auth/authSlice'
import { matchRealtimeEvent } from '../realtime/realtimeActions'

/**
 * The server's view, plus `hasUnsentRead` while the server lacks this phone's read position.
 *
 * @typedef {import('../api/generated/schema').components['schemas']['ConversationView']
 *   & { hasUnsentRead?: boolean }} Conversation
 */

const initialState = { conversationsById: {}, hasFetchedList: false, listError: null, draftsById: {}, openId: null }

export const conversationsSlice = createSlice({
  name: 'conversations',
  initialState,
  reducers: {
    conversationsRestored(state, { payload: conversations }) {
      if (state.hasFetchedList) return
      for (const conversation of conversations) state.conversationsById[conversation.id] ??= conversation
    },
    conversationListReceived(state, { payload: conversations }) {
      const listedIds = new Set(conversations.map(({ id }) => id))
      // The server does not list a direct conversation before its first message.
      for (const { id, lastSequence } of Object.values(state.conversationsById))
        if (lastSequence > 0 && !listedIds.has(id)) delete state.conversationsById[id]
      for (const conversation of conversations) mergeConversation(state, conversation)
      Object.assign(state, { hasFetchedList: true, listError: null })
    },
    conversationListFailed: (state, { payload: error }) => void (state.listError = error),
    conversationReceived: (state, { payload: conversation }) => mergeConversation(state, conversation),
    conversationRemoved: (state, { payload: id }) => void delete state.conversationsById[id],
    /** `message` directly follows the conversation's `lastSequence`. */
    nextMessageReceived(state, { payload: { message, isUnread } }) {
      const conversation = state.conversationsById[message.conversationId]
      conversation.lastMessage = message
      conversation.lastSequence = message.sequence
      if (isUnread) conversation.unreadCount += 1
    },
    messageQueued(state, { payload: message }) {
      const conversation = state.conversationsById[message.conversationId]
      if (conversation) conversation.lastMessage = message
    },
    conversationRead(state, { payload: { id, sequence } }) {
      const conversation = state.conversationsById[id]
      if (!conversation || sequence <= conversation.lastReadSequence) return
      Object.assign(conversation, { lastReadSequence: sequence, hasUnsentRead: true })
      if (sequence >= (conversation.lastMessage?.sequence ?? 0)) conversation.unreadCount = 0
    },
    draftChanged: (state, { payload: { id, text } }) => void (state.draftsById[id] = text),
    conversationOpened: (state, { payload: id }) => void (state.openId = id),
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(isAnyOf(signedIn, signedOut), () => initialState)
      .addMatcher(matchRealtimeEvent('presence.update'), (state, { payload: { payload: presence } }) => {
        const conversation = findDirectConversation(state, presence.userId)
        if (conversation) conversation.isOnline = presence.isOnline
      }),
  selectors: {
    selectConversationsState: (state) => state,
    selectConversation: (state, id) => state.conversationsById[id],
    selectDirectConversation: findDirectConversation,
    selectDraft: (state, id) => state.draftsById[id] ?? '',
    selectListedConversations: createSelector([(state) => state.conversationsById], (conversationsById) =>
      Object.values(conversationsById)
        .filter(({ kind, lastMessage }) => kind === 'group' || lastMessage)
        .sort((first, second) => getActivityT(second) - getActivityT(first)),
    ),
    selectUnreadMessageCount: (state) =>
      Object.values(state.conversationsById).reduce(
        (sum, { isMuted, unreadCount }) => sum + (isMuted ? 0 : unreadCount),
        0,
      ),
  },
})

/** A response can be older than an event or a read on this phone, so neither position moves back. */
function mergeConversation(state, received) {
  const known = state.conversationsById[received.id] ?? received
  const { lastSequence, lastMessage, unreadCount } = known.lastSequence > received.lastSequence ? known : received
  const lastReadSequence = Math.max(known.lastReadSequence, received.lastReadSequence)
  state.conversationsById[received.id] = {
    ...received,
    lastSequence,
    lastMessage,
    lastReadSequence,
    unreadCount: lastReadSequence >= lastSequence ? 0 : unreadCount,
    hasUnsentRead: lastReadSequence > received.lastReadSequence,
  }
}

function findDirectConversation(state, riderId) {
  return Object.values(state.conversationsById).find(
    ({ kind, otherMembers }) => kind === 'direct' && otherMembers[0]?.id === riderId,
  )
}

function getActivityT({ lastMessage }) {
  return lastMessage ? Date.parse(lastMessage.sentAt) : 0
}

export const {
  conversationsRestored,
  conversationListReceived,
  conversationListFailed,
  conversationReceived,
  conversationRemoved,
  nextMessageReceived,
  messageQueued,
  conversationRead,
  draftChanged,
  conversationOpened,
} = conversationsSlice.actions

export const {
  selectConversationsState,
  selectConversation,
  selectDirectConversation,
  selectDraft,
  selectListedConversations,
  selectUnreadMessageCount,
} = conversationsSlice.selectors
