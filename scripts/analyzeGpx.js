// Usage: npm run -s analyze:gpx -- FILE...
// Runs the app's import and analysis on each file, and prints one JSON line for it.
import { readFileSync } from 'node:fs'

import { GpxError } from '../src/domain/gpx/GpxError'
import { readGpx } from '../src/domain/gpx/readGpx'
import { getSport } from '../src/domain/sports'
import { runTask } from '../src/domain/tasks'
import { summarizeTrack } from '../src/domain/track/summarizeTrack'

// Every file is analyzed as a wind sport, so that every line has the speed records.
const ANALYZED_SPORT = getSport('windsurf')

function analyzeBytes(bytes) {
  const { track, hasTimes, title, sportId, skippedPointCount } = runTask(readGpx(bytes))
  const { pointCount, distanceM, movingSec, maxSpeedMs, elevGainM, speedRecordsMs } = summarizeTrack(
    track,
    ANALYZED_SPORT,
  )
  return {
    status: hasTimes ? 'imported' : 'missing_times',
    startAt: hasTimes ? new Date(track.segments[0].startT).toISOString() : null,
    title,
    sportId,
    pointCount,
    skippedPointCount,
    distanceM,
    movingSec,
    maxSpeedMs,
    elevGainM,
    speedRecordsMs,
  }
}

function analyzeFile(path) {
  try {
    const bytes = readFileSync(path)
    const startMs = performance.now()
    return { ...analyzeBytes(bytes), elapsedSec: (performance.now() - startMs) / 1000 }
  } catch (error) {
    if (!(error instanceof GpxError) && !error.syscall) throw error
    return { status: 'rejected', errorCode: error.syscall ? 'gpx_unreadable' : error.code, message: error.message }
  }
}

const paths = process.argv.slice(2)
if (paths.length === 0) {
  console.error('Usage: npm run -s analyze:gpx -- FILE...')
  process.exitCode = 2
}
for (const path of paths) console.log(JSON.stringify({ file: path, ...analyzeFile(path) }))
