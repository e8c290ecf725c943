import { v4 as generateUuid } from 'uuid'

import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from '../../src/domain/geo'
import { computeJumpHeightM } from '../../src/domain/jumps/createJumpDetector'
import { getSport } from '../../src/domain/sports'
import { RIDE_LOCATIONS } from './rideLocations'
import { simulateLoop, simulateReaches } from './rideMotion'

// A typical cruising speed, as a share of the sport's highest plausible speed.
const CRUISE_SHARE = { water: 0.35, foot: 0.36, land: 0.27 }
const MEAN_JUMP_INTERVAL_SEC = 150
const MIN_JUMP_INTERVAL_SEC = 20
const MAX_AIRTIME_SEC = { kitesurf: 2.5, snowkite: 2, kitefoil: 1.8, windsurf: 1.6, wingfoil: 1.4, snowboard: 1.2 }
const MIN_AIRTIME_SEC = 0.6

/**
 * Returns a realistic track at 1 Hz: reaches off the beach for a water sport, and a hilly loop inland for the others.
 * Equal arguments give an equal track. `effort` scales speeds and air times, from about 0.7 to 1.15.
 *
 * @param {{ sportId: string, startT: number, spotSlug?: string, durationSec?: number, seed?: number, effort?: number }} options
 *   `spotSlug` is a key of RIDE_LOCATIONS.
 * @returns {import('../../src/domain/track/types').Track}
 */
export function simulateRide({
  sportId,
  startT,
  spotSlug = 'valdevaqueros',
  durationSec = 3600,
  seed = 1,
  effort = 1,
}) {
  const sport = getSport(sportId)
  const location = RIDE_LOCATIONS[spotSlug]
  if (!location) throw new Error(`spotSlug "${spotSlug}" is not a key of RIDE_LOCATIONS`)
  const random = createRandom(seed)
  const isOnWater = sport.surface === 'water'
  const cruiseShare = CRUISE_SHARE[isOnWater ? 'water' : sport.family] ?? CRUISE_SHARE.land
  const cruiseSpeedMs = sport.maxPlausibleSpeedMs * cruiseShare * effort
  const samples = (isOnWater ? simulateReaches : simulateLoop)({ durationSec, cruiseSpeedMs, random })
  const points = samples.map((sample, second) => ({
    segmentIndex: 0,
    t: startT + second * 1000,
    ...convertToPosition(location, sample),
    altM: roundTo(sample.altM + random() - 0.5, 1),
    baroHpa: null,
    speedMs: roundTo(sample.speedMs, 2),
    accuracyM: roundTo(3.6 + random() * 0.8, 1),
    isLowQuality: false,
  }))
  const maxAirtimeSec = (MAX_AIRTIME_SEC[sportId] ?? 0) * effort
  return {
    points,
    segments: [{ startT, endT: points.at(-1).t, manualDistanceM: null }],
    jumps: maxAirtimeSec > 0 ? simulateJumps({ points, cruiseSpeedMs, maxAirtimeSec, random }) : [],
  }
}

function simulateJumps({ points, cruiseSpeedMs, maxAirtimeSec, random }) {
  const jumps = []
  for (const { t, lat, lon, speedMs } of points.slice(0, -MIN_JUMP_INTERVAL_SEC)) {
    const hasRecovered = t - (jumps.at(-1)?.takeoffT ?? -Infinity) > MIN_JUMP_INTERVAL_SEC * 1000
    if (speedMs < cruiseSpeedMs * 0.85 || !hasRecovered || random() > 1 / MEAN_JUMP_INTERVAL_SEC) continue
    const airtimeSec = roundTo(MIN_AIRTIME_SEC + (maxAirtimeSec - MIN_AIRTIME_SEC) * random(), 1)
    const heightM = roundTo(computeJumpHeightM(airtimeSec), 2)
    const distanceM = roundTo(speedMs * airtimeSec, 1)
    jumps.push({ id: createJumpId(t, random), takeoffT: t, airtimeSec, heightM, distanceM, lat, lon })
  }
  return jumps
}

/** Depends on `takeoffT` too, so that rides with one seed on different days share no id. */
function createJumpId(takeoffT, random) {
  const randomForId = createRandom(takeoffT / 1000 + random() * 2 ** 31)
  return generateUuid({ random: Uint8Array.from({ length: 16 }, () => randomForId() * 256) })
}

function convertToPosition({ lat, lon, seawardDeg }, { alongshoreM, seawardM }) {
  const bearingRad = seawardDeg * RADIANS_PER_DEGREE
  const northM = seawardM * Math.cos(bearingRad) - alongshoreM * Math.sin(bearingRad)
  const eastM = seawardM * Math.sin(bearingRad) + alongshoreM * Math.cos(bearingRad)
  return {
    lat: roundTo(lat + northM / METERS_PER_DEGREE, 7),
    lon: roundTo(lon + eastM / (METERS_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE)), 7),
  }
}

/** Returns a function like `Math.random`: a linear congruential generator that starts from `seed`. */
export function createRandom(seed) {
  let state = Math.imul(seed >>> 0, 2654435761)
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0
    return state / 2 ** 32
  }
}

function roundTo(value, decimalCount) {
  return Math.round(value * 10 ** decimalCount) / 10 ** decimalCount
}
