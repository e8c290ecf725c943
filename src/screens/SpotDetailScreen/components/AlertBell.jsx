import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useListSpotAlertsQuery } from '../../../store/spots/spotsApi'
import { Button } from '../../../ui'
import { AlertButton } from '../../../ui/spots/AlertButton'
import { SpotAlertSheet } from '../../../ui/spots/SpotAlertSheet'
import { useSwitchAlertOn } from '../../../ui/spots/useSwitchAlertOn'

/** Switches the spot's alert on. Once it is on, it shows the threshold and opens the sheet that changes it. */
export function AlertBell({ spot }) {
  const { t } = useTranslation()
  const alertsQuery = useListSpotAlertsQuery(undefined, { refetchOnMountOrArgChange: true })
  const { switchAlertOn, isLoading } = useSwitchAlertOn()
  const [isEditing, setIsEditing] = useState(false)
  const alert = alertsQuery.data?.items.find((item) => item.spot.id === spot.id)
  return (
    <>
      {alert ? (
        <AlertButton alert={alert} onPress={() => setIsEditing(true)} style={styles.bell} />
      ) : (
        <Button
          size="small"
          icon="bell-outline"
          label={t('spotAlerts.switchOn')}
          isLoading={isLoading || alertsQuery.isFetching}
          onPress={() => switchAlertOn(spot)}
          style={styles.bell}
        />
      )}
      <SpotAlertSheet alert={isEditing ? alert : null} onClose={() => setIsEditing(false)} />
    </>
  )
}

const styles = StyleSheet.create({ bell: { maxWidth: '50%' } })
