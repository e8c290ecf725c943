import { startAccountSync } from './account/accountSync'
import { startAccountWipes } from './account/accountWipe'
import { startLanguageSync } from './account/languageSync'
import { startRefetchOnReconnect } from './api/baseApi'
import { startCacheReset } from './auth/authThunks'
import { startRevocationRetry } from './auth/signOut'
import { startBugReportUploads } from './bugReports/bugReportQueue'
import { startReactionUpdates } from './community/reactions'
import { startLinkReservation } from './live/linkReservation'
import { startLiveRideUpdates } from './live/liveRidesApi'
import { startLiveSharing } from './live/startLiveSharing'
import { startMediaUploads } from './media/mediaUploads'
import { startConversationSync } from './messages/conversationSync'
import { startMessageOutbox } from './messages/messageOutbox'
import { startNotifications } from './notifications/notificationsApi'
import { startRealtimeClient } from './realtime/realtimeClient'
import { startRideRecovery } from './recording/recordingThunks'
import { startCheckInMonitor } from './safety/checkInThunks'
import { startContactSync } from './safety/contactSync'
import { startSafetyDelivery } from './safety/safetyDelivery'
import { startSosTicker } from './safety/sosThunks'
import { startSpotDownloads } from './spots/spotDownloads'
import { startSync } from './sync/syncThunks'

/**
 * Thunks that are dispatched and awaited once, in order, after the stored state is loaded and before the first screen.
 * Each starts a process that lives outside React, and must not wait for the network.
 */
export const STARTUP_TASKS = [
  startLanguageSync,
  startAccountWipes,
  startCacheReset,
  startRefetchOnReconnect,
  startSpotDownloads,
  startSync,
  startMediaUploads,
  startRealtimeClient,
  startRideRecovery,
  startLiveSharing,
  startLinkReservation,
  startLiveRideUpdates,
  startContactSync,
  startCheckInMonitor,
  startSafetyDelivery,
  startSosTicker,
  startAccountSync,
  startRevocationRetry,
  startBugReportUploads,
  startNotifications,
  startReactionUpdates,
  startConversationSync,
  startMessageOutbox,
]
