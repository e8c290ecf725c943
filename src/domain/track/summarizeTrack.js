import { forEachIndex, runTask } from '../tasks'
import { findBestEffortsSec } from './bestEfforts'
import { computeCumulativeDistancesM } from './distance'
import { createElevationCounter } from './elevation'
import { buildPreview } from './preview'
import { computeSpeedSamples } from './speedFilter'
import { findSpeedRecords } from './speedRecords'
import { buildSpeedSeries, findWindowSpeedRange } from './speedSeries'

const sumValues = (items, getValue) => items.reduce((sum, item) => sum + getValue(item), 0)
const findMaximum = (items, getValue) => items.reduce((maximum, item) => Math.max(maximum ?? 0, getValue(item)), null)

function* computeElevationGainM(points) {
  const measureGainM = createElevationCounter()
  let gainM = 0
  yield* forEachIndex(points.length, (index) => {
    gainM += measureGainM(points[index])
  })
  return gainM
}

function* computeSpeedRecordsMs(speedSamples) {
  const records = yield* findSpeedRecords(speedSamples)
  return Object.fromEntries(Object.entries(records).map(([key, record]) => [key, record?.speedMs ?? null]))
}

/** `summarizeTrack` as a Task, for tracks that would block the UI. */
export function* buildTrackSummary({ points, segments, jumps }, sport) {
  const speedSamples = yield* computeSpeedSamples(points)
  const distancesM = yield* computeCumulativeDistancesM(points)
  const distanceM =
    (distancesM[points.length - 1] ?? 0) + sumValues(segments, (segment) => segment.manualDistanceM ?? 0)
  const movingSec = Math.round(sumValues(segments, ({ startT, endT }) => endT - startT) / 1000)
  return {
    pointCount: points.length,
    movingSec,
    distanceM,
    avgSpeedMs: movingSec > 0 ? distanceM / movingSec : 0,
    maxSpeedMs: (yield* findWindowSpeedRange(speedSamples.samples))?.maxSpeedMs ?? null,
    elevGainM: yield* computeElevationGainM(points),
    jumpCount: jumps.length,
    bestJumpHeightM: findMaximum(jumps, (jump) => jump.heightM),
    bestAirtimeSec: findMaximum(jumps, (jump) => jump.airtimeSec),
    speedRecordsMs: sport.isWindSport ? yield* computeSpeedRecordsMs(speedSamples) : null,
    bestEffortsSec: sport.family === 'foot' ? yield* findBestEffortsSec(speedSamples.samples) : null,
    preview: yield* buildPreview(points, yield* buildSpeedSeries(points.length, speedSamples)),
  }
}

/**
 * @param {import('./types').Track} track
 * @param {import('../sports').Sport} sport
 * @returns {import('./types').TrackSummary}
 */
export function summarizeTrack(track, sport) {
  return runTask(buildTrackSummary(track, sport))
}
