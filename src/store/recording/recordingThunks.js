// While a ride is in progress, the thunks' third argument holds its `recorder` and its `rideNotifier`.
import { addListener } from '@reduxjs/toolkit'

import { getSport } from '../../domain/sports'
import { getUnits } from '../../domain/units/units'
import { createRide } from '../../recorder/createRide'
import { replayStoredFixes } from '../../recorder/replayStoredFixes'
import { startRecorder } from '../../recorder/startRecorder'
import { selectUser, selectUserId } from '../auth/authSlice'
import { appendToSession, openSession } from '../sessions/draftSessions'
import { listUnsavedSessions, requireSession } from '../sessions/sessionQueries'
import { buildDraftUpdate } from '../sessions/sessionRows'
import { sessionsApi } from '../sessions/sessionsApi'
import { readTrack } from '../sessions/trackRows'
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
    const context = { database, userId: selectUserId(getState()) }
    // Reopening the draft before reading it keeps a simultaneous save from closing it unnoticed.
    await database.executeBatch([buildDraftUpdate(sessionId, { state: 'paused' })])
    const session = await requireSession(context, sessionId)
    if (session.state === 'saved') throw new Error(`session ${sessionId} is already saved`)
    const ride = await dispatch(loadRide(session))
    ride.resume(clock.now())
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
  return async (dispatch) => {
    dispatch(
      addListener({
        predicate: (_action, state, previousState) => selectUserId(state) !== selectUserId(previousState),
        effect: () => dispatch(switchRideToCurrentUser()),
      }),
    )
    await dispatch(queueTransition(recoverRide()))
  }
}

/** Leaves the previous account's ride as its draft. If that write fails, its next sign-in recovers the ride. */
function switchRideToCurrentUser() {
  return (dispatch, _getState, extra) => {
    const finishOtherUsersRide = async (_dispatch, getState) => {
      if (!extra.recorder || extra.recorder.session.userId === selectUserId(getState())) return
      const lastWrite = extra.recorder.finish()
      dispatch(endRide())
      await lastWrite
    }
    // The ride leaves the screen at once, and again after any queued transition that attaches one.
    const immediateFinish = dispatch(finishOtherUsersRide)
    return dispatch(
      queueTransition(async () => {
        await immediateFinish
        await dispatch(finishOtherUsersRide)
        await dispatch(recoverRide())
      }),
    )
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
    const { database, location, clock } = extra.services
    const context = { database, userId: selectUserId(getState()) }
    try {
      const session = context.userId && (await listUnsavedSessions(context)).find(({ state }) => state !== 'finished')
      if (extra.recorder) return
      // Tracking outlives the process, so a crash during Start or Finish leaves it on without a ride.
      if (!session) return stopTracking(location)
      const ride = await dispatch(loadRide(session))
      await replayStoredFixes({ ride, location, nowT: clock.now() })
      dispatch(attachRecorder({ session, ride }))
      dispatch(recordingRecovered())
      // Not awaited: if tracking cannot start, the GPS-lost alert says so, and the ride can still be finished.
      startTracking(extra).catch((error) => console.warn('location.startTracking failed after a crash', error))
    } catch (error) {
      console.error('the interrupted ride could not be read; the next launch tries again', error)
    }
  }
}

/** `prepareRide` is a thunk that resolves with `{ session, ride }`. It does nothing while a ride is in progress. */
function beginRide(prepareRide) {
  return queueTransition(async (dispatch, _getState, extra) => {
    if (extra.recorder) return
    let errorCode = 'tracking_failed'
    try {
      await startTracking(extra)
      errorCode = 'storage'
      dispatch(attachRecorder(await dispatch(prepareRide)))
      dispatch(sessionsApi.util.invalidateTags(['Session', 'Track']))
    } catch (cause) {
      stopTracking(extra.services.location)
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
    stopTracking(extra.services.location)
    dispatch(recordingEnded())
    dispatch(sessionsApi.util.invalidateTags(['Session', 'Track']))
  }
}

function startTracking({ services, i18n }) {
  return services.location.startTracking({
    title: i18n.t('counter.tracking.title'),
    text: i18n.t('counter.tracking.text'),
  })
}

function stopTracking(location) {
  location
    .stopTracking()
    .then(() => location.clearStoredFixes())
    .catch((error) => console.warn('location tracking did not stop cleanly', error))
}
