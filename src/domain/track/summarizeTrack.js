import { runTask } from '../tasks'
import { findBestEffortsSec } from './bestEfforts'
import { computeCumulativeDistancesM } from './distance'
import { createElevationCounter } from './elevation'
import { forEachPoint } from './forEachPoint'
import { buildPreview } from './preview'
import { findSpeedRecords } from './speedRecords'
import { computeSpeedSamples } from './speedSamples'
import { buildSpeedSeries, findWindowSpeedRange } from './speedSeries'

const sumValues = (items, getValue) => items.reduce((sum, item) => sum + getValue(item), 0)
const findMaximum = (items, getValue) => items.reduce((maximum, item) => Math.max(maximum ?? 0, getValue(item)), null)

function* computeElevationGainM(points) {
  const measureGainM = createElevationCounter()
  let gainM = 0
  yield* forEachPoint(points, (point) => {
    gainM += measureGainM(point)
  })
  return gainM
}

function* computeSpeedRecordsMs(speedSamples) {
  const records = yield* findSpeedRecords(speedSamples)
  return Object.fromEntries(Object.entries(records).map(([key, record]) => [key, record?.speedMs ?? null]))
}

/** `summarizeTrack` as a Task, for tracks that would block the UI. `points` is a PointList. */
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
    maxSpeedMs: (yield* findWindowSpeedRange(speedSamples))?.maxSpeedMs ?? null,
    elevGainM: yield* computeElevationGainM(points),
    jumpCount: jumps.length,
    bestJumpHeightM: findMaximum(jumps, (jump) => jump.heightM),
    bestAirtimeSec: findMaximum(jumps, (jump) => jump.airtimeSec),
    speedRecordsMs: sport.isWindSport ? yield* computeSpeedRecordsMs(speedSamples) : null,
    bestEffortsSec: sport.family === 'foot' ? yield* findBestEffortsSec(speedSamples) : null,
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
