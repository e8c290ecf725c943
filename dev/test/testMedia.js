import { HttpResponse } from 'msw'

/** @returns {import('../../src/services/interfaces/storage').PickedMedia} */
export function buildPickedPhoto(changes) {
  const uri = 'data:image/jpeg;base64,/9j/'
  return {
    kind: 'photo',
    uri,
    mimeType: 'image/jpeg',
    byteCount: 3,
    width: 60,
    height: 40,
    durationSec: null,
    ...changes,
  }
}

export function buildMediaResponse(id, changes) {
  const paths = { filePath: `/api/media/${id}/file`, thumbnailPath: `/api/media/${id}/thumbnail` }
  return { id, kind: 'photo', width: 60, height: 40, durationSec: null, ...paths, ...changes }
}

/** An msw resolver for `PUT /api/media/:id` that accepts the upload. */
export function respondToUpload({ params }) {
  return HttpResponse.json(buildMediaResponse(params.id))
}
