import { useTranslation } from 'react-i18next'

import { EmptyState, ErrorState, Screen, Skeleton } from '../../ui'
import { SessionPage } from './components/SessionPage'
import { useSessionData } from './useSessionData'

export function SessionDetailScreen({ route }) {
  const { t } = useTranslation()
  const { isLocal, sessionQuery, trackQuery } = useSessionData(route.params.sessionId)
  const { currentData: session, error, refetch } = sessionQuery
  const isUnavailable = error?.status === 404

  if (session && !isUnavailable) {
    return <SessionPage key={session.id} session={session} trackQuery={trackQuery} isEditable={isLocal} />
  }
  return (
    <Screen title={t('session.title')}>
      {isUnavailable && <EmptyState icon="eye-off-outline" message={t('session.unavailable')} />}
      {error && !isUnavailable && <ErrorState error={error} onRetry={refetch} />}
      {!error && <Skeleton heights={[240, 56, 140, 200]} />}
    </Screen>
  )
}
