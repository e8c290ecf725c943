const VISIBILITIES_FROM_STRICTEST = ['private', 'followers', 'public']

export function getStricterVisibility(...visibilities) {
  return VISIBILITIES_FROM_STRICTEST.find((visibility) => visibilities.includes(visibility))
}

export function applyPhotoChanges(photoIds, { addedPhotoIds = [], removedPhotoIds = [] }) {
  return [...new Set([...photoIds, ...addedPhotoIds])].filter((photoId) => !removedPhotoIds.includes(photoId))
}

/**
 * Predicts what the server will make of `operation`, by changing the Map `sessionsById`. The server's answer replaces
 * the prediction.
 *
 * @param {import('./operationRows').Operation} operation
 */
export function applyOperation(sessionsById, operation) {
  APPLY_BY_KIND[operation.kind](sessionsById, operation)
}

const APPLY_BY_KIND = {
  create(sessionsById, { id, sessionId, body: { track, ...details } }) {
    if (!sessionsById.has(sessionId)) sessionsById.set(sessionId, { ...details, ...track, id: sessionId, revision: id })
  },

  update(sessionsById, { id, sessionId, body }) {
    const session = sessionsById.get(sessionId)
    if (!session) return
    const isCurrent = session.revision === body.baseRevision
    const visibility = body.visibility ?? session.visibility
    sessionsById.set(sessionId, {
      ...session,
      ...body.spot,
      ...(session.trackId === body.baseTrackId && body.track),
      title: body.title ?? session.title,
      visibility: isCurrent ? visibility : getStricterVisibility(visibility, session.visibility),
      photoIds: applyPhotoChanges(session.photoIds, body),
      revision: isCurrent ? id : session.revision,
    })
  },

  delete(sessionsById, { sessionId }) {
    sessionsById.delete(sessionId)
  },

  split(sessionsById, { id, sessionId, otherSessionId, body }) {
    const session = sessionsById.get(sessionId)
    if (session?.revision !== body.baseRevision) return
    sessionsById.set(sessionId, { ...session, ...body.track, revision: id })
    sessionsById.set(otherSessionId, { ...session, ...body.otherTrack, id: otherSessionId, photoIds: [], revision: id })
  },

  merge(sessionsById, { id, sessionId, otherSessionId, body }) {
    const session = sessionsById.get(sessionId)
    const otherSession = sessionsById.get(otherSessionId)
    if (session?.revision !== body.baseRevision || otherSession?.revision !== body.otherBaseRevision) return
    sessionsById.delete(otherSessionId)
    sessionsById.set(sessionId, {
      ...session,
      ...body.track,
      ...(session.spotId === null && { spotId: otherSession.spotId, spotName: otherSession.spotName }),
      title: session.title || otherSession.title,
      visibility: getStricterVisibility(session.visibility, otherSession.visibility),
      photoIds: applyPhotoChanges(session.photoIds, { addedPhotoIds: otherSession.photoIds }),
      revision: id,
    })
  },
}
