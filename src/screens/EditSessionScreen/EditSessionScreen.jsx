import { useController, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { getSport } from '../../domain/sports'
import { useGetLocalTrackQuery, useUpdateSessionMutation } from '../../store/sessions/sessionsApi'
import { Button, Card, Screen, useToast } from '../../ui'
import { convertToFormValues, listChangedFields, SessionDetailsFields } from '../../ui/session/SessionDetailsFields'
import { SessionLoader } from '../../ui/session/SessionLoader'
import { SportPickerRow } from '../../ui/sports/SportPickerRow'
import { useDiscardPrompt } from '../../ui/useDiscardPrompt'
import { JumpsField } from './components/JumpsField'

export function EditSessionScreen({ route, navigation }) {
  const { t } = useTranslation()
  return (
    <SessionLoader sessionId={route.params.sessionId} title={t('editing.editTitle')}>
      {({ session }) => <SessionEditor session={session} onDone={navigation.goBack} />}
    </SessionLoader>
  )
}

function SessionEditor({ session, onDone }) {
  const { t } = useTranslation()
  const { showMessage, showError } = useToast()
  const [updateSession] = useUpdateSessionMutation()
  const hasJumps = session.jumps.length > 0
  const { currentData: track } = useGetLocalTrackQuery(session.id, { skip: !hasJumps })
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { ...convertToFormValues(session), sportId: session.sportId, deletedJumpIds: [] },
  })
  const { discardSheet, allowLeaving } = useDiscardPrompt(formState.isDirty)
  const sportField = useController({ control, name: 'sportId' }).field
  const sport = getSport(sportField.value)
  const firstVertex = session.preview[0]?.[0]

  const saveChanges = async (values) => {
    const changes = listChangedFields(values, formState.defaultValues)
    if (values.deletedJumpIds.length > 0) {
      changes.baseTrackId = track.trackId
      changes.track = { ...track, jumps: track.jumps.filter(({ id }) => !values.deletedJumpIds.includes(id)) }
    }
    const { error } = await updateSession({ id: session.id, ...changes })
    if (error) return showError(error)
    showMessage(t('editing.saved'))
    allowLeaving()
    return onDone()
  }

  const footer = (
    <Button
      label={t('common.save')}
      disabled={!formState.isDirty}
      isLoading={formState.isSubmitting}
      onPress={handleSubmit(saveChanges)}
    />
  )
  return (
    <Screen title={t('editing.editTitle')} footer={footer}>
      <Card isFlush>
        <SportPickerRow title={t('logbook.sport')} value={sport.id} onChange={sportField.onChange} />
      </Card>
      <SessionDetailsFields
        control={control}
        position={firstVertex && { lon: firstVertex[0], lat: firstVertex[1] }}
        titlePlaceholder={t(`sports.${sport.id}`)}
      />
      {hasJumps && <JumpsField control={control} session={session} sport={sport} isDisabled={!track} />}
      {discardSheet}
    </Screen>
  )
}
