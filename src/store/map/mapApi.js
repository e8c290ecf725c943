import { api } from '../api/generated/api'
import { storeForOfflineUse } from '../api/storedResponses'
import { localApi } from '../db/localApi'

const COASTLINE_CACHE_DURATION_SEC = 3600

export const { useGetBasemapUrlsQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    getBasemapUrls: build.query({ query: () => (context) => context.services.basemap.getUrls() }),
  }),
})

export const { useGetCoastlineQuery, useGetTileMetadataQuery } = api.enhanceEndpoints({
  endpoints: {
    getCoastline(definition) {
      definition.keepUnusedDataFor = COASTLINE_CACHE_DURATION_SEC
      storeForOfflineUse(definition)
    },
    // Offline, the map must ask for the zoom levels that it has cached.
    getTileMetadata: storeForOfflineUse,
  },
})
