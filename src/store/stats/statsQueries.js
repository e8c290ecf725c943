import { findRecords } from '../../domain/records/records'
import { buildMonthSeries, groupTotals, sumTotals } from '../../domain/records/totals'
import { getSport } from '../../domain/sports'
import { buildPlaceholders } from '../sessions/sessionRows'

/** @typedef {{ year: number | null, sportId: string | null, spotId: string | null }} StatsFilters Null means all. */

const COLUMNS_BY_FILTER = { year: 'year', sportId: 'sport_id', spotId: 'spot_id' }

const TOTAL_COLUMNS = 'count(*) AS sessionCount, sum(distance_m) AS distanceM, sum(moving_sec) AS movingSec'
const RECORD_COLUMNS = `rowid AS rowId, distance_m AS distanceM, moving_sec AS movingSec, max_speed_ms AS maxSpeedMs,
  elev_gain_m AS elevGainM, best_jump_height_m AS bestJumpHeightM, best_airtime_sec AS bestAirtimeSec,
  speed_records_ms AS speedRecordsMs, best_efforts_sec AS bestEffortsSec`
const HOLDER_COLUMNS = 'rowid AS rowId, id, start_at AS startAt, time_zone AS timeZone, spot_name AS spotName'

// Covers the totals, which then read no session rows with their large previews.
export const statsMigration = {
  name: 'stats',
  statements: [
    `CREATE INDEX sessions_totals
      ON sessions (user_id, state, sport_id, year, month, spot_id, spot_name, distance_m, moving_sec)`,
  ],
}

const listActiveFields = (filters) => Object.keys(COLUMNS_BY_FILTER).filter((field) => filters[field] != null)

function querySavedSessions({ database, userId }, filters, columns, clause) {
  const fields = listActiveFields(filters)
  const conditions = fields.map((field) => `AND ${COLUMNS_BY_FILTER[field]} = ?`).join(' ')
  return database.query(
    `SELECT ${columns} FROM sessions WHERE user_id = ? AND state = 'saved' ${conditions} ${clause}`,
    [userId, ...fields.map((field) => filters[field])],
  )
}

/** Returns the user's records among the sessions that match `filters`, whose `sportId` is required. */
export async function readRecords(context, filters) {
  const candidates = await querySavedSessions(context, filters, RECORD_COLUMNS, 'ORDER BY start_at')
  for (const candidate of candidates) {
    candidate.speedRecordsMs &&= JSON.parse(candidate.speedRecordsMs)
    candidate.bestEffortsSec &&= JSON.parse(candidate.bestEffortsSec)
  }
  const records = findRecords(candidates, getSport(filters.sportId))
  const rowIds = records.map(({ session }) => session.rowId)
  const holdersSql = `SELECT ${HOLDER_COLUMNS} FROM sessions WHERE rowid IN (${buildPlaceholders(rowIds)})`
  const holders = await context.database.query(holdersSql, rowIds)
  // A session that was replaced between the two queries is left out; its change triggers another read.
  return records
    .map((record) => ({ ...record, session: holders.find(({ rowId }) => rowId === record.session.rowId) }))
    .filter(({ session }) => session)
}

function queryTotals(context, filters, columns, clause) {
  return querySavedSessions(context, filters, `${columns}, ${TOTAL_COLUMNS}`, clause)
}

/** Returns one row for each sport and month that has a session which matches `filters`. */
export function readMonthTotals(context, filters) {
  return queryTotals(context, filters, 'sport_id AS sportId, year, month', 'GROUP BY sport_id, year, month')
}

async function readTotals(context, filters) {
  const monthRows = await readMonthTotals(context, filters)
  const spotRows = await queryTotals(context, filters, 'spot_id AS spotId, spot_name AS spotName', 'GROUP BY spot_id')
  return {
    totals: sumTotals(monthRows),
    months: buildMonthSeries(monthRows, filters.year),
    years: groupTotals(monthRows, 'year').sort((first, second) => second.year - first.year),
    sports: groupTotals(monthRows, 'sportId'),
    spots: groupTotals(spotRows, 'spotId'),
  }
}

/**
 * Returns everything that Stats shows. The records are those of the matching sport with the most sessions, and
 * `choices` are the totals without filters.
 *
 * @param {StatsFilters} filters
 */
export async function readStats(context, filters) {
  const totals = await readTotals(context, filters)
  const choices = listActiveFields(filters).length > 0 ? await readTotals(context, { year: null }) : totals
  const recordSportId = totals.sports[0]?.sportId ?? null
  const records = recordSportId ? await readRecords(context, { ...filters, sportId: recordSportId }) : []
  return { ...totals, filters, choices, recordSportId, records }
}
