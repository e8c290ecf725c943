import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectUser } from '../../store/auth/authSlice'
import { useIsPremium } from '../../ui/useIsPremium'
import { useListSpotAlertsQuery } from '../../store/spots/spotsApi'
import {
  AppText,
  Banner,
  Button,
  Card,
  EmptyState,
  ErrorState,
  ListRow,
  Screen,
  Skeleton,
  StoredDataBanner,
} from '../../ui'
import { AlertButton } from '../../ui/spots/AlertButton'
import { SpotAlertSheet } from '../../ui/spots/SpotAlertSheet'
import { SpotPickerSheet } from '../../ui/spots/SpotPickerSheet'
import { useFormatters } from '../../ui/useFormatters'
import { useSwitchAlertOn } from '../../ui/spots/useSwitchAlertOn'
import { useRefreshControl } from '../../ui/useRefreshControl'

export function SpotAlertsScreen({ navigation }) {
  const { t } = useTranslation()
  const query = useListSpotAlertsQuery(undefined, { refetchOnMountOrArgChange: true })
  const refreshControl = useRefreshControl([query])
  const { switchAlertOn, isLoading } = useSwitchAlertOn()
  const [isPickingSpot, setIsPickingSpot] = useState(false)
  const addButton = (
    <Button
      icon="bell-plus-outline"
      label={t('spotAlerts.add')}
      isLoading={isLoading}
      onPress={() => setIsPickingSpot(true)}
    />
  )
  const hasAlerts = query.data?.items.length > 0

  const renderContent = () => {
    if (hasAlerts) return <AlertList alerts={query.data} navigation={navigation} />
    if (query.data) {
      return (
        <EmptyState title={t('spotAlerts.emptyTitle')} message={t('spotAlerts.explanation')}>
          {addButton}
        </EmptyState>
      )
    }
    return query.error ? (
      <ErrorState error={query.error} onRetry={query.refetch} />
    ) : (
      <Skeleton heights={[68, 68, 68]} />
    )
  }
  return (
    <Screen title={t('spotAlerts.title')} refreshControl={refreshControl} footer={hasAlerts && addButton}>
      {renderContent()}
      <SpotPickerSheet
        isRequired
        isVisible={isPickingSpot}
        onChange={switchAlertOn}
        onClose={() => setIsPickingSpot(false)}
      />
    </Screen>
  )
}

function AlertList({ alerts: { items, freeLimit, storedT }, navigation }) {
  const { t } = useTranslation()
  const { formatAge } = useFormatters()
  const isPremium = useIsPremium()
  const isMuted = useSelector(selectUser).notifyPrefs.spotAlert === false
  const [editedAlert, setEditedAlert] = useState(null)
  return (
    <>
      <StoredDataBanner storedT={storedT} />
      {isMuted && (
        <Banner
          icon="bell-off-outline"
          message={t('spotAlerts.muted')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      )}
      <Card isFlush>
        {items.map((alert) => (
          <View key={alert.spot.id} style={styles.row}>
            <ListRow
              title={alert.spot.name}
              subtitle={
                alert.lastFiredAt ? t('spotAlerts.lastFired', { age: formatAge(alert.lastFiredAt) }) : alert.spot.region
              }
              trailing={null}
              onPress={() => navigation.navigate('SpotDetail', { spotId: alert.spot.id })}
              style={styles.spot}
            />
            <AlertButton alert={alert} onPress={() => setEditedAlert(alert)} />
          </View>
        ))}
      </Card>
      <AppText variant="caption" color="textSecondary">
        {t('spotAlerts.explanation')}
      </AppText>
      {!isPremium && (
        <Banner
          tone="info"
          icon="star-four-points-outline"
          title={t('spotAlerts.freeUsage', { used: Math.min(items.length, freeLimit), limit: freeLimit })}
          message={items.length > freeLimit ? t('spotAlerts.pausedHint') : t('spotAlerts.premiumHint')}
          onPress={() => navigation.navigate('Paywall', { reason: 'alerts' })}
        />
      )}
      <SpotAlertSheet alert={editedAlert} onClose={() => setEditedAlert(null)} />
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 68, paddingRight: 12 },
  spot: { flex: 1 },
})
