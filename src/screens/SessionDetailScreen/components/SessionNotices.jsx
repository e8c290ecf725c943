import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { describeError } from '../../../i18n/describeError'
import { syncNow } from '../../../store/sync/syncThunks'
import { Banner } from '../../../ui'

/** Says why the server refused the session, and why its full track is missing. */
export function SessionNotices({ session, trackQuery }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isTrackMissing = session.pointCount > 0 && trackQuery.error && !trackQuery.currentData
  return (
    <>
      {session.syncError && (
        <Banner
          tone="error"
          icon="cloud-alert-outline"
          title={t('session.uploadRefused')}
          message={describeError(t, session.syncError)}
          onPress={() => dispatch(syncNow())}
        />
      )}
      {isTrackMissing && (
        <Banner
          tone="info"
          icon="cloud-download-outline"
          title={t('session.trackMissing')}
          message={t('session.trackMissingHint')}
          onPress={trackQuery.refetch}
        />
      )}
    </>
  )
}
