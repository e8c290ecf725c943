// A smaller change of the phone's clock cannot be told from a sample's delivery delay.
const MAX_IGNORED_CHANGE_MS = 2000

/**
 * The time of a ride, in epoch milliseconds. It starts at the phone's clock plus `offsetMs`, but not before `minT`, and
 * then advances with the uptime, so that setting the phone's clock neither adds nor removes time.
 */
export function createRideClock(clock, { offsetMs, minT }) {
  const bootT = Math.max(clock.now() + offsetMs, minT) - clock.getUptimeMs()
  const offsetsMs = [offsetMs]
  const now = () => Math.round(bootT + clock.getUptimeMs())

  /** Returns the ride's time minus the phone's. */
  function getOffsetMs() {
    const currentOffsetMs = now() - clock.now()
    if (Math.abs(currentOffsetMs - offsetsMs.at(-1)) > MAX_IGNORED_CHANGE_MS) offsetsMs.push(currentOffsetMs)
    return offsetsMs.at(-1)
  }

  /**
   * Returns a fix or a sensor sample that has just arrived, with its `t` in the ride's time. Its timestamp can predate
   * a change of the phone's clock, or be satellite time, so it takes the offset that puts it nearest to the present.
   */
  function convertSample(sample) {
    const ageMs = now() - sample.t
    const nearestOffsetMs = offsetsMs.reduce(
      (nearestMs, candidateMs) =>
        Math.abs(ageMs - candidateMs) < Math.abs(ageMs - nearestMs) ? candidateMs : nearestMs,
      getOffsetMs(),
    )
    return nearestOffsetMs === 0 ? sample : { ...sample, t: sample.t + nearestOffsetMs }
  }

  return { now, getOffsetMs, convertSample }
}
