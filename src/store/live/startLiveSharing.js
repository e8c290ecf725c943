import { addListener, isAnyOf } from '@reduxjs/toolkit'

import { HOUR_MS } from '../../domain/durations'
import { selectUserId, signedIn } from '../auth/authSlice'
import { recordingEnded, recordingUpdated, selectRecording } from '../recording/recordingSlice'
import { getLiveTrack } from '../recording/recordingThunks'
import { readSession } from '../sessions/sessionQueries'
import { sessionsApi } from '../sessions/sessionsApi'
import { createRetryLoop } from '../sync/createRetryLoop'
import { createReportSender } from './createReportSender'
import { createRideProgress } from './createRideProgress'
import { createTrackingToken } from './createTrackingToken'
import { deliverySettled } from './liveDeliverySlice'
import { hasUndeliveredChange, liveSharingActions, selectLiveSharing } from './liveSharingSlice'

const REPORT_INTERVAL_MS = 10_000
const LINK_LIFETIME_AFTER_END_MS = 12 * HOUR_MS

const { sharingSwitched, feedSwitched, linkEnabled, linkReplaced, rideStarted, rideFinished } = liveSharingActions
const isReportTrigger = isAnyOf(sharingSwitched, feedSwitched, linkEnabled, linkReplaced, rideStarted, rideFinished)

/** The startup task: binds the link to each ride and reports it. It uses no JS timer, so it runs with the screen locked. */
export function startLiveSharing() {
  return (dispatch, getState, { services: { clock, database } }) => {
    const sendReport = createReportSender({ dispatch, getState, clock })
    // The latest ride of this launch. `progress` outlives the ride, so that its backlog is still delivered.
    let latest = null
    let lastReportT = clock.now()

    const listRides = (userId) => Object.values(selectLiveSharing(getState(), userId).rides)
    const isRecording = (ride) => latest?.isRecording && latest.sessionId === ride.sessionId
    const isLatestRideShared = () => listRides(latest?.userId).some((ride) => isRecording(ride) && ride.isLinkOn)

    function initializeSharing() {
      const userId = selectUserId(getState())
      if (userId) dispatch(liveSharingActions.sharingInitialized({ userId, token: createTrackingToken() }))
    }

    function handleSnapshot() {
      const snapshot = selectRecording(getState())
      if (!snapshot.session) return
      const { id: sessionId, userId, sportId } = snapshot.session
      const isNewRide = !isRecording({ sessionId })
      if (isNewRide) latest = { userId, sessionId, progress: createRideProgress(clock), isRecording: true }
      const hadFix = latest.progress.hasFix()
      latest.progress.addSnapshot(snapshot, dispatch(getLiveTrack()))
      if (isNewRide) {
        // Its link would otherwise be bound to two rides.
        listInterruptedRides(userId).forEach((ride) => finishRide(userId, ride.sessionId, { endT: clock.now() }))
        dispatch(rideStarted({ userId, sessionId, sportId }))
      } else if (!hadFix && latest.progress.hasFix()) wake()
    }

    function handleRideEnd() {
      if (!latest?.isRecording) return
      const finalProgress = isLatestRideShared() ? latest.progress.getProgress() : undefined
      latest.isRecording = false
      finishRide(latest.userId, latest.sessionId, { endT: clock.now(), finalProgress })
    }

    function handleSessionDeletion({ meta }) {
      dispatch(liveSharingActions.rideDeleted({ userId: selectUserId(getState()), sessionId: meta.arg.originalArgs }))
      wake()
    }

    function handleTick() {
      if (Math.abs(clock.now() - lastReportT) < REPORT_INTERVAL_MS) return
      lastReportT = clock.now()
      if (!isLatestRideShared()) return latest?.isRecording && latest.progress.removeBacklogUntil(Infinity)
      latest.progress.addFixToBacklog()
      wake()
    }

    function finishRide(userId, sessionId, fields) {
      dispatch(rideFinished({ userId, sessionId, nextToken: createTrackingToken(), ...fields }))
    }

    function listInterruptedRides(userId) {
      return listRides(userId).filter((ride) => ride.endT === null && !isRecording(ride))
    }

    /** Stores a finish that was lost in a crash. A ride that awaits recovery stays open. */
    async function finishInterruptedRides(userId) {
      for (const { sessionId } of listInterruptedRides(userId)) {
        const session = await readSession({ database, userId }, sessionId)
        if (session?.state === 'recording' || session?.state === 'paused') continue
        finishRide(userId, sessionId, { endT: session ? Date.parse(session.endAt) : clock.now() })
      }
    }

    async function reportRide(userId, sessionId) {
      const ride = selectLiveSharing(getState(), userId).rides[sessionId]
      if (!ride) return
      if (hasUndeliveredChange(ride) || (isRecording(ride) && ride.isLinkOn)) {
        await sendReport(userId, ride, latest?.sessionId === sessionId ? latest.progress : undefined)
      } else if (ride.endT !== null && clock.now() - ride.endT > LINK_LIFETIME_AFTER_END_MS) {
        dispatch(liveSharingActions.rideRemoved({ userId, sessionId }))
      }
    }

    /** The newest ride is sent first, and a failure does not block the other rides. */
    async function runAttempt(userId) {
      await finishInterruptedRides(userId)
      let firstError = null
      for (const { sessionId } of listRides(userId).reverse()) {
        await reportRide(userId, sessionId).catch((error) => void (firstError ??= error))
      }
      dispatch(deliverySettled(firstError))
      if (firstError) throw firstError
    }

    initializeSharing()
    const { wake } = dispatch(createRetryLoop({ runAttempt }))
    dispatch(addListener({ actionCreator: signedIn, effect: initializeSharing }))
    dispatch(addListener({ actionCreator: recordingUpdated, effect: handleSnapshot }))
    dispatch(addListener({ actionCreator: recordingEnded, effect: handleRideEnd }))
    dispatch(
      addListener({ matcher: sessionsApi.endpoints.deleteSession.matchFulfilled, effect: handleSessionDeletion }),
    )
    dispatch(addListener({ matcher: isReportTrigger, effect: () => void wake() }))
    clock.onTick(handleTick)
    handleSnapshot()
  }
}
