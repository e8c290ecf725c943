import { useTranslation } from 'react-i18next'

import { Screen } from '../../ui'
import { ProfileHeader } from './components/ProfileHeader'

export function YouScreen() {
  const { t } = useTranslation()
  return (
    <Screen isTab title={t('tabs.you')}>
      <ProfileHeader />
    </Screen>
  )
}
