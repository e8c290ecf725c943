import { buildTrace } from '../../domain/map/trace'
import { trimTrack } from '../../domain/track/editTrack'
import { findImplausibleEnd } from '../../domain/track/findImplausibleEnd'
import { computePointTimes } from '../../domain/track/pointTimes'
import { buildTrackSummary } from '../../domain/track/summarizeTrack'
import { useTaskResult } from '../../ui/useTaskResult'

function* prepareRide(track, sport) {
  const trace = yield* buildTrace(track.points)
  const endT = findImplausibleEnd(trace.speedSamples, sport)
  const range = { startT: track.segments[0].startT, endT }
  const trimmedTrack = endT === null ? null : trimTrack(track, range, yield* computePointTimes(track))
  const trimmedRide = trimmedTrack && {
    track: trimmedTrack,
    trace: yield* buildTrace(trimmedTrack.points),
    summary: yield* buildTrackSummary(trimmedTrack, sport),
  }
  return { trace, trimmedRide }
}

/**
 * Returns the `trace` of `track`, and `trimmedRide`, the `{ track, trace, summary }` without an implausible end if it
 * has one. Both are null while they are being computed.
 */
export function usePreparedRide(track, sport) {
  return useTaskResult(prepareRide, track, sport).result ?? { trace: null, trimmedRide: null }
}
