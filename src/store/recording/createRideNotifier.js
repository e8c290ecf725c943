import { getSport } from '../../domain/sports'
import { createFormatters } from '../../i18n/createFormatters'
import { selectIsTokenRevoked, selectUser } from '../auth/authSlice'
import { getRideStatus, selectHasStorageError, selectIsGpsLost, selectRecording } from './recordingSlice'

// The system advances the timer itself, and throttles updates of a Live Activity.
const LOCK_SCREEN_INTERVAL_MS = 5000
const ALERT_VIBRATION_MS = 800

const SELECTORS_BY_ALERT_ID = {
  gpsLost: selectIsGpsLost,
  signedOut: selectIsTokenRevoked,
  storageError: selectHasStorageError,
}

/** Reports one ride outside the app's screens: lock-screen progress, vibration and local alerts. */
export function createRideNotifier({ services: { clock, liveStatus, vibration }, i18n }) {
  const activeAlertIds = new Set()
  let shownStatus = null
  let shownT = 0

  function updateAlert(id, isActive) {
    if (isActive === activeAlertIds.has(id)) return
    if (isActive) {
      activeAlertIds.add(id)
      vibration.vibrate(ALERT_VIBRATION_MS)
      liveStatus.showAlert({
        id,
        title: i18n.t(`counter.alerts.${id}.title`),
        body: i18n.t(`counter.alerts.${id}.message`),
        link: 'counter',
      })
    } else {
      activeAlertIds.delete(id)
      liveStatus.dismissAlert(id)
    }
  }

  function updateLockScreen(recording, user) {
    const status = getRideStatus(recording)
    if (status === shownStatus && Math.abs(clock.now() - shownT) < LOCK_SCREEN_INTERVAL_MS) return
    shownStatus = status
    shownT = clock.now()
    liveStatus.show(buildLockScreenContent({ recording, status, user, i18n }))
  }

  return {
    update(state) {
      Object.entries(SELECTORS_BY_ALERT_ID).forEach(([id, selectIsActive]) => updateAlert(id, selectIsActive(state)))
      updateLockScreen(selectRecording(state), selectUser(state))
    },
    clear() {
      Object.keys(SELECTORS_BY_ALERT_ID).forEach((id) => updateAlert(id, false))
      liveStatus.hide()
    },
  }
}

/** @returns {import('../../services/interfaces/device').LiveStatusContent} */
function buildLockScreenContent({ recording: { session, isPaused, totals, speedMs }, status, user, i18n }) {
  const { t, language } = i18n
  const formatters = createFormatters({ user, sport: getSport(session.sportId), t, language })
  return {
    sportName: t(`sports.${session.sportId}`),
    stateText: t(`counter.status.${status}`),
    isPaused,
    movingSec: totals.movingSec,
    timeLabel: t('counter.metrics.time'),
    distanceLabel: t('counter.metrics.distance'),
    distanceText: formatters.formatDistance(totals.distanceM).text,
    speedLabel: formatters.showsPace ? t('counter.metrics.pace') : t('counter.metrics.speed'),
    speedText: formatters.formatSpeedOrPace(speedMs).text,
  }
}
