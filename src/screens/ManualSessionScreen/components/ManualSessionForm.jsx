import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { getSport } from '../../../domain/sports'
import { buildManualTrack } from '../../../domain/track/buildManualTrack'
import { getUnits } from '../../../domain/units/units'
import { useServices } from '../../../services/ServicesContext'
import { selectUser } from '../../../store/auth/authSlice'
import { selectSuggestedSportIds } from '../../../store/recording/recentSportsSlice'
import { useCreateSessionMutation, useUpdateSessionMutation } from '../../../store/sessions/sessionsApi'
import { Button, Screen, SectionHeader, useToast } from '../../../ui'
import {
  convertToFormValues,
  convertToSessionFields,
  listChangedFields,
  SessionDetailsFields,
} from '../../../ui/session/SessionDetailsFields'
import { useDiscardPrompt } from '../../../ui/useDiscardPrompt'
import {
  buildBlankValues,
  buildStoredValues,
  moveJumps,
  parseAmount,
  parseDurationMs,
} from '../../../ui/session/manualSessionValues'
import { useFormatters } from '../../../ui/useFormatters'
import { AmountFields } from './AmountFields'
import { SportAndStartFields } from './SportAndStartFields'

/** Edits `session`, or creates one if it is undefined. */
export function ManualSessionForm({ session, initialSportId }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const toast = useToast()
  const { clock, locale } = useServices()
  const user = useSelector(selectUser)
  const [suggestedSportId] = useSelector(selectSuggestedSportIds)
  const [createSession] = useCreateSessionMutation()
  const [updateSession] = useUpdateSessionMutation()
  const [baseTrackId] = useState(session?.trackId)
  const storedFormatters = useFormatters(session && getSport(session.sportId))
  const getDistanceUnitM = (id) => getUnits(user, getSport(id).surface).distance.size

  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      sportId: session?.sportId ?? initialSportId ?? suggestedSportId,
      ...(session ? buildStoredValues(session, storedFormatters) : buildBlankValues(clock.now())),
      ...convertToFormValues(session ?? { visibility: user.defaultVisibility }),
    },
  })
  const { isDirty, dirtyFields, isSubmitting } = formState
  const sportId = useWatch({ control, name: 'sportId' })
  const { discardSheet, allowLeaving } = useDiscardPrompt(isDirty)

  // The fields show rounded figures, so an unchanged field keeps its stored value.
  function buildChangedTrack(values) {
    const distanceUnitM = getDistanceUnitM(sportId)
    const keepsDuration = session && !dirtyFields.hours && !dirtyFields.minutes
    const keepsDistance = session && !dirtyFields.distance && distanceUnitM === getDistanceUnitM(session.sportId)
    if (keepsDuration && keepsDistance && !dirtyFields.startT) return null
    const times = {
      startT: values.startT,
      durationMs: keepsDuration ? Math.round(session.movingSec * 1000) : parseDurationMs(values),
    }
    return buildManualTrack({
      ...times,
      // A ride that was recorded without a GPS fix can have jumps.
      jumps: session && moveJumps(session, times),
      distanceM: keepsDistance ? session.distanceM : parseAmount(values.distance) * distanceUnitM,
    })
  }

  const submitForm = handleSubmit(async (values) => {
    const track = buildChangedTrack(values)
    const { data: createdId, error } = await (session
      ? updateSession({ id: session.id, ...listChangedFields(values, formState.defaultValues), track, baseTrackId })
      : createSession({
          source: 'manual',
          timeZone: locale.getTimeZone(),
          sportId,
          track,
          ...convertToSessionFields(values),
        }))
    if (error) return toast.showError(error)
    allowLeaving()
    if (session) navigation.goBack()
    else navigation.replace('SessionDetail', { sessionId: createdId })
  })

  return (
    <Screen
      title={session ? t('manualSession.editTitle') : t('manualSession.title')}
      footer={<Button label={t('manualSession.save')} isLoading={isSubmitting} onPress={submitForm} />}
    >
      <SportAndStartFields control={control} />
      <AmountFields control={control} sport={getSport(sportId)} />
      <SectionHeader title={t('manualSession.details')} />
      <SessionDetailsFields control={control} titlePlaceholder={t(`sports.${sportId}`)} />
      {discardSheet}
    </Screen>
  )
}
