import { v4 as generateUuid } from 'uuid'

import { findMergeRefusal, mergeTracks } from '../../domain/track/editTrack'
import { amendRejectedOperation } from './amendRejectedOperation'
import { commitChanges } from './commitChanges'
import { checkTrackId, loadTrack, requireSameTrack } from './loadTrack'
import { getNewTracks, listSessionOperations, readBaseSessions } from './operationRows'
import { limitTitle, storeTrack } from './sessionCreation'
import {
  createRideInProgressError,
  createSessionError,
  readSession,
  requireSavedSession,
  requireSession,
} from './sessionQueries'

/**
 * Queues those of `title`, `visibility`, `spotId` with `spotName`, and `photoIds` that differ from the stored session.
 * `basePhotoIds` is the list from which `photoIds` was edited, so that a photo added since then is kept.
 * A `track` or another `sportId` replaces the track, and the statistics are recomputed.
 * `baseTrackId` names the track from which `track` was made, which must still be the session's.
 */
export async function updateSession(context, { id, sportId, track, baseTrackId, ...details }) {
  const session = await requireSavedSession(context, id)
  if (track && baseTrackId) checkTrackId(session, baseTrackId)
  const options = { source: session.source, sportId: sportId ?? session.sportId }
  const replacesTrack = track || options.sportId !== session.sportId
  const description =
    replacesTrack && (await storeTrack(context, track ?? (await loadTrack(context, session)), options))

  await commitChanges(context, async () => {
    const currentSession = await (replacesTrack ? requireSameTrack(context, session) : requireSession(context, id))
    const changes = {
      ...findChangedDetails(currentSession, details),
      ...(replacesTrack && { baseTrackId: session.trackId, track: description }),
    }
    if (Object.keys(changes).length === 0) return {}
    const amendment = amendRejectedOperation(await listSessionOperations(context, [id]), changes)
    if (amendment) return amendment
    const body = { ...changes, baseRevision: currentSession.revision }
    return { addedOperation: { id: generateUuid(), kind: 'update', sessionId: id, body } }
  })
  return id
}

/** Deletes a saved session or a draft. */
export async function deleteSession(context, sessionId) {
  await commitChanges(context, async () => {
    const session = await readSession(context, sessionId)
    if (!session) return {}
    if (['recording', 'paused'].includes(session.state)) throw createRideInProgressError(session)
    // Uploading these first would publish a session that the rider has already deleted. With a queued split or
    // merge they all stay, since another session depends on them.
    const operations = await listSessionOperations(context, [sessionId])
    const removedOperations = operations.some(({ otherSessionId }) => otherSessionId) ? [] : operations
    // Without them, the server may hold any of the session's earlier tracks.
    const knownTracks = [
      session,
      ...removedOperations.flatMap(getNewTracks),
      ...(removedOperations.length > 0 ? await readBaseSessions(context, [sessionId]) : []),
    ]
    const body = {
      baseRevision: removedOperations[0]?.body.baseRevision ?? session.revision,
      knownSpans: listCoveredSpans(knownTracks.flatMap(({ segments }) => segments)),
    }
    return { removedOperations, addedOperation: { id: generateUuid(), kind: 'delete', sessionId, body } }
  })
  return sessionId
}

/** Replaces a session by the two `tracks` of `splitTrack`, and returns the ids of both halves. */
export async function splitSession(context, { id, tracks, baseTrackId }) {
  const session = await requireSavedSession(context, id)
  if (baseTrackId) checkTrackId(session, baseTrackId)
  const options = { source: session.source, sportId: session.sportId }
  const track = await storeTrack(context, tracks[0], options)
  const otherTrack = await storeTrack(context, tracks[1], options)
  const otherSessionId = generateUuid()
  await commitChanges(context, async () => {
    const body = { baseRevision: (await requireSameTrack(context, session)).revision, track, otherTrack }
    return { addedOperation: { id: generateUuid(), kind: 'split', sessionId: id, otherSessionId, body } }
  })
  return [id, otherSessionId]
}

/** Returns the id of the merged session, which is that of the earlier one. */
export async function mergeSessions(context, { id, otherId }) {
  const sessions = [await requireSavedSession(context, id), await requireSavedSession(context, otherId)]
  const [earlier, later] = sessions.sort((first, second) => Date.parse(first.startAt) - Date.parse(second.startAt))
  const refusal = findMergeRefusal(earlier, later)
  if (refusal) throw createSessionError(`merge_${refusal}`, `sessions ${id} and ${otherId} cannot be merged`)

  const mergedTrack = mergeTracks(await loadTrack(context, earlier), await loadTrack(context, later))
  const source = earlier.source === 'manual' ? later.source : earlier.source
  const track = await storeTrack(context, mergedTrack, { source, sportId: earlier.sportId })
  await commitChanges(context, async () => {
    const body = {
      baseRevision: (await requireSameTrack(context, earlier)).revision,
      otherBaseRevision: (await requireSameTrack(context, later)).revision,
      track,
    }
    return {
      addedOperation: { id: generateUuid(), kind: 'merge', sessionId: earlier.id, otherSessionId: later.id, body },
    }
  })
  return earlier.id
}

/** Returns the union of `segments` as disjoint `[startT, endT]` pairs. */
function listCoveredSpans(segments) {
  const spans = []
  for (const { startT, endT } of segments.sort((first, second) => first.startT - second.startT)) {
    const lastSpan = spans.at(-1)
    if (lastSpan && startT <= lastSpan[1]) lastSpan[1] = Math.max(lastSpan[1], endT)
    else spans.push([startT, endT])
  }
  return spans
}

function findChangedDetails(session, details) {
  const {
    title,
    visibility,
    spotId,
    spotName = null,
    basePhotoIds = session.photoIds,
    photoIds = basePhotoIds,
  } = details
  const addedPhotoIds = photoIds.filter((photoId) => !basePhotoIds.includes(photoId))
  const removedPhotoIds = basePhotoIds.filter((photoId) => !photoIds.includes(photoId))
  return {
    ...(title !== undefined && title !== session.title && { title: limitTitle(title) }),
    ...(visibility !== undefined && visibility !== session.visibility && { visibility }),
    ...(spotId !== undefined && spotId !== session.spotId && { spot: { spotId, spotName } }),
    ...(addedPhotoIds.length > 0 && { addedPhotoIds }),
    ...(removedPhotoIds.length > 0 && { removedPhotoIds }),
  }
}
