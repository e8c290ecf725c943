import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { getSport } from '../../domain/sports'
import { selectSuggestedSportIds } from '../../store/recording/recentSportsSlice'
import { selectRecordingSession } from '../../store/recording/recordingSlice'
import { setCheckIn } from '../../store/safety/checkInThunks'
import { selectAlertedContactCount } from '../../store/safety/contactsSlice'
import { Button, Card, EmptyState, IconButton, ListRow, Screen, SectionHeader } from '../../ui'
import { LiveSharingSummary } from '../../ui/live/LiveSharingSummary'
import { LiveMetricRow } from '../../ui/recording/LiveMetric'
import { SportGrid } from '../../ui/sports/SportGrid'
import { SportPickerSheet } from '../../ui/sports/SportPickerSheet'
import { DraftBanners } from './components/DraftBanners'
import { LocationDisclosureSheet, LocationProblemSheet } from '../../ui/recording/LocationSheets'
import { PlannedCheckInRow } from '../../ui/safety/PlannedCheckInRow'
import { SafetyBanners } from '../../ui/safety/SafetyBanners'
import { useNow } from '../../ui/useNow'
import { PositionCard } from './components/PositionCard'
import { useRideStart } from './useRideStart'

export function RecordScreen({ navigation }) {
  const { t } = useTranslation()
  const session = useSelector(selectRecordingSession)
  if (!session) return <RideSetup navigation={navigation} />
  return (
    <Screen isTab title={t('record.title')} actions={<SafetyButton navigation={navigation} />}>
      <SafetyBanners />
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
  const dispatch = useDispatch()
  const contactCount = useSelector(selectAlertedContactCount)
  const [pickedDueT, setPickedDueT] = useState(null)
  const dueT = pickedDueT > useNow() ? pickedDueT : null
  const handleStart = () => {
    if (dueT !== null) dispatch(setCheckIn(dueT))
    navigation.navigate('LiveCounter')
  }
  const rideStart = useRideStart({ sportId, onStarted: handleStart })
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
    <Screen isTab title={t('record.title')} actions={<SafetyButton navigation={navigation} />} footer={startButton}>
      <SafetyBanners />
      <DraftBanners />
      <PositionCard permission={rideStart.permission} onEnableLocation={rideStart.enableLocation} />
      <SectionHeader
        title={t('sportPicker.title')}
        actionLabel={t('record.allSports')}
        onAction={() => setIsPickingSport(true)}
        style={styles.sportHeader}
      />
      <SportGrid sports={gridSportIds.map(getSport)} selectedIds={[sportId]} onPress={setSportId} />
      <LiveSharingSummary note={t('safety.contactCount', { count: contactCount })}>
        <PlannedCheckInRow dueT={dueT} onChange={setPickedDueT} />
      </LiveSharingSummary>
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

function SafetyButton({ navigation }) {
  const { t } = useTranslation()
  return (
    <IconButton icon="shield-account-outline" label={t('safety.title')} onPress={() => navigation.navigate('Safety')} />
  )
}

const styles = StyleSheet.create({ sportHeader: { marginBottom: -2 } })
