import { api } from '../api/generated/api'
import { requestApi } from '../api/requestApi'
import { GPX_MIME_TYPE, writeSessionGpx } from '../gpx/exportSessionGpx'
import { syncNow } from '../sync/syncThunks'

const UPLOAD_TIMEOUT_MS = 120_000

/** Resolves to `{ wasSentBefore }`, and rejects with the refusal. */
export function sendSessionToService({ sessionId, provider }) {
  return async (dispatch) => {
    // The server knows a repeated send by the session's track, so it must have the current one.
    await dispatch(syncNow())
    const file = { uri: await dispatch(writeSessionGpx(sessionId)), name: 'session.gpx', type: GPX_MIME_TYPE }
    const url = `/api/linked-services/${provider}/sessions/${sessionId}`
    const { data, error } = await dispatch(
      requestApi({ url, method: 'PUT', form: { file }, timeoutMs: UPLOAD_TIMEOUT_MS }),
    )
    if (!error) return data
    dispatch(api.util.invalidateTags(['Linkedservices']))
    throw error
  }
}
