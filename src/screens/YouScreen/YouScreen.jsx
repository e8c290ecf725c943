import { useTranslation } from 'react-i18next'

import { Card, ListRow, Screen } from '../../ui'
import { ProfileHeader } from './components/ProfileHeader'

export function YouScreen({ navigation }) {
  const { t } = useTranslation()
  return (
    <Screen isTab title={t('tabs.you')}>
      <ProfileHeader />
      <Card isFlush>
        <ListRow
          icon="book-open-variant-outline"
          title={t('logbook.title')}
          onPress={() => navigation.navigate('MySessions')}
        />
      </Card>
    </Screen>
  )
}
