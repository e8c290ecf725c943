import { v4 as generateUuid } from 'uuid'

import { getSport } from '../../domain/sports'
import { runTaskInSlices } from '../../domain/tasks'
import { buildTrackSummary } from '../../domain/track/summarizeTrack'
import FIELD_LIMITS from '../api/generated/fieldLimits.json'
import { commitChanges } from './commitChanges'
import { describeTrack } from './describeTrack'
import { createSessionError, requireSession } from './sessionQueries'
import { buildTrackDeletion, readTrack, writeIncompleteTrack } from './trackRows'

async function describeTrackInSlices(track, options) {
  const summary = options.summary ?? (await runTaskInSlices(buildTrackSummary(track, getSport(options.sportId))))
  return describeTrack(track, { ...options, summary })
}

/** Stores the points of `track` and returns its description. They become visible with the operation that uses it. */
export async function storeTrack(context, track, { onProgress, ...options }) {
  const description = await describeTrackInSlices(track, options)
  try {
    await writeIncompleteTrack(context, description.trackId, track.points, onProgress)
  } catch (error) {
    // If this fails too, the next launch deletes the points.
    await context.database.executeBatch([buildTrackDeletion(description.trackId)]).catch(() => {})
    throw error
  }
  return description
}

/** Returns `title` within the server's limits, which a name from a file can exceed. */
export function limitTitle(title) {
  return Array.from(title.replaceAll('\0', '').trim())
    .slice(0, FIELD_LIMITS.SessionCreateRequest.title.maxLength)
    .join('')
}

/** Creates a manual or imported session and returns its id. Pass `summary` if it has been computed already. */
export async function createSession(context, { source, sportId, track, summary, onProgress, ...details }) {
  const sessionId = generateUuid()
  const description = await storeTrack(context, track, { source, sportId, summary, onProgress })
  await commitChanges(context, () => ({ addedOperation: buildCreation(sessionId, details, description) }))
  return sessionId
}

/** Saves a finished recording and returns its id. Pass `track` only if it differs from the recorded one. */
export async function saveSession(context, { id, sportId, track, ...details }) {
  const draft = await requireSession(context, id)
  const options = { source: draft.source, sportId: sportId ?? draft.sportId }
  // The recorded track keeps its id, so that the batches that were uploaded during the ride count.
  const description = track
    ? await storeTrack(context, track, options)
    : { ...(await describeTrackInSlices(await readTrack(context, draft), options)), trackId: draft.trackId }
  await commitChanges(context, async () => {
    const { state, pointCount } = await requireSession(context, id)
    if (state === 'saved') return {}
    if (state !== 'finished' || pointCount !== draft.pointCount) {
      throw createSessionError('ride_in_progress', `session ${id} is ${state} or has gained points during the save`)
    }
    return { addedOperation: buildCreation(id, { ...draft, ...details }, description) }
  })
  return id
}

export function buildCreation(sessionId, details, track) {
  const { title = '', visibility, timeZone, spotId = null, spotName = null, photoIds = [] } = details
  const body = { title: limitTitle(title), visibility, timeZone, spotId, spotName, photoIds, track }
  return { id: generateUuid(), kind: 'create', sessionId, body }
}
