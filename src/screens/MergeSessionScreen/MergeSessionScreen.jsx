import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { findMergeRefusal } from '../../domain/track/editTrack'
import { useGetAdjacentSessionsQuery, useMergeSessionsMutation } from '../../store/sessions/sessionsApi'
import { AppText, Button, EmptyState, ErrorState, Screen, Skeleton, useToast } from '../../ui'
import { SessionLoader } from '../../ui/session/SessionLoader'
import { SessionRow } from '../../ui/session/SessionRow'
import { MergeCandidate } from './components/MergeCandidate'

export function MergeSessionScreen({ route, navigation }) {
  const { t } = useTranslation()
  const { showMessage, showError } = useToast()
  const [mergeSessions, { isLoading }] = useMergeSessionsMutation()
  const { sessionId } = route.params

  const submitMerge = async (otherId) => {
    const { data: mergedId, error } = await mergeSessions({ id: sessionId, otherId })
    if (error) return showError(error)
    showMessage(t('editing.mergeDone'))
    return navigation.popTo('SessionDetail', { sessionId: mergedId })
  }

  return (
    <SessionLoader sessionId={sessionId} title={t('editing.mergeTitle')}>
      {({ session }) => <MergeEditor session={session} isMerging={isLoading} onMerge={submitMerge} />}
    </SessionLoader>
  )
}

function MergeEditor({ session, isMerging, onMerge }) {
  const { t } = useTranslation()
  const { data, error, refetch } = useGetAdjacentSessionsQuery(session.id)
  const [chosenId, setChosenId] = useState(null)
  const candidates = [data?.previous, data?.next].filter(Boolean)
  const allowedIds = candidates.filter((other) => !findMergeRefusal(session, other)).map(({ id }) => id)
  const selectedId = allowedIds.includes(chosenId) ? chosenId : allowedIds[0]

  const renderCandidate = (other, label) =>
    other && (
      <MergeCandidate
        label={label}
        session={other}
        refusal={findMergeRefusal(session, other)}
        isSelected={other.id === selectedId}
        onSelect={() => setChosenId(other.id)}
      />
    )
  const footer = candidates.length > 0 && (
    <Button
      icon="call-merge"
      label={t('editing.mergeAction')}
      disabled={!selectedId}
      isLoading={isMerging}
      onPress={() => onMerge(selectedId)}
    />
  )

  return (
    <Screen title={t('editing.mergeTitle')} footer={footer}>
      <SessionRow session={session} />
      {error && <ErrorState error={error} onRetry={refetch} />}
      {!error && !data && <Skeleton heights={[120, 120]} />}
      {data && candidates.length === 0 && <EmptyState icon="call-merge" message={t('editing.noNeighbor')} />}
      {renderCandidate(data?.previous, t('editing.previousSession'))}
      {renderCandidate(data?.next, t('editing.nextSession'))}
      {selectedId && (
        <AppText variant="caption" color="textSecondary">
          {t('editing.mergeHint')}
        </AppText>
      )}
    </Screen>
  )
}
