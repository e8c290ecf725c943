import { requestApi } from '../api/requestApi'
import { selectUser } from '../auth/authSlice'
import { liveSharingActions, selectIsShownInFeed } from './liveSharingSlice'

const REPORT_TIMEOUT_MS = 15_000
// The reported fix joins the trace itself, so a backlog point this close to it is not worth a request.
const MIN_POINT_INTERVAL_MS = 5000
// A smaller difference from the server's clock may be the response's transit time.
const MAX_IGNORED_OFFSET_MS = 2 * REPORT_TIMEOUT_MS

/** Returns `sendReport(userId, ride, progress)`, which rejects with an ApiError. `progress` may be undefined. */
export function createReportSender({ dispatch, getState, clock }) {
  // Derived from the time, so that it keeps rising across restarts without being stored.
  let sequence = 0
  let clockOffsetMs = 0

  async function sendRequest(request) {
    const { data, error } = await dispatch(requestApi({ ...request, timeoutMs: REPORT_TIMEOUT_MS }))
    if (error) throw error
    return data
  }

  function buildReport(ride, { fix, ...progress } = {}) {
    sequence = Math.max(sequence + 1, Math.round(clock.now()))
    const report = { sequence, token: null, sportId: ride.sportId, endT: ride.endT, clockOffsetMs }
    if (!ride.isLinkOn) return report
    const visibility = selectIsShownInFeed(getState()) ? selectUser(getState()).defaultVisibility : 'private'
    const ageSec = fix && Math.max(0, clock.now() - fix.receivedT) / 1000
    return { ...report, ...progress, token: ride.token, visibility, fix: fix && { ...fix, ageSec } }
  }

  return async function sendReport(userId, ride, progress) {
    const { sessionId, revision, deliveredRevision } = ride
    const url = `/api/live/rides/${sessionId}`
    const body = buildReport(ride, ride.endT === null ? progress?.getProgress() : ride.finalProgress)
    const response = await sendRequest({ url, method: 'PUT', body, userId })
    const measuredOffsetMs = response.receivedT - clock.now()
    clockOffsetMs = Math.abs(measuredOffsetMs) > MAX_IGNORED_OFFSET_MS ? measuredOffsetMs : 0
    if (response.sequence > body.sequence) {
      // The clock was set back since an earlier launch, and the server has ignored the report.
      sequence = response.sequence
      throw { status: 409, code: 'conflict', fields: {} }
    }
    if (revision !== deliveredRevision) dispatch(liveSharingActions.revisionDelivered({ userId, sessionId, revision }))

    if (!progress || !body.fix) return
    const points = progress.listBacklogBefore(body.fix.t - MIN_POINT_INTERVAL_MS)
    if (points.length > 0) await sendRequest({ url: `${url}/points`, method: 'POST', body: { points }, userId })
    progress.removeBacklogUntil(body.fix.t)
  }
}
