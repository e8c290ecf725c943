import { skipToken } from '@reduxjs/toolkit/query'
import { useTranslation } from 'react-i18next'

import { useGetLocalSessionQuery } from '../../store/sessions/sessionsApi'
import { ErrorState, Screen, Skeleton } from '../../ui'
import { ManualSessionForm } from './components/ManualSessionForm'

/** Adds a session without GPS, of the route's `sportId` if given. With a `sessionId`, it edits that session. */
export function ManualSessionScreen({ route }) {
  const { t } = useTranslation()
  const { sessionId, sportId } = route.params ?? {}
  const { currentData: session, error, isFetching, refetch } = useGetLocalSessionQuery(sessionId ?? skipToken)

  if (!sessionId || session) return <ManualSessionForm key={sessionId} session={session} initialSportId={sportId} />
  return (
    <Screen title={t('manualSession.editTitle')}>
      {isFetching ? (
        <Skeleton heights={[162, 58, 58, 58, 108]} />
      ) : (
        <ErrorState error={error ?? { code: 'not_found' }} onRetry={refetch} />
      )}
    </Screen>
  )
}
