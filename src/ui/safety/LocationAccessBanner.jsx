import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useIsAppActive } from '../useIsAppActive'
import { Banner, useToast } from '..'
import { useServices } from '../../services/ServicesContext'
import { useGetLocationPermissionQuery } from '../../store/recording/recordingApi'
import { LocationDisclosureSheet } from '../recording/LocationSheets'

/** Warns that an SOS would carry no position, and leads to the permission. */
export function LocationAccessBanner() {
  const { t } = useTranslation()
  const { location, linking } = useServices()
  const { showError } = useToast()
  const { data: permission, refetch } = useGetLocationPermissionQuery()
  const [isDisclosing, setIsDisclosing] = useState(false)
  const isAppActive = useIsAppActive()
  useEffect(() => {
    if (isAppActive) refetch()
  }, [isAppActive, refetch])
  if (!permission || permission === 'granted') return null

  const requestPermission = () => {
    setIsDisclosing(false)
    location.requestPermission().then(refetch).catch(showError)
  }
  return (
    <>
      <Banner
        icon="crosshairs-off"
        title={t('safety.location.title')}
        message={permission === 'approximate' ? t('safety.location.approximate') : t('safety.location.missing')}
        onPress={() =>
          permission === 'undetermined' ? setIsDisclosing(true) : linking.openSettings().catch(showError)
        }
      />
      <LocationDisclosureSheet
        isVisible={isDisclosing}
        onAccept={requestPermission}
        onClose={() => setIsDisclosing(false)}
      />
    </>
  )
}
