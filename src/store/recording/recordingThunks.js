// The thunks' third argument holds the `recorder` and `rideNotifier` of the ride in progress, the `detachedRecorder` of
// a previous account's ride until that is on disk, and the promises `lastRideTransition` and `trackingStop`.
import { addListener } from '@reduxjs/toolkit'

import { getSport } from '../../domain/sports'
import { getUnits } from '../../domain/units/units'
import { createRide } from '../../recorder/createRide'
import { replayStoredFixes } from '../../recorder/replayStoredFixes'
import { startRecorder } from '../../recorder/startRecorder'
import { selectUser, selectUserId } from '../auth/authSlice'
import { appendToSession, openSession, reopenSession } from '../sessions/draftSessions'
import { listUnsavedSessions } from '../sessions/sessionQueries'
import { sessionsApi } from '../sessions/sessionsApi'
import { readTrack } from '../sessions/trackRows'
import { showStorageError } from '../toast/showStorageError'
import { createRideNotifier } from './createRideNotifier'
import { sportRecorded } from './recentSportsSlice'
import { recordingEnded, recordingRecovered, recordingUpdated, recoveryAcknowledged } from './recordingSlice'

const AUTO_RESUME_VIBRATION_MS = 300

/** Needs the location permission. Rejects with an error whose `code` is `tracking_failed` or `storage`. */
export function startRecording(sportId) {
  return beginRide(async (dispatch, getState, { services }) => {
    const { id: userId, defaultVisibility: visibility } = selectUser(getState())
    const { database, locale, clock } = services
    const fields = { sportId, visibility, timeZone: locale.getTimeZone(), startT: clock.now() }
    const session = await openSession({ database, userId }, fields)
    dispatch(sportRecorded(sportId))
    return { session, ride: await dispatch(loadRide(session)) }
  })
}

/** Records a new segment of a finished session that is not saved yet. Rejects like `startRecording`. */
export function continueRecording(sessionId) {
  return beginRide(async (dispatch, getState, { services: { database, clock } }) => {
    const session = await reopenSession({ database, userId: selectUserId(getState()) }, sessionId)
    const ride = await dispatch(loadRide(session))
    ride.resume(clock.now() + session.clockOffsetMs)
    return { session, ride }
  })
}

export function pauseRecording() {
  return (_dispatch, _getState, { recorder }) => recorder?.pause()
}

export function resumeRecording() {
  return (dispatch, _getState, { recorder }) => {
    dispatch(recoveryAcknowledged())
    recorder?.resume()
  }
}

/** Resolves with the id of the draft, or with null if it could not be written; the ride then stays paused. */
export function finishRecording() {
  return queueTransition(async (dispatch, _getState, { recorder }) => {
    if (!(await recorder?.finish())) return null
    dispatch(endRide())
    return recorder.session.id
  })
}

/** Returns the track of the ride in progress. Its `points` grow in place, and are too many for the store. */
export function getLiveTrack() {
  return (_dispatch, _getState, { recorder }) => recorder?.track ?? null
}

/** The startup task: goes on with a ride that a crash interrupted, and keeps each ride with its own account. */
export function startRideRecovery() {
  return async (dispatch, _getState, extra) => {
    dispatch(
      addListener({
        predicate: (_action, state, previousState) => selectUserId(state) !== selectUserId(previousState),
        effect: () => dispatch(switchRideToCurrentUser()),
      }),
    )
    extra.services.clock.onTick(() => extra.detachedRecorder && dispatch(queueTransition(finishDetachedRide())))
    await dispatch(queueTransition(recoverRide()))
  }
}

/** Leaves the previous account's ride as its draft. */
function switchRideToCurrentUser() {
  return (dispatch) => {
    // The ride leaves the screen at once, and again after any queued transition that attaches one.
    dispatch(detachOtherUsersRide())
    return dispatch(
      queueTransition(async () => {
        dispatch(detachOtherUsersRide())
        if (await dispatch(finishDetachedRide())) await dispatch(recoverRide())
        else dispatch(showStorageError())
      }),
    )
  }
}

function detachOtherUsersRide() {
  return (dispatch, getState, extra) => {
    if (!extra.recorder || extra.recorder.session.userId === selectUserId(getState())) return
    extra.detachedRecorder = extra.recorder
    extra.recorder.pause()
    dispatch(endRide())
  }
}

