import { createSlice } from '@reduxjs/toolkit'

export const toastSlice = createSlice({
  name: 'toast',
  initialState: { message: null },
  reducers: {
    toastShown: (_state, { payload: message }) => ({ message }),
    toastDismissed: () => ({ message: null }),
  },
  selectors: { selectToastMessage: (state) => state.message },
})

export const { toastShown, toastDismissed } = toastSlice.actions
export const { selectToastMessage } = toastSlice.selectors
