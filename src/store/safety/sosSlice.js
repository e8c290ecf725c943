import { createSelector, createSlice } from '@reduxjs/toolkit'
import { createUserReducer, removeDeletedUser, selectUserEntry } from '../auth/userEntries'

const COUNTDOWN_MS = 5000

/**
 * @typedef {object} Sos
 * @property {string} id The idempotency key of its request.
 * @property {'countdown' | 'active' | 'safe'} phase
 * @property {number} startT When the rider pressed SOS.
 * @property {{ t: number, lat: number, lon: number, accuracyM: number } | null} position
 * @property {string} [sessionId]
 * @property {string} [trackingToken]
 * @property {'pending' | 'opened' | 'failed' | 'noRecipients'} smsStatus
 * @property {number} revision Counts the changes. The server has those up to `deliveredRevision`.
 * @property {number} deliveredRevision
 * @property {boolean} hasFailed The last request got no confirmation.
 * @property {{ riderId: string, hasPush: boolean, mailStatus: string }[] | null} recipients Null until confirmed.
 * @property {string[]} allClearRiderIds Those whom the server has told that the rider is safe.
 * @property {{ alertId: string, occurredAt: string } | null} laterSos While it is open, nobody is told that.
 */

/** `items` are oldest first. */
const DEFAULT_ENTRY = { items: [] }
const NEW_SOS = {
  phase: 'countdown',
  position: null,
  smsStatus: 'pending',
  revision: 0,
  deliveredRevision: 0,
  hasFailed: false,
  recipients: null,
  allClearRiderIds: [],
  laterSos: null,
}
const reduceUserEntry = createUserReducer(DEFAULT_ENTRY)

export const sosSlice = createSlice({
  name: 'sos',
  initialState: {},
  reducers: {
    countdownStarted: reduceUserEntry((entry, { id, startT }) => {
      const hasOpenSos = entry.items.length > 0 && isSosOpen(entry.items.at(-1))
      const unsettledItems = hasOpenSos ? entry.items : entry.items.filter(isUndelivered)
      entry.items = [...unsettledItems, { ...NEW_SOS, id, startT }]
    }),
    countdownCancelled: reduceUserEntry(
      (entry) => (entry.items = entry.items.filter((sos) => sos.phase !== 'countdown')),
    ),
    sosActivated: reduceSos((sos, { changes }) => Object.assign(sos, changes, { phase: 'active', revision: 1 })),
    positionFound: reduceSos((sos, { position }) => {
      sos.position = position
      if (sos.phase === 'active') sos.revision += 1
    }),
    smsStatusChanged: reduceSos((sos, { smsStatus }) => (sos.smsStatus = smsStatus)),
    /** The server then alerts the contacts that do not have the SOS yet, and reports what other phones have done. */
    resendRequested: reduceUserEntry((entry) => {
      const sos = entry.items.at(-1)
      if (sos?.phase === 'active' || sos?.laterSos) sos.revision += 1
    }),
    /** It also ends the later SOS of another phone, once the screen has shown that one. */
    safeDeclared: reduceUserEntry((entry) => {
      const laterSos = entry.items.at(-1)?.laterSos
      if (laterSos) {
        const otherItems = entry.items.filter(({ id }) => id !== laterSos.alertId)
        const startT = Date.parse(laterSos.occurredAt)
        entry.items = [...otherItems, { ...NEW_SOS, id: laterSos.alertId, startT, phase: 'active' }]
      }
      endActiveItems(entry.items)
    }),
    sosDelivered: reduceUserEntry((entry, { id, revision, receipt: { isEnded, ...receipt } }) => {
      const index = entry.items.findIndex((sos) => sos.id === id)
      if (index < 0) return
      Object.assign(entry.items[index], receipt, { deliveredRevision: revision, hasFailed: false })
      if (isEnded) endActiveItems(entry.items.slice(0, index + 1))
    }),
    deliveryFailed: reduceSos((sos) => (sos.hasFailed = true)),
  },
  extraReducers: removeDeletedUser,
})

export const sosActions = sosSlice.actions

export function selectSosItems(state, userId) {
  return (selectUserEntry(state, sosSlice, userId) ?? DEFAULT_ENTRY).items
}

/** @returns {Sos | null} */
export function selectLatestSos(state) {
  return selectSosItems(state).at(-1) ?? null
}

/** "I am safe" ends every open SOS, so it goes to the recipients of any of them. */
export const selectAllClearRiderIds = createSelector(selectSosItems, (items) => [
  ...new Set(items.flatMap((sos) => sos.allClearRiderIds)),
])

export function selectHasRecipients(state) {
  return selectSosItems(state).some((sos) => sos.recipients?.length > 0)
}

/** Returns whether contacts still take the rider to need help, apart from a change that is not delivered yet. */
export function isSosOpen(sos) {
  return sos.phase !== 'safe' || sos.laterSos !== null
}

export function selectHasUndeliveredSos(state) {
  return selectSosItems(state).some(isUndelivered)
}

export function pickPosition({ t, lat, lon, accuracyM }) {
  return { t, lat, lon, accuracyM }
}

/** Takes an SOS or a check-in. */
export function isUndelivered({ revision, deliveredRevision }) {
  return revision !== deliveredRevision
}

/** The absolute value keeps a clock that was set back from extending the countdown. */
export function getRemainingSec(sos, nowT) {
  return Math.max(0, Math.ceil((COUNTDOWN_MS - Math.abs(nowT - sos.startT)) / 1000))
}

function endActiveItems(items) {
  const activeItems = items.filter((sos) => sos.phase === 'active')
  activeItems.forEach((sos) => Object.assign(sos, { phase: 'safe', revision: sos.revision + 1 }))
}

function reduceSos(changeSos) {
  return reduceUserEntry((entry, payload) => {
    const sos = entry.items.find(({ id }) => id === payload.id)
    if (sos) changeSos(sos, payload)
  })
}
