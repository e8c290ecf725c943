import { HttpResponse } from 'msw'

import { realtimeEventReceived } from '../../src/store/realtime/realtimeActions'
import { TEST_USER } from './testRuntime'
import { TEST_START_T } from './testServices'

export const FRIEND = { id: 'friend', displayName: 'Tomás Kessler', avatarMediaId: null }

export function buildMessage(sequence, changes) {
  return {
    id: `message-${sequence}`,
    conversationId: 'direct',
    sequence,
    sender: FRIEND,
    kind: 'text',
    text: `Message ${sequence}`,
    mediaId: null,
    sessionId: null,
    details: {},
    sentAt: new Date(TEST_START_T).toISOString(),
    ...changes,
  }
}

export function buildConversation(changes) {
  return {
    id: 'direct',
    kind: 'direct',
    title: null,
    otherMembers: [FRIEND],
    isOnline: false,
    isMuted: false,
    lastSequence: 1,
    lastReadSequence: 1,
    unreadCount: 0,
    lastMessage: buildMessage(1),
    ...changes,
  }
}

export function createMessageEvent(message) {
  return realtimeEventReceived({ type: 'message.new', payload: message })
}

/** Serves one conversation from memory. Returns `{ messages, membership }`, which requests change. */
export function serveConversation(mockApi, { messages = [buildMessage(1)], ...fields } = {}) {
  const membership = { lastReadSequence: 0, isMuted: false }
  const describeConversation = () =>
    buildConversation({
      ...fields,
      ...membership,
      lastSequence: messages.length,
      lastMessage: messages.at(-1) ?? null,
      unreadCount: messages.length - membership.lastReadSequence,
    })
  const respond = (method, path, buildBody) =>
    mockApi.respond(method, `/api/conversations${path}`, async (request) => HttpResponse.json(await buildBody(request)))

  respond('get', '', () => ({ items: [describeConversation()], nextCursor: null }))
  respond('get', '/direct', describeConversation)
  respond('get', '/direct/messages', () => ({
    items: messages.toReversed(),
    nextCursor: null,
    lastSequence: messages.length,
  }))
  respond('patch', '/direct/membership', async ({ request }) => {
    Object.assign(membership, await request.json())
    return describeConversation()
  })
  respond('put', '/direct/messages/:id', async ({ request, params: { id } }) => {
    const content = await request.json()
    if (!messages.some((message) => message.id === id))
      messages.push(buildMessage(messages.length + 1, { id, sender: TEST_USER, ...content }))
    return messages.find((message) => message.id === id)
  })
  return { messages, membership }
}
