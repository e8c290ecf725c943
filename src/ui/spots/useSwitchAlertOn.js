import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useSetSpotAlertMutation } from '../../store/spots/spotsApi'
import { useToast } from '..'
import { useFormatters } from '../useFormatters'

/** `switchAlertOn(spot)` confirms with a toast, or opens the paywall at the free limit. */
export function useSwitchAlertOn() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatWind } = useFormatters()
  const { showMessage, showError } = useToast()
  const [setAlert, { isLoading }] = useSetSpotAlertMutation()
  const switchAlertOn = async ({ id: spotId }) => {
    const { data, error } = await setAlert({ spotId, spotAlertRequest: {} })
    if (error?.code === 'premium_required') return navigation.navigate('Paywall', { reason: 'alerts' })
    if (error) return showError(error)
    const { minKn } = data.items.find((alert) => alert.spot.id === spotId)
    showMessage(t('spotAlerts.switchedOn', { speed: formatWind(minKn).text }))
  }
  return { switchAlertOn, isLoading }
}
