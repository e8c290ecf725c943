import { convertPointsToColumns, POINTS_PER_BATCH } from '../sessions/pointColumns'
import { listUnsavedSessions } from '../sessions/sessionQueries'
import { readPoints } from '../sessions/trackRows'
import { sendSyncRequest } from './sendSyncRequest'

/** Uploads the batches of the first `pointCount` points that the server has not acknowledged. */
export async function uploadPoints(context, { sessionId, trackId, pointCount }) {
  const { database } = context
  const [track] = await database.query('SELECT uploaded_batch_count AS batchCount FROM tracks WHERE id = ?', [trackId])
  for (let batchIndex = track?.batchCount ?? 0; batchIndex * POINTS_PER_BATCH < pointCount; batchIndex++) {
    const startIndex = batchIndex * POINTS_PER_BATCH
    const endIndex = Math.min(startIndex + POINTS_PER_BATCH, pointCount)
    const points = await readPoints(database, trackId, startIndex, endIndex)
    // The rider has deleted the session meanwhile.
    if (points.length === 0) return
    const url = `/api/sessions/${sessionId}/tracks/${trackId}/batches/${batchIndex}`
    await sendSyncRequest(context, { url, method: 'PUT', body: convertPointsToColumns(points) })
    await setUploadedBatchCount(context, trackId, batchIndex + 1)
  }
}

export function setUploadedBatchCount({ database }, trackId, batchCount) {
  return database.executeBatch([['UPDATE tracks SET uploaded_batch_count = ? WHERE id = ?', [batchCount, trackId]]])
}

/** Uploads the full batches of rides in progress. A batch is immutable, so the last one waits until the save. */
export async function uploadUnsavedPoints(context) {
  for (const { id, trackId, pointCount } of await listUnsavedSessions(context)) {
    await uploadPoints(context, { sessionId: id, trackId, pointCount: pointCount - (pointCount % POINTS_PER_BATCH) })
  }
}
