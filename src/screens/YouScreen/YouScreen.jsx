import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectUser } from '../../store/auth/authSlice'
import { Card, ListRow, Screen } from '../../ui'
import { ProfileHeader } from './components/ProfileHeader'

export function YouScreen({ navigation }) {
  const { t } = useTranslation()
  const user = useSelector(selectUser)
  return (
    <Screen isTab title={t('tabs.you')}>
      <ProfileHeader />
      <Card isFlush>
        <ListRow
          icon="book-open-variant-outline"
          title={t('logbook.title')}
          onPress={() => navigation.navigate('MySessions')}
        />
        <ListRow icon="chart-bar" title={t('stats.title')} onPress={() => navigation.navigate('Stats')} />
        <ListRow
          icon="shield-account-outline"
          title={t('safety.title')}
          onPress={() => navigation.navigate('Safety')}
        />
        <ListRow
          icon="bell-ring-outline"
          title={t('spotAlerts.title')}
          onPress={() => navigation.navigate('SpotAlerts')}
        />
      </Card>
      <Card isFlush>
        <ListRow
          icon="account-multiple-outline"
          title={t('riders.myProfile')}
          onPress={() => navigation.navigate('RiderProfile', { riderId: user.id })}
        />
        <ListRow
          icon="account-search-outline"
          title={t('riders.find')}
          onPress={() => navigation.navigate('RiderSearch')}
        />
      </Card>
      {user.role === 'moderator' && (
        <Card isFlush>
          <ListRow
            icon="shield-check-outline"
            title={t('moderation.title')}
            onPress={() => navigation.navigate('Moderation')}
          />
          <ListRow
            icon="bug-outline"
            title={t('bugReport.listTitle')}
            onPress={() => navigation.navigate('BugReports')}
          />
        </Card>
      )}
      <Card isFlush>
        <ListRow icon="cog-outline" title={t('settings.title')} onPress={() => navigation.navigate('Settings')} />
      </Card>
    </Screen>
  )
}
