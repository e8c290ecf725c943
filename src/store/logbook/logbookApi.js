import { sessionsApi } from '../sessions/sessionsApi'

const MONTH_TOTALS_SQL = `
  SELECT year, month, sport_id AS sportId, count(*) AS sessionCount,
    sum(distance_m) AS distanceM, sum(moving_sec) AS movingSec
  FROM sessions WHERE user_id = ? AND state = 'saved'
  GROUP BY year, month, sport_id ORDER BY year DESC, month DESC`

export const { useListMonthTotalsQuery } = sessionsApi.injectEndpoints({
  endpoints: (build) => ({
    /** One row for each month and sport that has a session, newest first. */
    listMonthTotals: build.query({
      query: () => (context) => context.database.query(MONTH_TOTALS_SQL, [context.userId]),
      providesTags: ['Session'],
    }),
  }),
})
