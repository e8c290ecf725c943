import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { getSport } from '../../domain/sports'
import { getDefaultSplitT, splitTrack } from '../../domain/track/editTrack'
import { useSplitSessionMutation } from '../../store/sessions/sessionsApi'
import { Button, Card, Screen, useStyles, useToast } from '../../ui'
import { RangeMap } from '../../ui/session/RangeMap'
import { RangeSummary } from '../../ui/session/RangeSummary'
import { SessionLoader } from '../../ui/session/SessionLoader'
import { TimeStepper } from '../../ui/session/TimeStepper'
import { TrackChart } from '../../ui/session/TrackChart'

export function SplitSessionScreen({ route, navigation }) {
  const { t } = useTranslation()
  return (
    <SessionLoader needsTrack sessionId={route.params.sessionId} title={t('editing.splitTitle')}>
      {(data) => <SplitEditor {...data} onDone={navigation.goBack} />}
    </SessionLoader>
  )
}

function SplitEditor({ session, track, profile, onDone }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { showMessage, showError } = useToast()
  const [splitSession, { isLoading }] = useSplitSessionMutation()
  const [splitT, setSplitT] = useState(() => getDefaultSplitT(track))
  const sport = getSport(session.sportId)
  const [startT, endT] = [0, 1].map(profile.timeline.getTime)

  const submitSplit = async () => {
    const tracks = splitTrack(track, splitT, profile.pointTimes)
    if (!tracks) return showMessage(t('editing.emptyHalf'))
    const { error } = await splitSession({ id: session.id, tracks, baseTrackId: track.trackId })
    if (error) return showError(error)
    showMessage(t('editing.splitDone'))
    return onDone()
  }

  return (
    <Screen
      title={t('editing.splitTitle')}
      subtitle={t('editing.splitHint')}
      footer={<Button icon="content-cut" label={t('editing.splitHere')} isLoading={isLoading} onPress={submitSplit} />}
    >
      <RangeMap
        profile={profile}
        sport={sport}
        startT={startT}
        endT={splitT}
        markerTimes={[splitT]}
        onPressTime={setSplitT}
      />
      <Card>
        <TrackChart
          profile={profile}
          sport={sport}
          hasHandles
          timeZone={session.timeZone}
          cursorTimes={[splitT]}
          onScrub={setSplitT}
        />
        <TimeStepper
          label={t('editing.splitAt')}
          value={splitT}
          timeline={profile.timeline}
          timeZone={session.timeZone}
          onChange={setSplitT}
        />
      </Card>
      <View style={styles.halves}>
        <RangeSummary profile={profile} sport={sport} startT={startT} endT={splitT} label={t('editing.firstSession')} />
        <RangeSummary profile={profile} sport={sport} endT={endT} startT={splitT} label={t('editing.secondSession')} />
      </View>
    </Screen>
  )
}

const createStyles = ({ spacing }) => ({
  halves: { flexDirection: 'row', gap: spacing.md },
})
