import { clamp } from '../../src/domain/clamp'

/**
 * Both simulations return one sample a second, in metres from the launch.
 *
 * @typedef {{ alongshoreM: number, seawardM: number, altM: number, speedMs: number }} MotionSample
 */

const FULL_TURN_RAD = 2 * Math.PI
const MAX_TURN_RATE_RAD = 0.38
const MAX_DRIFT_M = 330
const LAUNCH_DISTANCE_M = 60
const INLAND_MARGIN_M = 450

/** Reaches out and back, which drift along the shore, with a slow turn at each end. */
export function simulateReaches({ durationSec, cruiseSpeedMs, random }) {
  const getGust = createWave(random, [17, 43, 131, 610])
  const getWander = createWave(random, [41, 97])
  const samples = []
  const rider = { alongshoreM: 0, seawardM: LAUNCH_DISTANCE_M, altM: 1, speedMs: 0 }
  let driftDirection = random() < 0.5 ? -1 : 1
  let headingRad = 0
  let reach = { isOutward: false, alongshoreM: 0, seawardM: Infinity }

  function planNextReach() {
    if (Math.abs(reach.alongshoreM) > MAX_DRIFT_M) driftDirection = -Math.sign(reach.alongshoreM)
    const isOutward = !reach.isOutward
    return {
      isOutward,
      alongshoreM: reach.alongshoreM + driftDirection * (random() * 130 - 25),
      seawardM: isOutward ? 720 + random() * 330 : 190 + random() * 170,
      power: 0.85 + random() * 0.27,
    }
  }

  for (let second = 0; second <= durationSec; second += 1) {
    samples.push({ ...rider })
    if (rider.seawardM > reach.seawardM === reach.isOutward) reach = planNextReach()
    const remainingM = Math.abs(reach.seawardM - rider.seawardM)
    const aheadM = (remainingM + 150) * (reach.isOutward ? 1 : -1)
    const courseRad = Math.atan2(reach.alongshoreM - rider.alongshoreM, aheadM) + getWander(second) * 0.2
    const errorRad = Math.atan2(Math.sin(courseRad - headingRad), Math.cos(courseRad - headingRad))
    headingRad += clamp(errorRad * 0.6, -MAX_TURN_RATE_RAD, MAX_TURN_RATE_RAD)

    const throttle = Math.abs(errorRad) > 0.5 ? 0.25 : clamp(remainingM / (cruiseSpeedMs * 9), 0.3, 1)
    const targetSpeedMs = cruiseSpeedMs * reach.power * throttle * (1 + getGust(second) * 0.22)
    rider.speedMs += (targetSpeedMs - rider.speedMs) * (targetSpeedMs < rider.speedMs ? 0.35 : 0.14)
    rider.alongshoreM += Math.sin(headingRad) * rider.speedMs
    rider.seawardM += Math.cos(headingRad) * rider.speedMs
  }
  return samples
}

/** Laps of an irregular loop behind the beach, slower uphill. */
export function simulateLoop({ durationSec, cruiseSpeedMs, random }) {
  const radiusM = clamp((cruiseSpeedMs * durationSec) / FULL_TURN_RAD / 1.5, 200, 1400)
  const getOutline = createWave(
    random,
    [2, 2, 3, 3, 4, 5, 11].map((lobeCount) => FULL_TURN_RAD / lobeCount),
  )
  const getRelief = createWave(random, [FULL_TURN_RAD / 2, FULL_TURN_RAD / 5])
  const getEffort = createWave(random, [29, 113, 420])
  const computePosition = (angleRad) => {
    const distanceM = radiusM * (1 + getOutline(angleRad) * 0.45)
    return {
      alongshoreM: distanceM * Math.sin(angleRad),
      seawardM: distanceM * Math.cos(angleRad) - radiusM * 1.3 - INLAND_MARGIN_M,
      altM: 20 + radiusM * 0.045 * (1.3 - Math.cos(angleRad) + getRelief(angleRad) * 0.3),
    }
  }

  const angleStepRad = 0.001
  const samples = []
  let angleRad = 0
  let speedMs = 0
  for (let second = 0; second <= durationSec; second += 1) {
    const [here, ahead] = [computePosition(angleRad), computePosition(angleRad + angleStepRad)]
    samples.push({ ...here, speedMs })
    const stepM = Math.hypot(ahead.alongshoreM - here.alongshoreM, ahead.seawardM - here.seawardM)
    const slope = (ahead.altM - here.altM) / stepM
    speedMs += (cruiseSpeedMs * (1 - slope * 3.5 + getEffort(second) * 0.08) - speedMs) * 0.2
    angleRad += (speedMs / stepM) * angleStepRad
  }
  return samples
}

/** Returns a smooth function with values from -1 to 1: the mean of sines with these `periods` and random phases. */
function createWave(random, periods) {
  const phases = periods.map(() => random() * FULL_TURN_RAD)
  return (x) =>
    periods.reduce((sum, period, index) => sum + Math.sin((x / period) * FULL_TURN_RAD + phases[index]), 0) /
    periods.length
}
