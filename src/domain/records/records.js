const defineSpeedRecord = (id) => ({ id, quantity: 'speed', getValue: (session) => session.speedRecordsMs?.[id] })
const defineBestEffort = (id) => ({
  id,
  quantity: 'time',
  isLowerBetter: true,
  getValue: (session) => session.bestEffortsSec?.[id],
})

// The top speed is the best 2 s, so that category has no entry of its own.
const RECORD_KINDS = [
  { id: 'topSpeed', quantity: 'speedOrPace', getValue: (session) => session.maxSpeedMs },
  { id: 'highestJump', quantity: 'height', getValue: (session) => session.bestJumpHeightM },
  { id: 'longestAirtime', quantity: 'airtime', getValue: (session) => session.bestAirtimeSec },
  { id: 'longestDistance', quantity: 'distance', getValue: (session) => session.distanceM },
  { id: 'longestDuration', quantity: 'time', getValue: (session) => session.movingSec },
  { id: 'elevationGain', quantity: 'elevation', isLandOnly: true, getValue: (session) => session.elevGainM },
  ...['best10s', 'best5x10s', 'best500m', 'bestNauticalMile', 'best1h', 'alpha500'].map(defineSpeedRecord),
  ...['best1km', 'best5km', 'best10km'].map(defineBestEffort),
]

/**
 * @typedef {object} PersonalRecord
 * @property {string} id
 * @property {'speed' | 'speedOrPace' | 'height' | 'airtime' | 'distance' | 'time' | 'elevation'} quantity
 * @property {number} value In SI units.
 * @property {object} session The session that holds the record.
 * @property {number} candidateCount The number of sessions that have a value in this category.
 */

function findRecord(sessions, { id, quantity, isLowerBetter, getValue }) {
  const record = { id, quantity, value: null, session: null, candidateCount: 0 }
  for (const session of sessions) {
    const value = getValue(session)
    if (!(value > 0)) continue
    record.candidateCount += 1
    const isBetter = record.value === null || (isLowerBetter ? value < record.value : value > record.value)
    if (isBetter) Object.assign(record, { value, session })
  }
  return record
}

/**
 * Returns the records among `sessions`, which are all of `sport`, oldest first, with the fields of TrackSummary.
 * A tie stays with the earlier session.
 *
 * @returns {PersonalRecord[]}
 */
export function findRecords(sessions, sport) {
  return RECORD_KINDS.filter((kind) => !kind.isLandOnly || sport.surface !== 'water')
    .map((kind) => findRecord(sessions, kind))
    .filter((record) => record.session !== null)
}

/** Returns the `records` that the session holds against at least one other session. */
export function filterRecordsHeldBy(records, sessionId) {
  return records.filter(({ session, candidateCount }) => session.id === sessionId && candidateCount > 1)
}
