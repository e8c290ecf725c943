import { localApi } from '../db/localApi'
import { readSpots, readStoredResponse, writeSpots, writeStoredResponse } from './spotsDb'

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
    getStoredResponse: build.query({
      query: (key) => (context) => readStoredResponse(context, key),
      keepUnusedDataFor: 0,
    }),
    storeResponse: build.mutation({
      query: (response) => (context) => writeStoredResponse(context, response),
    }),
  }),
})
