import { addListener, isAnyOf } from '@reduxjs/toolkit'

import { MINUTE_MS } from '../../domain/durations'
import { describeError } from '../../i18n/describeError'
import { requestApi } from '../api/requestApi'
import { isRetryableError } from '../api/sendApiRequest'
import { dispatchForUser } from '../auth/userEntries'
import { matchRealtimeEvent, realtimeConnected } from '../realtime/realtimeActions'
import { createRetryLoop } from '../sync/createRetryLoop'
import { toastShown } from '../toast/toastSlice'
import { contactActions, selectContactsEntry } from './contactsSlice'
import { sosActions } from './sosSlice'

const REFRESH_INTERVAL_MS = 15 * MINUTE_MS

const isSyncTrigger = isAnyOf(contactActions.contactChanged, realtimeConnected, matchRealtimeEvent('contacts.update'))

/** `contact` has the fields of the API's EmergencyContactView. It applies on the phone at once, offline too. */
export function saveContact(contact) {
  return dispatchForUser(contactActions.contactChanged, { id: contact.id, contact })
}

export function removeContact(id) {
  return dispatchForUser(contactActions.contactChanged, { id, contact: null })
}

/** Resolves to whether the phone and the server now agree. */
export function refreshContacts() {
  return (_dispatch, _getState, { contactSync }) => contactSync.wake()
}

export function startContactSync() {
  return (dispatch, getState, extra) => {
    async function sendChange({ userId, id, contact }) {
      const request = contact
        ? { method: 'PUT', body: { name: contact.name, phoneNumber: contact.phoneNumber, riderId: contact.riderId } }
        : { method: 'DELETE' }
      const { error } = await dispatch(requestApi({ ...request, url: `/api/emergency-contacts/${id}`, userId }))
      if (error && isRetryableError(error)) throw error
      dispatch(contactActions.changeSettled({ userId, id, contact, isAccepted: !error }))
      if (error) dispatch(toastShown(describeError(extra.i18n.t, error)))
      else if (contact?.riderId) dispatch(sosActions.resendRequested({ userId }))
    }

    async function runAttempt(userId) {
      const { changesById } = selectContactsEntry(getState(), userId)
      for (const [id, contact] of Object.entries(changesById)) await sendChange({ userId, id, contact })
      const { data, error } = await dispatch(requestApi({ url: '/api/emergency-contacts', userId }))
      if (error) throw error
      dispatch(contactActions.contactsReceived({ userId, ...data }))
    }

    extra.contactSync = dispatch(createRetryLoop({ runAttempt, idleIntervalMs: REFRESH_INTERVAL_MS }))
    dispatch(addListener({ matcher: isSyncTrigger, effect: () => void extra.contactSync.wake() }))
  }
}
