import { createSlice } from '@reduxjs/toolkit'

/** The latest `RecorderSnapshot` (src/recorder/types.js), and whether the ride was recovered after a crash. */
const IDLE_STATE = {
  session: null,
  isPaused: false,
  isGpsLost: false,
  hasStorageError: false,
  isRecovered: false,
  lastFix: null,
  speedMs: null,
  totals: { movingSec: 0, pointCount: 0, distanceM: 0, avgSpeedMs: 0, maxSpeedMs: null, elevGainM: 0, laps: [] },
  jumps: [],
}

export const recordingSlice = createSlice({
  name: 'recording',
  initialState: IDLE_STATE,
  reducers: {
    recordingUpdated: (state, { payload: snapshot }) => ({ ...snapshot, isRecovered: state.isRecovered }),
    recordingRecovered: (state) => ({ ...state, isRecovered: true }),
    recoveryAcknowledged: (state) => ({ ...state, isRecovered: false }),
    recordingEnded: () => IDLE_STATE,
  },
  selectors: {
    selectRecording: (state) => state,
    selectRecordingSession: (state) => state.session,
    selectIsPaused: (state) => state.isPaused,
    selectIsGpsLost: (state) => state.isGpsLost,
    selectHasStorageError: (state) => state.hasStorageError,
    selectIsRecovered: (state) => state.isRecovered,
  },
})

export const { recordingUpdated, recordingRecovered, recoveryAcknowledged, recordingEnded } = recordingSlice.actions
export const {
  selectRecording,
  selectRecordingSession,
  selectIsPaused,
  selectIsGpsLost,
  selectHasStorageError,
  selectIsRecovered,
} = recordingSlice.selectors

/** @returns {'paused' | 'noGps' | 'recording'} */
export function getRideStatus({ isPaused, isGpsLost }) {
  if (isPaused) return 'paused'
  return isGpsLost ? 'noGps' : 'recording'
}