/** Resolves with false if the write fails. The ride then stays in memory, and each tick tries again. */
function finishDetachedRide() {
  return async (dispatch, _getState, extra) => {
    if (!extra.detachedRecorder) return true
    if (!(await extra.detachedRecorder.finish())) return false
    extra.detachedRecorder = null
    dispatch(sessionsApi.util.invalidateTags(['Session', 'Track']))
    return true
  }
}

/** Runs `thunk` after every earlier start, recovery and finish, so that a session never has two recorders or none. */
function queueTransition(thunk) {
  return (dispatch, _getState, extra) => {
    const transition = Promise.resolve(extra.lastRideTransition).then(() => dispatch(thunk))
    extra.lastRideTransition = transition.catch(() => {})
    return transition
  }
}

function recoverRide() {
  return async (dispatch, getState, extra) => {
    const { services } = extra
    const context = { database: services.database, userId: selectUserId(getState()) }
    try {
      const session = context.userId && (await listUnsavedSessions(context)).find(({ state }) => state !== 'finished')
      if (extra.recorder || extra.detachedRecorder) return
      // Tracking outlives the process, so a crash during Start or Finish leaves it on without a ride.
      if (!session) return stopTracking(extra)
      const ride = await dispatch(loadRide(session))
      await replayStoredFixes({ ride, services, clockOffsetMs: session.clockOffsetMs })
      dispatch(attachRecorder({ session, ride }))
      dispatch(recordingRecovered())
      // Not awaited: if tracking cannot start, the GPS-lost alert says so, and the ride can still be finished.
      startTracking(extra).catch((error) => console.warn('location.startTracking failed after a crash', error))
    } catch (error) {
      console.error('the interrupted ride could not be read; the next launch tries again', error)
      dispatch(showStorageError())
    }
  }
}

/** `prepareRide` is a thunk that resolves with `{ session, ride }`. It does nothing while a ride is in progress. */
function beginRide(prepareRide) {
  return queueTransition(async (dispatch, _getState, extra) => {
    if (extra.recorder) return
    let errorCode = 'storage'
    try {
      if (!(await dispatch(finishDetachedRide()))) throw new Error("the previous account's ride is not on disk")
      errorCode = 'tracking_failed'
      await startTracking(extra)
      errorCode = 'storage'
      dispatch(attachRecorder(await dispatch(prepareRide)))
      dispatch(sessionsApi.util.invalidateTags(['Session', 'Track']))
    } catch (cause) {
      stopTracking(extra)
      throw Object.assign(new Error(`the ride could not start: ${errorCode}`, { cause }), { code: errorCode })
    }
  })
}

function loadRide(session) {
  return async (_dispatch, getState, { services }) =>
    createRide({
      track: await readTrack(services, session),
      isPaused: session.state !== 'recording',
      lapDistanceM: getUnits(selectUser(getState()), getSport(session.sportId).surface).distance.size,
    })
}

function attachRecorder({ session, ride }) {
  return (dispatch, getState, extra) => {
    const { services } = extra
    const { id, userId, sportId } = session
    const rideNotifier = createRideNotifier(extra)
    extra.rideNotifier = rideNotifier
    extra.recorder = startRecorder({
      session: { id, userId, sportId, startT: ride.track.segments[0].startT },
      ride,
      storedPointCount: session.pointCount,
      clockOffsetMs: session.clockOffsetMs,
      services,
      writeChanges: (changes) => appendToSession(services, session, changes),
      onChange(snapshot) {
        dispatch(recordingUpdated(snapshot))
        rideNotifier.update(getState())
      },
      onAutoResume: () => services.vibration.vibrate(AUTO_RESUME_VIBRATION_MS),
    })
  }
}

function endRide() {
  return (dispatch, _getState, extra) => {
    if (!extra.recorder) return
    extra.recorder.stop()
    extra.recorder = null
    extra.rideNotifier.clear()
    stopTracking(extra)
    dispatch(recordingEnded())
    dispatch(sessionsApi.util.invalidateTags(['Session', 'Track']))
  }
}

async function startTracking({ services, i18n, trackingStop }) {
  // The previous ride's stop ends by clearing the stored fixes.
  await trackingStop
  return services.location.startTracking({
    title: i18n.t('counter.tracking.title'),
    text: i18n.t('counter.tracking.text'),
  })
}

function stopTracking(extra) {
  const { location } = extra.services
  extra.trackingStop = location
    .stopTracking()
    .then(() => location.clearStoredFixes())
    .catch((error) => console.warn('location tracking did not stop cleanly', error))
}
