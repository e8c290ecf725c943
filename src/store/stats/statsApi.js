import { sessionsApi } from '../sessions/sessionsApi'
import { readRecords, readStats } from './statsQueries'

export const { useGetStatsQuery, useListSportRecordsQuery } = sessionsApi.injectEndpoints({
  endpoints: (build) => ({
    getStats: build.query({
      query: (filters) => (context) => readStats(context, filters),
      providesTags: ['Session'],
    }),
    listSportRecords: build.query({
      query: (sportId) => (context) => readRecords(context, { sportId }),
      providesTags: ['Session'],
    }),
  }),
})
