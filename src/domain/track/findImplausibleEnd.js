import { runTask } from '../tasks'
import { computeSpeedSamples } from './speedFilter'

const MIN_IMPLAUSIBLE_MS = 60_000
// A drive includes traffic lights and parking, so slower stretches up to this long do not end it.
const MAX_INTERRUPTION_MS = 300_000

/** Returns the time at which `track` starts to end at a speed implausible for `sport` (the drive home), or null. */
export function findImplausibleEnd(track, sport) {
  const { samples } = runTask(computeSpeedSamples(track.points))
  let firstIndex = samples.length - 1
  let implausibleMs = 0
  for (let index = firstIndex; index > 0; index -= 1) {
    const { point, windowSpeedMs } = samples[index]
    if (samples[firstIndex].point.t - point.t > MAX_INTERRUPTION_MS) break
    if (windowSpeedMs > sport.maxPlausibleSpeedMs) {
      implausibleMs += point.t - samples[index - 1].point.t
      firstIndex = index
    }
  }
  if (implausibleMs < MIN_IMPLAUSIBLE_MS) return null

  // The acceleration up to the implausible speed belongs to the drive too.
  const isAccelerating = (index) => (samples[index - 1].windowSpeedMs ?? 0) < (samples[index].windowSpeedMs ?? 0) - 0.01
  while (firstIndex > 0 && isAccelerating(firstIndex)) firstIndex -= 1
  const hasRideBefore = samples.slice(0, firstIndex).some(({ windowSpeedMs }) => windowSpeedMs !== null)
  return hasRideBefore ? samples[firstIndex].point.t : null
}
