import { addListener, createSelector } from '@reduxjs/toolkit'

import { api } from '../api/generated/api'
import { selectUser } from '../auth/authSlice'
import { spotCacheApi } from './spotCacheApi'

const DOWNLOAD_SPOT_COUNT = 300

/** Caches the spots around `position`, or any spots for null. Resolves whether the server answered. */
export function downloadSpotsAround(position) {
  return async (dispatch, getState) => {
    const userId = selectUser(getState())?.id
    const query = { ...position, limit: DOWNLOAD_SPOT_COUNT }
    const { data } = await dispatch(api.endpoints.searchSpots.initiate(query, { subscribe: false }))
    if (!data || selectUser(getState())?.id !== userId) return false
    await dispatch(spotCacheApi.endpoints.cacheSpots.initiate(data.items, { track: false }))
    return true
  }
}

export const selectHomePosition = createSelector([selectUser], (user) =>
  user?.homeLat == null ? null : { lat: user.homeLat, lon: user.homeLon },
)

/** Caches the spots around the rider's home region once per launch, account and home, retrying on reconnection. */
export function startSpotDownloads() {
  return (dispatch, getState, { services }) => {
    const selectHomeKey = (state) =>
      selectUser(state) && JSON.stringify([selectUser(state).id, selectHomePosition(state)])
    let downloadedHomeKey = null
    const downloadHomeSpots = async () => {
      const homeKey = selectHomeKey(getState())
      if (!homeKey) downloadedHomeKey = null
      if (!homeKey || homeKey === downloadedHomeKey) return
      if (await dispatch(downloadSpotsAround(selectHomePosition(getState())))) downloadedHomeKey = homeKey
    }
    dispatch(
      addListener({
        predicate: (_action, state, previousState) =>
          selectUser(state) !== selectUser(previousState) && selectHomeKey(state) !== selectHomeKey(previousState),
        effect: downloadHomeSpots,
      }),
    )
    services.networkStatus.onChange((isOnline) => isOnline && downloadHomeSpots())
    downloadHomeSpots()
  }
}
