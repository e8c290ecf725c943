import { createSelector, createSlice } from '@reduxjs/toolkit'
import { createUserReducer, removeDeletedUser, selectUserEntry } from '../auth/userEntries'

/** `contacts` and `roles` are the server's. `changesById` holds each unsent contact, or null for a removal. */
const DEFAULT_ENTRY = { isLoaded: false, contacts: [], roles: [], changesById: {} }
const reduceUserEntry = createUserReducer(DEFAULT_ENTRY)

export const contactsSlice = createSlice({
  name: 'emergencyContacts',
  initialState: {},
  reducers: {
    contactsReceived: reduceUserEntry((entry, { contacts, roles }) =>
      Object.assign(entry, { isLoaded: true, contacts, roles }),
    ),
    contactChanged: reduceUserEntry((entry, { id, contact }) => (entry.changesById[id] = contact)),
    changeSettled: reduceUserEntry((entry, { id, contact, isAccepted }) => {
      if (isAccepted) entry.contacts = applyChanges(entry.contacts, { [id]: contact })
      if (JSON.stringify(entry.changesById[id]) === JSON.stringify(contact)) delete entry.changesById[id]
    }),
  },
  extraReducers: removeDeletedUser,
})

export const contactActions = contactsSlice.actions

export function selectContactsEntry(state, userId) {
  return selectUserEntry(state, contactsSlice, userId) ?? DEFAULT_ENTRY
}

/** The contacts as the rider last left them, with `isUnsent` on those that the server does not have yet. */
export const selectContacts = createSelector(selectContactsEntry, ({ contacts, changesById }) =>
  applyChanges(contacts, changesById).map((contact) => ({ ...contact, isUnsent: contact.id in changesById })),
)

export const selectSmsContacts = createSelector(selectContacts, (contacts) => contacts.filter(isSmsContact))

export const selectAppContacts = createSelector(selectContacts, (contacts) => contacts.filter(isAppContact))

/** The contacts that the server would alert now. A change that it does not have yet makes no difference. */
export const selectServerAppContacts = createSelector(selectContactsEntry, ({ contacts }) =>
  contacts.filter(isAppContact),
)

export function selectAlertedContactCount(state) {
  return selectContacts(state).filter((contact) => isSmsContact(contact) || isAppContact(contact)).length
}

function isSmsContact({ phoneNumber, appStatus }) {
  return phoneNumber !== null && appStatus !== 'declined'
}

function isAppContact({ appStatus }) {
  return appStatus === 'reachable'
}

function applyChanges(contacts, changesById) {
  const entries = [...contacts.map((contact) => [contact.id, contact]), ...Object.entries(changesById)]
  return [...new Map(entries).values()].filter(Boolean)
}
