import dayjs from 'dayjs'

import { writeGpx } from '../../domain/gpx/writeGpx'
import { createLocalContext } from '../db/localApi'
import { loadTrack } from '../sessions/loadTrack'
import { createSessionError, requireSession } from '../sessions/sessionQueries'

export const GPX_MIME_TYPE = 'application/gpx+xml'

/** Writes the GPX file of one of the rider's sessions, and resolves to its URI. */
export function writeSessionGpx(sessionId) {
  return async (dispatch, getState, { services }) => {
    const context = createLocalContext({ services, dispatch, getState })
    const session = await requireSession(context, sessionId)
    if (session.pointCount === 0) throw createSessionError('gpx_no_trace', `session ${sessionId} has no points`)
    const track = await loadTrack(context, session)
    // The title stays out of the name, since it may hold characters that a file system refuses.
    const fileName = `gustline-${session.sportId}-${dayjs(session.startAt).format('YYYY-MM-DD-HHmm')}.gpx`
    return services.fileSystem.writeTemporaryFile(fileName, writeGpx(session, track))
  }
}

/** Opens the share sheet with that file. */
export function exportSessionGpx(sessionId) {
  return async (dispatch, _getState, { services }) =>
    services.shareSheet.shareFile({ uri: await dispatch(writeSessionGpx(sessionId)), mimeType: GPX_MIME_TYPE })
}
