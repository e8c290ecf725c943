import { api } from '../api/generated/api'
import { localApi } from '../db/localApi'

const COASTLINE_CACHE_DURATION_SEC = 3600

export const { useGetBasemapUrlsQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    getBasemapUrls: build.query({ query: () => (context) => context.services.basemap.getUrls() }),
  }),
})

export const { useGetCoastlineQuery, useGetTileMetadataQuery } = api.enhanceEndpoints({
  endpoints: { getCoastline: { keepUnusedDataFor: COASTLINE_CACHE_DURATION_SEC } },
})
