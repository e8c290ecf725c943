// A fix can be a few seconds ahead of the phone's clock, and a small correction drops only a few fixes.
const MAX_IGNORED_SETBACK_MS = 15_000

/**
 * The time of a ride that has reached `initialT`. It runs on when `clock` is set back, as by a network correction,
 * after which every fix would be older than the last point.
 */
export function createRideClock(clock, initialT) {
  let offsetMs = 0
  let previousT = initialT

  function now() {
    const setbackMs = previousT - (clock.now() + offsetMs)
    if (setbackMs > MAX_IGNORED_SETBACK_MS) offsetMs += setbackMs
    previousT = clock.now() + offsetMs
    return previousT
  }

  /** Returns a fix or a sensor sample that has just arrived, with its `t` in the ride's time. */
  function convertSample(sample) {
    now()
    return offsetMs === 0 ? sample : { ...sample, t: sample.t + offsetMs }
  }

  return { now, convertSample }
}
