import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectUser } from '../../store/auth/authSlice'
import { Card, Screen, ScreenLinkRow } from '../../ui'
import { useInitialDetail } from '../../ui/openDetail'
import { ProfileHeader } from './components/ProfileHeader'

export function YouScreen() {
  const { t } = useTranslation()
  const user = useSelector(selectUser)
  useInitialDetail({ name: 'Stats' })
  return (
    <Screen isTab title={t('tabs.you')}>
      <ProfileHeader />
      <Card isFlush>
        <ScreenLinkRow icon="book-open-variant-outline" title={t('logbook.title')} screen="MySessions" />
        <ScreenLinkRow icon="chart-bar" title={t('stats.title')} screen="Stats" />
        <ScreenLinkRow icon="shield-account-outline" title={t('safety.title')} screen="Safety" />
        <ScreenLinkRow icon="bell-ring-outline" title={t('spotAlerts.title')} screen="SpotAlerts" />
      </Card>
      <Card isFlush>
        <ScreenLinkRow
          icon="account-multiple-outline"
          title={t('riders.myProfile')}
          screen="RiderProfile"
          params={{ riderId: user.id }}
        />
        <ScreenLinkRow icon="account-search-outline" title={t('riders.find')} screen="RiderSearch" />
      </Card>
      {user.role === 'moderator' && (
        <Card isFlush>
          <ScreenLinkRow icon="shield-check-outline" title={t('moderation.title')} screen="Moderation" />
          <ScreenLinkRow icon="bug-outline" title={t('bugReport.listTitle')} screen="BugReports" />
        </Card>
      )}
      <Card isFlush>
        <ScreenLinkRow icon="cog-outline" title={t('settings.title')} screen="Settings" />
      </Card>
    </Screen>
  )
}
