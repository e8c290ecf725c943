import { createSlice } from '@reduxjs/toolkit'

export const STATION_STYLES = ['pill', 'dot', 'pointer', 'gusts']

/** The layers and the style of the Map tab, on this phone. */
export const mapPreferencesSlice = createSlice({
  name: 'mapPreferences',
  initialState: {
    showsSpots: true,
    showsStations: true,
    showsLiveRiders: true,
    showsWindMap: false,
    hasLightBackground: false,
    stationStyle: STATION_STYLES[0],
  },
  reducers: {
    mapPreferencesChanged: (preferences, { payload: changes }) => ({ ...preferences, ...changes }),
  },
})

export const { mapPreferencesChanged } = mapPreferencesSlice.actions

export const selectMapPreferences = mapPreferencesSlice.selectSlice
