import { useTranslation } from 'react-i18next'

import { useGetDraftQuery } from '../../store/recording/recordingApi'
import { useNearestSpots } from '../../store/spots/useNearestSpots'
import { EmptyState, ErrorState, Screen, Skeleton } from '../../ui'
import { SaveForm } from './components/SaveForm'

export function SessionSaveScreen({ route }) {
  const { t } = useTranslation()
  const { currentData: draft, error, isFetching, refetch } = useGetDraftQuery(route.params.sessionId)
  const { suggestedSpot } = useNearestSpots(draft?.track.points[0] ?? null)

  if (draft) return <SaveForm key={draft.session.id} {...draft} suggestedSpot={suggestedSpot} />
  return (
    <Screen title={t('sessionSave.title')}>
      {isFetching && <Skeleton heights={[290, 58, 108, 92]} />}
      {error && <ErrorState error={error} onRetry={refetch} />}
      {draft === null && <EmptyState icon="check" message={t('sessionSave.gone')} />}
    </Screen>
  )
}
