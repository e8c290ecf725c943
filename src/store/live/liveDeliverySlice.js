import { createSlice } from '@reduxjs/toolkit'

/** How the last report ended: `error` is an ApiError, or null if it reached the server. */
export const liveDeliverySlice = createSlice({
  name: 'liveDelivery',
  initialState: { error: null },
  reducers: {
    deliverySettled(state, { payload: error }) {
      state.error = error
    },
  },
  selectors: { selectDeliveryError: (state) => state.error },
})

export const { deliverySettled } = liveDeliverySlice.actions
export const { selectDeliveryError } = liveDeliverySlice.selectors
