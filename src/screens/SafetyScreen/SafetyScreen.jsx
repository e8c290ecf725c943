import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectRecordingSession } from '../../store/recording/recordingSlice'
import { AppText, Card, Screen, SectionHeader } from '../../ui'
import { LiveSharingCard } from '../../ui/live/LiveSharingCard'
import { LocationAccessBanner } from '../../ui/safety/LocationAccessBanner'
import { RideCheckIn } from '../../ui/safety/RideCheckIn'
import { SafetyBanners } from '../../ui/safety/SafetyBanners'
import { SosButton } from '../../ui/safety/SosButton'
import { ContactRoles } from './components/ContactRoles'
import { ContactsCard } from './components/ContactsCard'

export function SafetyScreen() {
  const { t } = useTranslation()
  const isRiding = useSelector(selectRecordingSession) !== null
  return (
    <Screen title={t('safety.title')} actions={<SosButton />}>
      <SafetyBanners />
      <LocationAccessBanner />
      {isRiding && <RideCheckIn offersNew />}
      <SectionHeader title={t('safety.contacts.title')} />
      <ContactsCard />
      <SectionHeader title={t('safety.sharingTitle')} />
      <LiveSharingCard />
      <ContactRoles />
      <Card title={t('safety.about.title')}>
        <AppText color="textSecondary">{t('safety.about.message')}</AppText>
        <AppText variant="bodyStrong">{t('sos.notRescuers')}</AppText>
      </Card>
    </Screen>
  )
}
