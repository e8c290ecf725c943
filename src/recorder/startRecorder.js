import { getSport } from '../domain/sports'
import { GPS_LOST_AFTER_MS } from './createRide'
import { createRideClock } from './createRideClock'
import { createTrackWriter } from './createTrackWriter'

/**
 * Feeds `ride` from the location service, the sensors and the ticker until `stop`, and keeps it on disk.
 * It uses no JS timer, so it runs with the screen locked. The caller starts and stops location tracking.
 *
 * @param {object} options
 * @param {import('./types').RecordingSession} options.session
 * @param {ReturnType<typeof import('./createRide').createRide>} options.ride
 * @param {number} options.storedPointCount How many of the ride's points are already on disk.
 * @param {number} options.clockOffsetMs The ride's time minus the phone's clock, as of the last write.
 * @param {(changes: import('./types').TrackChanges) => Promise<void>} options.writeChanges
 * @param {(snapshot: import('./types').RecorderSnapshot) => void} options.onChange
 * @param {() => void} options.onAutoResume
 */
export function startRecorder(options) {
  const { session, ride, storedPointCount, services, writeChanges, onChange, onAutoResume } = options
  const { clock, location, sensors } = services
  const rideClock = createRideClock(clock, { offsetMs: options.clockOffsetMs, minT: ride.getEndT() })
  const convertFix = rideClock.createSampleConverter()
  const convertPressure = rideClock.createSampleConverter()
  const convertAcceleration = rideClock.createSampleConverter()
  const writer = createTrackWriter({
    ride,
    storedPointCount,
    clock: rideClock,
    writeChanges: writeWithClockOffset,
    onResult: handleWriteResult,
  })
  let storedOffsetMs = options.clockOffsetMs
  let lastFix = null
  let lastAcceptedT = rideClock.now()
  let hasStorageError = false
  let isStopped = false
  let isFinishing = false

  function publishSnapshot() {
    if (isStopped) return
    const isGpsLost = rideClock.now() - lastAcceptedT >= GPS_LOST_AFTER_MS
    onChange({
      session,
      isPaused: ride.isPaused(),
      isGpsLost,
      hasStorageError,
      lastFix,
      speedMs: isGpsLost ? null : ride.getSpeedMs(),
      totals: ride.getTotals(),
      jumps: ride.track.jumps,
    })
  }

  function commitAndPublish() {
    if (!isFinishing) writer.commit(ride.isPaused() ? 'paused' : 'recording')
    publishSnapshot()
  }

  async function writeWithClockOffset(changes) {
    const clockOffsetMs = rideClock.getOffsetMs()
    await writeChanges({ ...changes, clockOffsetMs })
    if (isStopped || clockOffsetMs === storedOffsetMs) return
    storedOffsetMs = clockOffsetMs
    // These fixes are committed, and a recovery would replay them with an offset that is not theirs.
    location.clearStoredFixes().catch((error) => console.warn('location.clearStoredFixes failed', error))
  }

  function handleWriteResult(hasFailed) {
    if (hasFailed === hasStorageError) return
    hasStorageError = hasFailed
    publishSnapshot()
  }

  function handleFix(fix) {
    if (isFinishing) return
    const wasPaused = ride.isPaused()
    lastFix = fix
    if (ride.addFix(convertFix(fix))) lastAcceptedT = rideClock.now()
    const hasResumed = wasPaused && !ride.isPaused()
    if (hasResumed) onAutoResume()
    if (hasResumed || isCommitDue()) commitAndPublish()
    else publishSnapshot()
  }

  function handleTick() {
    ride.extendSegment(rideClock.now())
    if (isCommitDue()) commitAndPublish()
    else publishSnapshot()
  }

  function isCommitDue() {
    const hasChanges = !ride.isPaused() || hasStorageError || rideClock.getOffsetMs() !== storedOffsetMs
    return hasChanges && writer.hasIntervalElapsed()
  }

  function handleAcceleration(sample) {
    if (ride.addAcceleration(convertAcceleration(sample))) commitAndPublish()
  }

  function stop() {
    if (isStopped) return
    isStopped = true
    subscriptions.forEach((unsubscribe) => unsubscribe())
  }

  const subscriptions = [
    clock.keepTicking(),
    clock.onTick(handleTick),
    location.onFix(handleFix),
    sensors.onPressure((sample) => ride.addPressure(convertPressure(sample))),
  ]
  if (getSport(session.sportId).detectsJumps) subscriptions.push(sensors.onAcceleration(handleAcceleration))
  commitAndPublish()

  return {
    session,
    track: ride.track,
    stop,
    pause() {
      ride.pause(rideClock.now())
      commitAndPublish()
    },
    resume() {
      ride.resume(rideClock.now())
      commitAndPublish()
    },
    /** Resolves with whether the whole ride is on disk. If it is not, the recorder stays paused and keeps retrying. */
    async finish() {
      ride.pause(rideClock.now())
      isFinishing = true
      const isStored = await writer.commit('finished')
      isFinishing = false
      if (isStored) stop()
      else publishSnapshot()
      return isStored
    },
  }
}
