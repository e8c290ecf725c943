// A smaller change of the phone's clock cannot be distinguished from a sample's delivery delay.
const MAX_IGNORED_CHANGE_MS = 2000

/**
 * The time of a ride, in epoch milliseconds. It starts at the phone's clock plus `offsetMs`, but not before `minT`, and
 * then advances with the uptime, so that setting the phone's clock neither adds nor removes time.
 */
export function createRideClock(clock, { offsetMs, minT }) {
  const bootT = Math.max(clock.now() + offsetMs, minT) - clock.getUptimeMs()
  const now = () => Math.round(bootT + clock.getUptimeMs())

  /** Returns the ride's time minus the phone's. */
  function getOffsetMs() {
    const measuredOffsetMs = now() - clock.now()
    if (Math.abs(measuredOffsetMs - offsetMs) > MAX_IGNORED_CHANGE_MS) offsetMs = measuredOffsetMs
    return offsetMs
  }

  /**
   * Returns a function that puts the `t` of each sample of one source in the ride's time, as it arrives. After a change
   * of the phone's clock, a timestamp can still predate it, or be satellite time. So the source keeps its offset until
   * the new one puts a sample nearer to the present, and a late sample after that does not switch it back.
   */
  function createSampleConverter() {
    let sourceOffsetMs = offsetMs
    return (sample) => {
      const ageMs = now() - sample.t
      const currentOffsetMs = getOffsetMs()
      if (Math.abs(ageMs - currentOffsetMs) < Math.abs(ageMs - sourceOffsetMs)) sourceOffsetMs = currentOffsetMs
      return sourceOffsetMs === 0 ? sample : { ...sample, t: sample.t + sourceOffsetMs }
    }
  }

  return { now, getOffsetMs, createSampleConverter }
}
