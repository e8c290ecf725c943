import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { getSport } from '../../domain/sports'
import { selectSuggestedSportIds } from '../../store/recording/recentSportsSlice'
import { selectRecordingSession } from '../../store/recording/recordingSlice'
import { Button, Card, EmptyState, ListRow, Screen, SectionHeader } from '../../ui'
import { LiveSharingSummary } from '../../ui/live/LiveSharingSummary'
import { LiveMetricRow } from '../../ui/recording/LiveMetric'
import { SportGrid } from '../../ui/sports/SportGrid'
import { SportPickerSheet } from '../../ui/sports/SportPickerSheet'
import { DraftBanners } from './components/DraftBanners'
import { LocationDisclosureSheet, LocationProblemSheet } from '../../ui/recording/LocationSheets'
import { PositionCard } from './components/PositionCard'
import { useRideStart } from './useRideStart'

export function RecordScreen({ navigation }) {
  const { t } = useTranslation()
  const session = useSelector(selectRecordingSession)
  if (!session) return <RideSetup navigation={navigation} />
  return (
    <Screen isTab title={t('record.title')}>
      <EmptyState
        icon={getSport(session.sportId).icon}
        title={t('record.inProgress.title')}
        message={t('record.inProgress.message')}
      >
        <Card>
          <LiveMetricRow sport={getSport(session.sportId)} names={['time', 'distance']} />
        </Card>
        <Button label={t('record.inProgress.open')} onPress={() => navigation.navigate('LiveCounter')} />
      </EmptyState>
    </Screen>
  )
}

function RideSetup({ navigation }) {
  const { t } = useTranslation()
  const suggestedSportIds = useSelector(selectSuggestedSportIds)
  const [sportId, setSportId] = useState(suggestedSportIds[0])
  const [isPickingSport, setIsPickingSport] = useState(false)
  const rideStart = useRideStart({ sportId, onStarted: () => navigation.navigate('LiveCounter') })
  const gridSportIds = suggestedSportIds.includes(sportId)
    ? suggestedSportIds
    : [sportId, ...suggestedSportIds.slice(0, -1)]
  const openManualSession = () => navigation.navigate('ManualSession', { sportId })

  const startButton = (
    <Button
      size="large"
      icon="play"
      label={t('record.start')}
      isLoading={rideStart.isStarting}
      onPress={rideStart.startRide}
    />
  )
  return (
    <Screen isTab title={t('record.title')} footer={startButton}>
      <DraftBanners />
      <PositionCard permission={rideStart.permission} onEnableLocation={rideStart.enableLocation} />
      <SectionHeader
        title={t('sportPicker.title')}
        actionLabel={t('record.allSports')}
        onAction={() => setIsPickingSport(true)}
        style={styles.sportHeader}
      />
      <SportGrid sports={gridSportIds.map(getSport)} selectedIds={[sportId]} onPress={setSportId} />
      <LiveSharingSummary />
      <Card isFlush>
        <ListRow icon="pencil-plus-outline" title={t('record.addManual')} onPress={openManualSession} />
      </Card>
      <SportPickerSheet
        isVisible={isPickingSport}
        value={sportId}
        onChange={setSportId}
        onClose={() => setIsPickingSport(false)}
      />
      <LocationDisclosureSheet {...rideStart.disclosure} />
      <LocationProblemSheet {...rideStart.problem} onAddManualSession={openManualSession} />
    </Screen>
  )
}

const styles = StyleSheet.create({ sportHeader: { marginBottom: -2 } })
