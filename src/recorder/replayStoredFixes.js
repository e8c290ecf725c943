import { MINUTE_MS } from '../domain/durations'

const MAX_BRIDGED_GAP_MS = 5000
// After a longer outage the ride is probably over, so recording waits for movement or for the rider.
const MAX_UNPAUSED_OUTAGE_MS = 30 * MINUTE_MS
// A fix can be a few seconds ahead of the phone's clock.
const MAX_IGNORED_SETBACK_MS = 15_000

/**
 * Brings a `ride` that was loaded after a crash up to the present, with the fixes that the location library kept meanwhile.
 * Their timestamps are `clockOffsetMs` behind the ride's time. Time without fixes is not moving time: it falls between
 * two segments.
 */
export async function replayStoredFixes({ ride, services: { clock, location }, clockOffsetMs }) {
  function skipOutageUntil(t) {
    const outageMs = t - ride.getEndT()
    if (ride.isPaused() || outageMs <= MAX_BRIDGED_GAP_MS) return
    ride.pause(ride.getEndT())
    if (outageMs <= MAX_UNPAUSED_OUTAGE_MS) ride.resume(t)
  }

  const lastStoredT = ride.track.points.at(-1)?.t ?? ride.track.segments[0].startT
  const fixes = await location.readStoredFixes(lastStoredT - clockOffsetMs).catch((error) => {
    console.warn('location.readStoredFixes failed; recovering the committed points only', error)
    return []
  })
  for (const fix of fixes) {
    const t = fix.t + clockOffsetMs
    skipOutageUntil(t)
    ride.addFix({ ...fix, t })
    ride.extendSegment(t)
  }
  const nowT = clock.now() + clockOffsetMs
  // A reboot can reset the clock, after which the outage may have had any length.
  if (nowT < ride.getEndT() - MAX_IGNORED_SETBACK_MS) ride.pause(ride.getEndT())
  else skipOutageUntil(nowT)
}
