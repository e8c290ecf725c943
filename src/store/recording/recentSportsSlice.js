import { createSelector, createSlice } from '@reduxjs/toolkit'

import { selectUser, signedOut } from '../auth/authSlice'

const SUGGESTION_COUNT = 6
const DEFAULT_SPORT_IDS = ['kitesurf', 'wingfoil', 'windsurf', 'trail_running', 'cycling', 'skiing']

/** The ids of the sports that were recorded on this phone, latest first. */
export const recentSportsSlice = createSlice({
  name: 'recentSports',
  initialState: [],
  reducers: {
    sportRecorded: (sportIds, { payload: sportId }) => [...new Set([sportId, ...sportIds])].slice(0, SUGGESTION_COUNT),
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => []),
})

export const { sportRecorded } = recentSportsSlice.actions

/** Six sport ids: the recent ones, then the rider's own, then popular ones. */
export const selectSuggestedSportIds = createSelector(
  [recentSportsSlice.selectSlice, (state) => selectUser(state)?.sportIds],
  (recentSportIds, ownSportIds = []) =>
    [...new Set([...recentSportIds, ...ownSportIds, ...DEFAULT_SPORT_IDS])].slice(0, SUGGESTION_COUNT),
)
