import { accountChangesSlice } from './account/accountChangesSlice'
import { accountWipesSlice } from './account/accountWipe'
import { baseApi } from './api/baseApi'
import { appLinksSlice } from './appLinks/appLinksSlice'
import { authSlice } from './auth/authSlice'
import { localApi } from './db/localApi'
import { mapPreferencesSlice } from './map/mapPreferencesSlice'
import { conversationsSlice } from './messages/conversationsSlice'
import { liveDeliverySlice } from './live/liveDeliverySlice'
import { liveSharingSlice } from './live/liveSharingSlice'
import { recentSportsSlice } from './recording/recentSportsSlice'
import { recordingSlice } from './recording/recordingSlice'
import { checkInsSlice } from './safety/checkInsSlice'
import { contactsSlice } from './safety/contactsSlice'
import { sosSlice } from './safety/sosSlice'
import { toastSlice } from './toast/toastSlice'

/** These survive a restart. */
export const PERSISTED_SLICES = [
  authSlice,
  recentSportsSlice,
  accountChangesSlice,
  mapPreferencesSlice,
  accountWipesSlice,
  liveSharingSlice,
  contactsSlice,
  sosSlice,
  checkInsSlice,
]

export const TRANSIENT_SLICES = [
  baseApi,
  localApi,
  toastSlice,
  recordingSlice,
  appLinksSlice,
  conversationsSlice,
  liveDeliverySlice,
]
