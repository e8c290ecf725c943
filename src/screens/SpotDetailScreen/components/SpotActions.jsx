import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'

import { useServices } from '../../../services/ServicesContext'
import { IconButton, useToast } from '../../../ui'
import { useOpenUrl } from '../../../ui/useOpenUrl'

export function SpotActions({ spot: { name, region, lat, lon } }) {
  const { t } = useTranslation()
  const { shareSheet } = useServices()
  const { showError } = useToast()
  const openUrl = useOpenUrl()
  const directionsUrl = Platform.select({ ios: `maps://?daddr=${lat},${lon}`, default: `geo:0,0?q=${lat},${lon}` })
  const shareSpot = () => {
    const url = `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}`
    shareSheet.shareLink({ url, message: `${name}, ${region}` }).catch(showError)
  }
  return (
    <>
      <IconButton
        variant="floating"
        icon="directions"
        label={t('spots.directions')}
        onPress={() => openUrl(directionsUrl)}
      />
      <IconButton variant="floating" icon="share-variant-outline" label={t('spots.share')} onPress={shareSpot} />
    </>
  )
}
