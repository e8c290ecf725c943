import { isRetryableError } from '../api/sendApiRequest'
import { getStricterVisibility } from '../sessions/applyOperation'
import { commitChanges } from '../sessions/commitChanges'
import { getNewTracks, getSessionIds, listOperationHeaders, queryOperations } from '../sessions/operationRows'
import { readSession } from '../sessions/sessionQueries'
import { sendSyncRequest } from './sendSyncRequest'
import { setUploadedBatchCount, uploadPoints } from './uploadPoints'

/**
 * Uploads the queue in order. An operation that fails blocks only the later operations on its own sessions.
 * Returns false if one should be retried, and rejects if the server cannot be reached.
 */
export async function uploadOperations(context, { retriesRejected }) {
  const heldSessionIds = new Set()
  let isComplete = true
  for (const header of await listOperationHeaders(context)) {
    const sessionIds = getSessionIds(header)
    const isHeld = sessionIds.some((id) => heldSessionIds.has(id)) || (header.isRejected && !retriesRejected)
    const outcome = isHeld ? 'held' : await uploadOperation(context, header.id)
    if (outcome !== 'confirmed') sessionIds.forEach((id) => heldSessionIds.add(id))
    if (outcome === 'failed') isComplete = false
  }
  return isComplete
}

/** @returns {Promise<'confirmed' | 'rejected' | 'failed' | 'removed'>} */
async function uploadOperation(context, operationId) {
  const operation = await takeOperation(context, operationId)
  if (!operation) return 'removed'

  let result
  try {
    result = await sendOperation(context, operation)
  } catch (error) {
    return handleFailure(context, operation, error)
  }
  const changes = { removedOperations: [operation], serverSessions: result.sessions, deletedIds: result.deletedIds }
  context.onChange(await commitChanges(context, () => changes))
  context.onUpload()
  if (result.isUndone) context.onUndo(operation)
  return 'confirmed'
}

/** Reads an operation and clears its error: an edit may amend only an operation that the server cannot have applied. */
async function takeOperation(context, operationId) {
  const readOperation = async () => (await queryOperations(context, 'id = ?', [operationId]))[0]
  let operation = await readOperation()
  if (!operation?.error) return operation
  await commitChanges(context, async () => {
    operation = await readOperation()
    return { rejectedOperation: operation && { ...operation, error: null } }
  })
  context.onChange([])
  return operation
}

async function sendOperation(context, operation) {
  const { id, kind, sessionId, otherSessionId, body } = operation
  for (const track of getNewTracks(operation)) await uploadPoints(context, track)
  // A later edit may have restricted the session, and the connection can drop before that edit is sent.
  const session = body.visibility && (await readSession(context, sessionId))
  const visibility = session ? getStricterVisibility(body.visibility, session.visibility) : body.visibility
  return sendSyncRequest(context, {
    url: `/api/sessions/${sessionId}/${kind}`,
    method: 'POST',
    body: { ...body, visibility, operationId: id, otherSessionId },
  })
}

async function handleFailure(context, operation, error) {
  if (error.code === 'track_incomplete') {
    for (const { trackId } of getNewTracks(operation)) await setUploadedBatchCount(context, trackId, 0)
    return 'failed'
  }
  // A server error can be specific to this operation, so the others are still tried.
  if (error.status === 500) return 'failed'
  if (error.status === undefined || isRetryableError(error)) throw error
  context.onChange(await commitChanges(context, () => ({ rejectedOperation: { ...operation, error } })))
  return 'rejected'
}
