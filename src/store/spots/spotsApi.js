import { buildPagedQuery } from '../api/buildPagedQuery'
import { api } from '../api/generated/api'
import { storeForOfflineUse } from '../api/storedResponses'

const spotsApi = api
  .enhanceEndpoints({
    endpoints: {
      getLocalForecast: storeForOfflineUse,
      getSpot: storeForOfflineUse,
      getSpotForecast: storeForOfflineUse,
      getReviewSummary: storeForOfflineUse,
      getStation: storeForOfflineUse,
      listNearbyStations: storeForOfflineUse,
      listSpotAlerts: storeForOfflineUse,
      listBestWind: { providesTags: ['Forecasts', 'Alerts'] },
      verifyPurchase: { invalidatesTags: (result) => (result ? ['Alerts', 'Forecasts', 'Stations'] : []) },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listReviewPages: build.infiniteQuery(
        buildPagedQuery({
          buildRequest: (spotId) => ({ url: `/api/spots/${encodeURIComponent(spotId)}/reviews` }),
          storesFirstPage: true,
          providesTags: ['Reviews'],
        }),
      ),
    }),
  })

export const {
  useDeleteReviewMutation,
  useDeleteSpotAlertMutation,
  useGetLocalForecastQuery,
  useGetReviewSummaryQuery,
  useGetSpotForecastQuery,
  useGetSpotQuery,
  useGetStationQuery,
  useListNearbyStationsQuery,
  useListReviewPagesInfiniteQuery,
  useListSpotAlertsQuery,
  useSaveReviewMutation,
  useSetSpotAlertMutation,
  useVerifyPurchaseMutation,
} = spotsApi
