import { randomUUID } from 'node:crypto'

import { signInDemoRider } from './apiClient'
import { uploadPhoto } from './messagingRequests'

const PALETTE_NAMES_BY_RIDER = { lea: ['noon', 'sunset'], noah: ['sunset'] }

/** Adds photos to the newest session of two riders, unless it already has one. */
export async function seedPhotos(apiUrl) {
  for (const [name, paletteNames] of Object.entries(PALETTE_NAMES_BY_RIDER)) {
    const rider = await signInDemoRider(apiUrl, `${name}@example.com`)
    const { items } = await rider.request('GET', `/api/riders/${rider.user.id}/sessions`)
    if (items.length === 0 || items[0].photoIds.length > 0) continue
    const { id, revision } = await rider.request('GET', `/api/sessions/${items[0].id}`)
    const addedPhotoIds = await Promise.all(paletteNames.map((paletteName) => uploadPhoto(rider, paletteName)))
    await rider.request('POST', `/api/sessions/${id}/update`, {
      operationId: randomUUID(),
      baseRevision: revision,
      addedPhotoIds,
    })
  }
}
