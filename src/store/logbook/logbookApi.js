import { sessionsApi } from '../sessions/sessionsApi'

const MONTH_TOTALS_SQL = `
  SELECT year, month, sport_id AS sportId, count(*) AS sessionCount,
    sum(distance_m) AS distanceM, sum(moving_sec) AS movingSec
  FROM sessions WHERE user_id = ? AND state = 'saved'
  GROUP BY year, month, sport_id ORDER BY year DESC, month DESC`

/** Returns one row for each month and sport that has a session, newest first. */
export function listMonthTotals({ database, userId }) {
  return database.query(MONTH_TOTALS_SQL, [userId])
}

export const { useListMonthTotalsQuery } = sessionsApi.injectEndpoints({
  endpoints: (build) => ({
    listMonthTotals: build.query({
      query: () => listMonthTotals,
      providesTags: ['Session'],
    }),
  }),
})
