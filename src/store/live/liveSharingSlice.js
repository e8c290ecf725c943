import { createSlice } from '@reduxjs/toolkit'

import { selectUserId } from '../auth/authSlice'
import { removeDeletedUser } from '../auth/userEntries'

/**
 * @typedef {object} SharedRide
 * @property {string} sessionId
 * @property {string} sportId
 * @property {string | null} token Null once the link of a finished ride is withdrawn.
 * @property {boolean} isLinkOn
 * @property {boolean} wasShared The server may have a report of it.
 * @property {number | null} endT
 * @property {object} [finalProgress] The fix and the totals at the finish.
 * @property {number} revision Counts the changes. The server has those up to `deliveredRevision`.
 * @property {number} deliveredRevision
 */

/** `token` is the link of the ride in progress, or else of the next ride. */
const DEFAULT_SHARING = { isSharing: false, showsInFeed: true, token: null, rides: {} }

/** Live sharing on this phone, by user id. It outlasts a sign-out, so that an undelivered change is not lost. */
export const liveSharingSlice = createSlice({
  name: 'liveSharing',
  initialState: {},
  reducers: {
    sharingInitialized(state, { payload: { userId, token } }) {
      state[userId] ??= { ...DEFAULT_SHARING, token }
    },
    sharingSwitched: reduceUserEntry((sharing, { isOn }) => {
      sharing.isSharing = isOn
      listOpenRides(sharing).forEach((ride) => changeRide(ride, { isLinkOn: isOn }))
      if (!isOn) withdrawFinishedLinks(sharing)
    }),
    feedSwitched: reduceUserEntry((sharing, { isOn }) => {
      sharing.showsInFeed = isOn
      sharing.isSharing ||= isOn && listOpenRides(sharing).some((ride) => ride.isLinkOn)
      listOpenRides(sharing).forEach((ride) => changeRide(ride, {}))
    }),
    linkEnabled: reduceUserEntry((sharing) =>
      listOpenRides(sharing).forEach((ride) => changeRide(ride, { isLinkOn: true })),
    ),
    linkReplaced: reduceUserEntry((sharing, { token }) => {
      sharing.token = token
      listOpenRides(sharing).forEach((ride) => changeRide(ride, { token }))
      withdrawFinishedLinks(sharing)
    }),
    /** A ride that is continued or recovered keeps the link that its viewers have. */
    rideStarted: reduceUserEntry((sharing, { sessionId, sportId }) => {
      sharing.rides[sessionId] ??= { sessionId, sportId, wasShared: false, revision: 0, deliveredRevision: 0 }
      const ride = sharing.rides[sessionId]
      sharing.token = ride.token ?? sharing.token
      changeRide(ride, { token: sharing.token, isLinkOn: ride.isLinkOn || sharing.isSharing, endT: null })
    }),
    rideFinished: reduceUserEntry((sharing, { sessionId, endT, finalProgress, nextToken }) => {
      const ride = sharing.rides[sessionId]
      if (ride.token === sharing.token) sharing.token = nextToken
      changeRide(ride, { endT, finalProgress })
    }),
    rideDeleted: reduceUserEntry((sharing, { sessionId }) => {
      if (sharing.rides[sessionId]) withdrawLink(sharing.rides[sessionId])
    }),
    revisionDelivered: reduceUserEntry((sharing, { sessionId, revision }) => {
      sharing.rides[sessionId].deliveredRevision = revision
    }),
    rideRemoved: reduceUserEntry((sharing, { sessionId }) => void delete sharing.rides[sessionId]),
  },
  extraReducers: removeDeletedUser,
})

export const liveSharingActions = liveSharingSlice.actions

export function selectLiveSharing(state, userId = selectUserId(state)) {
  return state.liveSharing[userId] ?? DEFAULT_SHARING
}

export function selectIsShownInFeed(state) {
  const { isSharing, showsInFeed } = selectLiveSharing(state)
  return isSharing && showsInFeed
}

/** Returns whether the server may hold an outdated state of `ride`. */
export function hasUndeliveredChange(ride) {
  return ride.wasShared && ride.revision !== ride.deliveredRevision
}

/** Returns a reducer that changes the sharing of `payload.userId`, unless that account has been deleted. */
function reduceUserEntry(changeSharing) {
  return (state, { payload }) => void (state[payload.userId] && changeSharing(state[payload.userId], payload))
}

function listOpenRides(sharing) {
  return Object.values(sharing.rides).filter((ride) => ride.endT === null)
}

function changeRide(ride, changes) {
  Object.assign(ride, changes)
  ride.wasShared ||= ride.isLinkOn
  ride.revision += 1
}

function withdrawFinishedLinks(sharing) {
  const linkedRides = Object.values(sharing.rides).filter((ride) => ride.endT !== null && ride.token !== null)
  linkedRides.forEach(withdrawLink)
}

function withdrawLink(ride) {
  changeRide(ride, { token: null, isLinkOn: false, finalProgress: undefined })
}
