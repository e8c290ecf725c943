import { applyPhotoChanges } from './applyOperation'

/**
 * Folds `changes` into a creation or update that the server has rejected, so that an edit can remove the cause.
 * Returns null if `operations`, the queue of one session, has no such operation.
 *
 * @returns {import('./commitChanges').Changes | null}
 */
export function amendRejectedOperation(operations, changes) {
  const rejectedIndex = operations.findIndex((operation) => operation.error)
  const heldOperations = operations.slice(rejectedIndex)
  if (rejectedIndex < 0 || !heldOperations.every(({ kind }) => kind === 'create' || kind === 'update')) return null

  const [{ error, ...rejectedOperation }, ...laterOperations] = heldOperations
  const foldChanges = rejectedOperation.kind === 'create' ? foldIntoCreation : foldIntoUpdate
  const body = [...laterOperations.map((operation) => operation.body), changes].reduce(
    foldChanges,
    rejectedOperation.body,
  )
  return { removedOperations: heldOperations, addedOperation: { ...rejectedOperation, body } }
}

function foldIntoCreation(body, changes) {
  const { title = body.title, visibility = body.visibility, track = body.track, spot } = changes
  return { ...body, ...spot, title, visibility, track, photoIds: applyPhotoChanges(body.photoIds, changes) }
}

function foldIntoUpdate(body, changes) {
  const inverseChanges = { addedPhotoIds: changes.removedPhotoIds, removedPhotoIds: changes.addedPhotoIds }
  return {
    ...body,
    ...changes,
    baseRevision: body.baseRevision,
    baseTrackId: body.baseTrackId ?? changes.baseTrackId,
    addedPhotoIds: applyPhotoChanges(body.addedPhotoIds ?? [], changes),
    removedPhotoIds: applyPhotoChanges(body.removedPhotoIds ?? [], inverseChanges),
  }
}
