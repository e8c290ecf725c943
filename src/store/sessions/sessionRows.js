import { getDateTimeFormat } from '../../i18n/intlFormats'

/**
 * @typedef {object} SessionFields
 * @property {string} id
 * @property {string} userId
 * @property {'recording' | 'paused' | 'finished' | 'saved'} state
 * @property {string} sportId
 * @property {'gps' | 'manual' | 'gpx'} source
 * @property {string} startAt
 * @property {string} endAt
 * @property {string} timeZone
 * @property {number} year Of the start, in `timeZone`.
 * @property {number} month From 1 to 12, in `timeZone`.
 * @property {string} title
 * @property {'public' | 'followers' | 'private'} visibility
 * @property {string | null} spotId
 * @property {string | null} spotName
 * @property {string[]} photoIds
 * @property {{ windKn: number, gustKn: number | null, dirDeg: number, source: string } | null} wind
 * @property {string} trackId
 * @property {boolean} hasTrack False until the points of another device's session are downloaded.
 * @property {import('../../domain/track/types').Segment[]} segments
 * @property {import('../../domain/track/types').Jump[]} jumps
 * @property {number | null} clockOffsetMs Until the save, the ride's time minus the phone's clock.
 * @property {string | null} revision
 * @property {'local' | 'synced'} syncState
 * @property {import('../api/sendApiRequest').ApiError | null} syncError The server's refusal of an upload.
 *
 * @typedef {SessionFields & import('../../domain/track/types').TrackSummary} Session
 */

const SCALAR_FIELDS = [
  'id',
  'userId',
  'state',
  'sportId',
  'source',
  'startAt',
  'endAt',
  'timeZone',
  'year',
  'month',
  'title',
  'visibility',
  'spotId',
  'spotName',
  'trackId',
  'revision',
  'syncState',
  'clockOffsetMs',
  'pointCount',
  'movingSec',
  'distanceM',
  'avgSpeedMs',
  'maxSpeedMs',
  'elevGainM',
  'jumpCount',
  'bestJumpHeightM',
  'bestAirtimeSec',
]
const JSON_FIELDS = [
  'syncError',
  'speedRecordsMs',
  'bestEffortsSec',
  'wind',
  'photoIds',
  'segments',
  'jumps',
  'preview',
]
const FIELDS = [...SCALAR_FIELDS, ...JSON_FIELDS]

const getColumnName = (field) => field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`)

const SELECT_SQL = `SELECT ${FIELDS.map((field) => `${getColumnName(field)} AS ${field}`).join(', ')},
  point_count = 0 OR EXISTS (SELECT 1 FROM tracks WHERE tracks.id = track_id AND is_complete = 1) AS hasTrack
  FROM sessions`
const INSERT_SQL = `INSERT OR REPLACE INTO sessions (${FIELDS.map(getColumnName).join(', ')})
  VALUES (${buildPlaceholders(FIELDS)})`

export function buildPlaceholders(values) {
  return values.map(() => '?').join(', ')
}

/**
 * Returns the user's sessions that match `clause`, a WHERE condition that may end with ORDER BY and LIMIT.
 *
 * @returns {Promise<Session[]>}
 */
export async function querySessions({ database, userId }, clause, parameters = []) {
  const rows = await database.query(`${SELECT_SQL} WHERE user_id = ? AND ${clause}`, [userId, ...parameters])
  return rows.map((row) => ({
    ...row,
    ...Object.fromEntries(JSON_FIELDS.map((field) => [field, JSON.parse(row[field])])),
    hasTrack: row.hasTrack === 1,
  }))
}

export function buildSessionInsert(session) {
  const row = {
    ...session,
    ...getYearAndMonth(session),
    // One ISO format for every row, so that the text sorts by time.
    startAt: new Date(session.startAt).toISOString(),
    endAt: new Date(session.endAt).toISOString(),
  }
  return [INSERT_SQL, FIELDS.map((field) => serializeField(field, row[field]))]
}

/** Returns the statement that writes `changes` to a session that is not saved yet. */
export function buildDraftUpdate(sessionId, changes) {
  const fields = FIELDS.filter((field) => changes[field] !== undefined)
  const assignments = fields.map((field) => `${getColumnName(field)} = ?`).join(', ')
  const values = fields.map((field) => serializeField(field, changes[field]))
  return [`UPDATE sessions SET ${assignments} WHERE id = ? AND state <> 'saved'`, [...values, sessionId]]
}

function serializeField(field, value) {
  if (value == null) return null
  return JSON_FIELDS.includes(field) ? JSON.stringify(value) : value
}

function getYearAndMonth({ startAt, timeZone }) {
  const monthFormat = getDateTimeFormat('en', { year: 'numeric', month: 'numeric', timeZone })
  const [month, year] = monthFormat.format(new Date(startAt)).match(/\d+/g).map(Number)
  return { year, month }
}
