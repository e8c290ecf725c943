import { useTranslation } from 'react-i18next'

import { Button } from '..'
import { useFormatters } from '../useFormatters'

/** The bell of an alert that is on, with its threshold. */
export function AlertButton({ alert: { minKn, isPaused }, ...props }) {
  const { t } = useTranslation()
  const speed = useFormatters().formatWind(minKn).text
  return (
    <Button
      variant={isPaused ? 'secondary' : 'filled'}
      size="small"
      icon={isPaused ? 'bell-sleep-outline' : 'bell-ring'}
      label={isPaused ? t('spotAlerts.paused') : t('spotAlerts.fromSpeed', { speed })}
      aria-label={isPaused ? t('spotAlerts.editPaused') : t('spotAlerts.edit', { speed })}
      {...props}
    />
  )
}
