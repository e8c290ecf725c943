// Each function acts as the rider of `client`, an API client from apiClient.js.
import { randomUUID } from 'node:crypto'

import { drawSeascape } from './drawSeascape'

/** Resolves to the media id. */
export async function uploadPhoto(client, paletteName) {
  const form = new FormData()
  form.append('file', new Blob([drawSeascape(paletteName)]), 'photo.png')
  return (await client.request('PUT', `/api/media/${randomUUID()}?kind=photo`, form)).id
}

/** Resolves to the conversation id. */
export async function openDirectConversation(client, otherClient) {
  return (await client.request('POST', '/api/conversations/direct', { riderId: otherClient.user.id })).id
}

/** Resolves to the conversation id. */
export async function createGroup(client, title, memberClients) {
  const riderIds = memberClients.map(({ user }) => user.id)
  return (await client.request('POST', '/api/conversations/groups', { id: randomUUID(), title, riderIds })).id
}

/** Sends each `[client, content]` in order. `content` is a text, or an object with `mediaId` or `sessionId`. */
export async function sendMessages(conversationId, messages) {
  for (const [client, content] of messages) {
    const body = typeof content === 'string' ? { text: content } : content
    await client.request('PUT', `/api/conversations/${conversationId}/messages/${randomUUID()}`, body)
  }
}
