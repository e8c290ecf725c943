import { localApi } from '../db/localApi'
import { readSpots, writeSpots } from './spotRows'

export const spotCacheApi = localApi.enhanceEndpoints({ addTagTypes: ['CachedSpots'] }).injectEndpoints({
  endpoints: (build) => ({
    listCachedSpots: build.query({
      query: (search) => (context) => readSpots(context, search),
      providesTags: ['CachedSpots'],
    }),
    cacheSpots: build.mutation({
      query: (spots) => (context) => writeSpots(context, spots),
      invalidatesTags: ['CachedSpots'],
    }),
  }),
})
