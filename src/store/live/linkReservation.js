import { addListener } from '@reduxjs/toolkit'

import { requestApi } from '../api/requestApi'
import { isRetryableError } from '../api/sendApiRequest'
import { createRetryLoop } from '../sync/createRetryLoop'
import { selectLiveSharing } from './liveSharingSlice'

/** The startup task: reserves the link before its ride, so that a recipient cannot bind it to a ride of their own. */
export function startLinkReservation() {
  return (dispatch, getState) => {
    let sentToken = null

    async function runAttempt(userId) {
      const token = selectShareableToken(getState())
      if (token === null || token === sentToken) return true
      const { error } = await dispatch(
        requestApi({ url: '/api/tracking-links', method: 'POST', body: { token }, userId }),
      )
      if (error && isRetryableError(error)) return false
      // The first report of the ride gets the same error, and shows it.
      sentToken = token
      return true
    }

    const { wake } = dispatch(createRetryLoop({ runAttempt }))
    const hasTokenChanged = (_action, state, previousState) =>
      selectShareableToken(state) !== selectShareableToken(previousState)
    dispatch(addListener({ predicate: hasTokenChanged, effect: () => void wake() }))
  }
}

function selectShareableToken(state) {
  const { isSharing, token } = selectLiveSharing(state)
  return isSharing ? token : null
}
