export const GRAVITY_MS2 = 9.80665
const FREEFALL_LIMIT_G = 0.3
const MIN_FREEFALL_MS = 300
const MAX_FREEFALL_MS = 6000
const MIN_IMPACT_G = 2
const IMPACT_WINDOW_MS = 300
const MAX_SAMPLE_GAP_MS = 100

/** Returns the height of a ballistic flight that lasts `airtimeSec`. */
export function computeJumpHeightM(airtimeSec) {
  return (GRAVITY_MS2 * airtimeSec ** 2) / 8
}

/** Detects a freefall that ends in an impact. Durations come from timestamps, since sample rates vary by phone. */
export function createJumpDetector() {
  let previousSample = null
  let takeoffT = null
  let landingT = null

  return {
    /**
     * @param {{ t: number, magnitudeG: number }} sample
     * @returns {{ takeoffT: number, airtimeSec: number, heightM: number } | null} The jump that `sample` completes.
     */
    addSample(sample) {
      const isContinuous = previousSample !== null && sample.t - previousSample.t <= MAX_SAMPLE_GAP_MS
      const wasFalling = isContinuous && previousSample.magnitudeG < FREEFALL_LIMIT_G
      previousSample = sample

      if (!isContinuous) takeoffT = null
      if (sample.magnitudeG < FREEFALL_LIMIT_G) {
        if (isContinuous && !wasFalling) takeoffT = sample.t
        return null
      }
      if (wasFalling) landingT = sample.t
      if (takeoffT === null || sample.magnitudeG < MIN_IMPACT_G) return null

      const freefallMs = landingT - takeoffT
      const isJump =
        freefallMs >= MIN_FREEFALL_MS && freefallMs <= MAX_FREEFALL_MS && sample.t - landingT <= IMPACT_WINDOW_MS
      const airtimeSec = freefallMs / 1000
      const jump = isJump ? { takeoffT, airtimeSec, heightM: computeJumpHeightM(airtimeSec) } : null
      takeoffT = null
      return jump
    },
  }
}
