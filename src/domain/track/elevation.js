const MIN_CLIMB_M = 2
const GPS_SMOOTHING_MS = 10_000
const SEA_LEVEL_HPA = 1013.25
const MAX_VERTICAL_SPEED_MS = 10
// Ten centimeters of water read as 80 m of descent. The allowed change stops growing, so that a long swim stays rejected.
const MAX_BAROMETER_STEP_M = 30
const BAROMETER_RESET_MS = 60_000

// The International Standard Atmosphere.
const convertPressureToAltitudeM = (baroHpa) => 44_330 * (1 - (baroHpa / SEA_LEVEL_HPA) ** (1 / 5.255))

function createBarometerReader() {
  let accepted = null
  return function readAltitudeM({ baroHpa, t }) {
    if (baroHpa == null || t === null) return null
    const altitudeM = convertPressureToAltitudeM(baroHpa)
    if (accepted && t - accepted.t <= BAROMETER_RESET_MS) {
      const maxChangeM = Math.min(MAX_BAROMETER_STEP_M, (MAX_VERTICAL_SPEED_MS * (t - accepted.t)) / 1000)
      if (Math.abs(altitudeM - accepted.altitudeM) > maxChangeM) return null
    }
    accepted = { t, altitudeM }
    return altitudeM
  }
}

function createGpsAltitudeReader() {
  const recentPoints = []
  let altitudeSumM = 0
  return function readAltitudeM(point) {
    if (point.altM == null || point.t === null) return point.altM ?? null
    if (recentPoints.length === 0 || point.t > recentPoints[recentPoints.length - 1].t) {
      recentPoints.push(point)
      altitudeSumM += point.altM
      while (point.t - recentPoints[0].t >= GPS_SMOOTHING_MS) altitudeSumM -= recentPoints.shift().altM
    }
    return altitudeSumM / recentPoints.length
  }
}

/** Hysteresis: a climb counts once it is MIN_CLIMB_M above the last low, until the altitude falls by as much. */
function createClimbDetector(startAltitudeM) {
  let isClimbing = false
  let extremeM = startAltitudeM
  return function measureGainM(altitudeM) {
    const riseM = altitudeM - extremeM
    if (isClimbing ? riseM <= -MIN_CLIMB_M : riseM >= MIN_CLIMB_M) isClimbing = !isClimbing
    if (isClimbing ? riseM < 0 : riseM > 0) return 0
    extremeM = altitudeM
    return Math.max(0, riseM)
  }
}

/** Returns `addPoint(point)`, which returns the elevation gained at that point. */
export function createElevationCounter() {
  let segment = null
  let baseline = null
  return function addPoint(point) {
    if (segment?.index !== point.segmentIndex) {
      segment = { index: point.segmentIndex, readBaroM: createBarometerReader(), readGpsM: createGpsAltitudeReader() }
      baseline = null
    }
    const baroAltitudeM = segment.readBaroM(point)
    const gpsAltitudeM = segment.readGpsM(point)
    const altitudeM = baroAltitudeM ?? gpsAltitudeM
    const source = baroAltitudeM === null ? 'gps' : 'barometer'
    if (baseline?.source !== source) baseline = null
    if (altitudeM === null) return 0
    baseline ??= { source, measureGainM: createClimbDetector(altitudeM) }
    return baseline.measureGainM(altitudeM)
  }
}
