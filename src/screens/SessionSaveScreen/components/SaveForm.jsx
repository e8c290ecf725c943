import { useEffect, useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { getSport } from '../../../domain/sports'
import { selectRecordingSession } from '../../../store/recording/recordingSlice'
import { Banner, Button, ConfirmSheet, Screen } from '../../../ui'
import { SafetyBanners } from '../../../ui/safety/SafetyBanners'
import {
  convertToFormValues,
  convertToSessionFields,
  SessionDetailsFields,
} from '../../../ui/session/SessionDetailsFields'
import { useFormatters } from '../../../ui/useFormatters'
import { useDraftActions } from '../useDraftActions'
import { usePreparedRide } from '../usePreparedRide'
import { RideSummary } from './RideSummary'
import { TrimProposal } from './TrimProposal'

export function SaveForm({ session, track, suggestedSpot }) {
  const { t } = useTranslation()
  const sport = getSport(session.sportId)
  const { formatDateTime } = useFormatters(sport)
  const isRecordingAnotherRide = useSelector((state) => selectRecordingSession(state) !== null)
  const { control, handleSubmit, getValues, setValue, formState } = useForm({
    defaultValues: convertToFormValues(session),
  })
  const { saveDraft, isSaving, continueDraft, discardDraft } = useDraftActions(session.id, getValues)
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false)
  const [isTrimmed, setIsTrimmed] = useState(false)
  const { trace, trimmedRide } = usePreparedRide(track, sport)

  const isSpotChosen = Boolean(session.spotId || formState.touchedFields.spot)
  useEffect(() => {
    if (suggestedSpot && !isSpotChosen) setValue('spot', { id: suggestedSpot.id, name: suggestedSpot.name })
  }, [suggestedSpot, isSpotChosen, setValue])

  const submitForm = handleSubmit((values) =>
    saveDraft({ ...convertToSessionFields(values), ...(isTrimmed && { track: trimmedRide.track }) }),
  )

  return (
    <Screen
      title={t('sessionSave.title')}
      subtitle={`${t(`sports.${sport.id}`)} · ${formatDateTime(session.startAt, session.timeZone)}`}
      footer={<Button label={t('sessionSave.save')} isLoading={isSaving} onPress={submitForm} />}
    >
      <SafetyBanners />
      <RideSummary
        session={session}
        trace={isTrimmed ? trimmedRide.trace : trace}
        summary={isTrimmed ? trimmedRide.summary : null}
        sport={sport}
      />
      {track.points.length === 0 && (
        <Banner
          icon="crosshairs-off"
          title={t('sessionSave.noPoints.title')}
          message={t('sessionSave.noPoints.message')}
        />
      )}
      {trimmedRide && (
        <TrimProposal
          endT={trimmedRide.track.segments.at(-1).endT}
          timeZone={session.timeZone}
          isAccepted={isTrimmed}
          onChange={setIsTrimmed}
        />
      )}
      <SessionDetailsFields
        control={control}
        draftId={session.id}
        position={track.points[0]}
        titlePlaceholder={t(`sports.${sport.id}`)}
      />
      <View style={styles.actions}>
        {!isRecordingAnotherRide && (
          <Button
            variant="secondary"
            size="small"
            icon="play"
            label={t('sessionSave.continue')}
            onPress={continueDraft}
          />
        )}
        <Button
          variant="dangerText"
          size="small"
          icon="delete-outline"
          label={t('sessionSave.discard')}
          onPress={() => setIsConfirmingDiscard(true)}
        />
      </View>
      <ConfirmSheet
        isDestructive
        isVisible={isConfirmingDiscard}
        title={t('sessionSave.confirmDiscard.title')}
        message={t('sessionSave.confirmDiscard.message')}
        confirmLabel={t('sessionSave.confirmDiscard.confirm')}
        onConfirm={discardDraft}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: 8 },
})
