const MIN_IMPLAUSIBLE_MS = 60_000
// A drive includes traffic lights and parking, so slower stretches up to this long do not end it.
const MAX_INTERRUPTION_MS = 300_000

/** Returns the time from which SpeedSamples end at a speed implausible for `sport` (the drive home), or null. */
export function findImplausibleEnd({ count, times, getWindowSpeedMs }, sport) {
  let firstIndex = count - 1
  let implausibleMs = 0
  for (let index = firstIndex; index > 0; index -= 1) {
    if (times[firstIndex] - times[index] > MAX_INTERRUPTION_MS) break
    if (getWindowSpeedMs(index) > sport.maxPlausibleSpeedMs) {
      implausibleMs += times[index] - times[index - 1]
      firstIndex = index
    }
  }
  if (implausibleMs < MIN_IMPLAUSIBLE_MS) return null

  // The acceleration up to the implausible speed belongs to the drive too.
  const isAccelerating = (index) => (getWindowSpeedMs(index - 1) ?? 0) < (getWindowSpeedMs(index) ?? 0) - 0.01
  while (firstIndex > 0 && isAccelerating(firstIndex)) firstIndex -= 1
  const hasRideBefore = times.subarray(0, firstIndex).some((_, index) => getWindowSpeedMs(index) !== null)
  return hasRideBefore ? times[firstIndex] : null
}
