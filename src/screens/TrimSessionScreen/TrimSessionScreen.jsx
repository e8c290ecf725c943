import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { getSport } from '../../domain/sports'
import { trimTrack } from '../../domain/track/editTrack'
import { findImplausibleEnd } from '../../domain/track/findImplausibleEnd'
import { useUpdateSessionMutation } from '../../store/sessions/sessionsApi'
import { Banner, Button, Card, ConfirmSheet, Screen, useToast } from '../../ui'
import { RangeMap } from '../../ui/session/RangeMap'
import { RangeSummary } from '../../ui/session/RangeSummary'
import { SessionLoader } from '../../ui/session/SessionLoader'
import { TimeStepper } from '../../ui/session/TimeStepper'
import { TrackChart } from '../../ui/session/TrackChart'

export function TrimSessionScreen({ route, navigation }) {
  const { t } = useTranslation()
  return (
    <SessionLoader needsTrack sessionId={route.params.sessionId} title={t('editing.trimTitle')}>
      {(data) => <TrimEditor {...data} onDone={navigation.goBack} />}
    </SessionLoader>
  )
}

function TrimEditor({ session, track, profile, onDone }) {
  const { t } = useTranslation()
  const { showMessage, showError } = useToast()
  const [updateSession, { isLoading }] = useUpdateSessionMutation()
  const [isConfirming, setIsConfirming] = useState(false)
  const sport = getSport(session.sportId)
  const { timeline } = profile
  const { timeZone } = session
  const [proposedEndT] = useState(() => findImplausibleEnd(profile.trace.speedSamples, sport))
  const [range, setRange] = useState({ startT: timeline.getTime(0), endT: proposedEndT ?? timeline.getTime(1) })
  const keptRatio = timeline.getRatio(range.endT) - timeline.getRatio(range.startT)

  const moveStart = (startT) => setRange(({ endT }) => ({ startT: Math.min(startT, endT), endT }))
  const moveEnd = (endT) => setRange(({ startT }) => ({ startT, endT: Math.max(startT, endT) }))
  const isDraggingStartRef = useRef(true)
  const isNearerToStart = (touchT) => timeline.getRatio(touchT) < timeline.getRatio(range.startT) + keptRatio / 2
  const selectNearestHandle = (touchT) => {
    isDraggingStartRef.current = isNearerToStart(touchT)
  }

  const submitTrim = async () => {
    const trimmedTrack = trimTrack(track, range, profile.pointTimes)
    if (!trimmedTrack) return showMessage(t('editing.emptyTrim'))
    const { error } = await updateSession({ id: session.id, track: trimmedTrack, baseTrackId: track.trackId })
    if (error) return showError(error)
    showMessage(t('editing.trimDone'))
    return onDone()
  }

  const footer = (
    <Button
      label={t('editing.trimAction')}
      disabled={keptRatio === 0 || keptRatio === 1}
      isLoading={isLoading}
      onPress={() => setIsConfirming(true)}
    />
  )
  return (
    <Screen title={t('editing.trimTitle')} subtitle={t('editing.trimHint')} footer={footer}>
      {proposedEndT !== null && <Banner icon="car-outline" message={t('editing.trimProposal')} />}
      <RangeMap
        profile={profile}
        sport={sport}
        {...range}
        markerTimes={[range.startT, range.endT]}
        onPressTime={(pressT) => (isNearerToStart(pressT) ? moveStart(pressT) : moveEnd(pressT))}
      />
      <Card>
        <TrackChart
          profile={profile}
          sport={sport}
          hasHandles
          timeZone={timeZone}
          cursorTimes={[range.startT, range.endT]}
          keptRange={range}
          onScrubStart={selectNearestHandle}
          onScrub={(touchT) => (isDraggingStartRef.current ? moveStart(touchT) : moveEnd(touchT))}
        />
        <TimeStepper
          label={t('editing.start')}
          value={range.startT}
          timeline={timeline}
          timeZone={timeZone}
          onChange={moveStart}
        />
        <TimeStepper
          label={t('editing.end')}
          value={range.endT}
          timeline={timeline}
          timeZone={timeZone}
          onChange={moveEnd}
        />
      </Card>
      <View style={styles.summaries}>
        <RangeSummary
          profile={profile}
          sport={sport}
          startT={timeline.getTime(0)}
          endT={timeline.getTime(1)}
          label={t('editing.beforeTrim')}
        />
        <RangeSummary profile={profile} sport={sport} {...range} label={t('editing.afterTrim')} />
      </View>
      <ConfirmSheet
        isDestructive
        title={t('editing.trimConfirmTitle')}
        message={t('editing.trimConfirmMessage')}
        confirmLabel={t('editing.trim')}
        isVisible={isConfirming}
        onConfirm={submitTrim}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  summaries: { flexDirection: 'row', gap: 12 },
})
