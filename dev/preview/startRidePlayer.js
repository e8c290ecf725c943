import { selectRecording } from '../../src/store/recording/recordingSlice'
import { emitJump } from '../fakes/emitJump'
import { simulateRide } from '../fakes/simulateRide'

const PERMISSION_KEY = 'locationPermission'
const SIMULATED_DURATION_SEC = 3 * 3600
const WALKING_SPEED_MS = 2
const DEFAULT_ACCURACY_M = 5
const SEA_LEVEL_HPA = 1013.25
const HPA_PER_METER = 0.12

/**
 * Simulates the receiver and the sensors of the preview: a ride of the sport being recorded, or `replayPoints`.
 * The ride stands still during a pause, and resumes from the same position after a reload. Returns its controls.
 */
export function startRidePlayer({ services: { clock, location, sensors }, store }) {
  const controls = {
    hasSignal: true,
    hasRandomJumps: true,
    isWalkingWhilePaused: false,
    /** The timed points of a GPX file, which the next ride replays. */
    replayPoints: null,
    jump: (airtimeSec) => emitJump(sensors, { endT: clock.now(), airtimeSec }),
    setPermission: (permission) => void (location.state.permission = permission),
  }
  const [launchPoint] = simulateRide({ sportId: 'kitesurf', startT: 0, durationSec: 0 }).points
  let playback = null

  function startPlayback({ session, totals }) {
    const { points, jumps } = controls.replayPoints
      ? { points: controls.replayPoints, jumps: [] }
      : simulateRide({ sportId: session.sportId, startT: 0, durationSec: SIMULATED_DURATION_SEC, seed: 7 })
    const nextT = points[0].t + Math.round(totals.movingSec) * 1000
    const playedCount = points.filter((point) => point.t < nextT).length
    return { sessionId: session.id, points, jumps, playedT: nextT - 1000, playedCount }
  }

  function playNextSecond() {
    const { points, jumps } = playback
    playback.playedT += 1000
    for (; points[playback.playedCount]?.t <= playback.playedT; playback.playedCount += 1) {
      const point = points[playback.playedCount]
      emitFix(point, clock.now() - (playback.playedT - point.t))
    }
    const jump = controls.hasRandomJumps && jumps.find(({ takeoffT }) => takeoffT === playback.playedT)
    if (jump) controls.jump(jump.airtimeSec)
  }

  function emitFix({ lat, lon, altM, speedMs, accuracyM }, t = clock.now()) {
    if (!controls.hasSignal) return
    if (altM !== null) sensors.emitPressure({ t, pressureHpa: SEA_LEVEL_HPA - altM * HPA_PER_METER })
    location.emitFix({ t, lat, lon, altM, speedMs, accuracyM: accuracyM ?? DEFAULT_ACCURACY_M, batteryLevel: 0.8 })
  }

  function handleTick() {
    localStorage.setItem(PERMISSION_KEY, location.state.permission)
    const recording = selectRecording(store.getState())
    if (!recording.session) return emitFix(launchPoint)
    if (playback?.sessionId !== recording.session.id) playback = startPlayback(recording)
    if (!recording.isPaused) return playNextSecond()
    const lastPoint = playback.points[Math.max(0, playback.playedCount - 1)]
    emitFix({ ...lastPoint, speedMs: controls.isWalkingWhilePaused ? WALKING_SPEED_MS : 0 })
  }

  controls.setPermission(localStorage.getItem(PERMISSION_KEY) ?? 'granted')
  clock.onTick(handleTick)
  handleTick()
  return controls
}
