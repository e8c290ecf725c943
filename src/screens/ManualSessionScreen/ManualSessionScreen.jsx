import { useTranslation } from 'react-i18next'

import { SessionLoader } from '../../ui/session/SessionLoader'
import { ManualSessionForm } from './components/ManualSessionForm'

/** Adds a session without GPS, of the route's `sportId` if given. With a `sessionId`, it edits that session. */
export function ManualSessionScreen({ route }) {
  const { t } = useTranslation()
  const { sessionId, sportId } = route.params ?? {}
  if (!sessionId) return <ManualSessionForm initialSportId={sportId} />
  return (
    <SessionLoader sessionId={sessionId} title={t('manualSession.editTitle')}>
      {({ session }) => <ManualSessionForm session={session} />}
    </SessionLoader>
  )
}
