import { sessionsApi } from '../sessions/sessionsApi'
import { readMonthTotals } from '../stats/statsQueries'

/** Returns one row for each month and sport that has a session, newest first. */
export async function listMonthTotals(context) {
  const rows = await readMonthTotals(context, {})
  return rows.sort((first, second) => second.year - first.year || second.month - first.month)
}

export const { useListMonthTotalsQuery } = sessionsApi.injectEndpoints({
  endpoints: (build) => ({
    listMonthTotals: build.query({
      query: () => listMonthTotals,
      providesTags: ['Session'],
    }),
  }),
})
