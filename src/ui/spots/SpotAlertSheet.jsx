import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useDeleteSpotAlertMutation, useSetSpotAlertMutation } from '../../store/spots/spotsApi'
import { AppText, Banner, Button, ErrorBanner, IconButton, Metric, Sheet, useStyles } from '..'
import { useFormatters } from '../useFormatters'

const MIN_THRESHOLD_KN = 4
const MAX_THRESHOLD_KN = 55

/** Changes the threshold of `alert`, or switches it off. It is closed while `alert` is null. */
export function SpotAlertSheet({ alert, onClose }) {
  const { t } = useTranslation()
  return (
    <Sheet isVisible={Boolean(alert)} onClose={onClose} title={alert?.spot.name ?? t('spotAlerts.title')}>
      {alert && <ThresholdEditor alert={alert} onDone={onClose} />}
    </Sheet>
  )
}

function ThresholdEditor({ alert, onDone }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { formatWind, windUnitKn } = useFormatters()
  const [minKn, setMinKn] = useState(alert.minKn)
  const [setAlert, saving] = useSetSpotAlertMutation()
  const [deleteAlert, deleting] = useDeleteSpotAlertMutation()
  const spotId = alert.spot.id
  const error = saving.error ?? deleting.error

  const stepThreshold = (unitCount) => setMinKn((Math.round(minKn / windUnitKn) + unitCount) * windUnitKn)
  const closeOnSuccess = (result) => result.data && onDone()
  return (
    <>
      <AppText color="textSecondary">{t('spotAlerts.explanation')}</AppText>
      <View style={styles.stepper}>
        <IconButton
          icon="minus"
          label={t('spotAlerts.lower')}
          disabled={minKn <= MIN_THRESHOLD_KN}
          onPress={() => stepThreshold(-1)}
          style={styles.stepButton}
        />
        <Metric size="large" label={t('spotAlerts.threshold')} {...formatWind(minKn)} style={styles.threshold} />
        <IconButton
          icon="plus"
          label={t('spotAlerts.raise')}
          disabled={minKn >= MAX_THRESHOLD_KN}
          onPress={() => stepThreshold(1)}
          style={styles.stepButton}
        />
      </View>
      {alert.isPaused && <Banner icon="bell-sleep-outline" message={t('spotAlerts.pausedHint')} />}
      <ErrorBanner error={error} />
      <Button
        label={t('common.save')}
        isLoading={saving.isLoading}
        onPress={() => setAlert({ spotId, spotAlertRequest: { minKn } }).then(closeOnSuccess)}
      />
      <Button
        variant="dangerText"
        icon="bell-off-outline"
        label={t('spotAlerts.turnOff')}
        isLoading={deleting.isLoading}
        onPress={() => deleteAlert({ spotId }).then(closeOnSuccess)}
      />
    </>
  )
}

const createStyles = ({ colors, spacing }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  stepButton: { width: 56, height: 56, backgroundColor: colors.surfaceVariant },
  threshold: { minWidth: 130, flexShrink: 1, alignItems: 'center' },
})
