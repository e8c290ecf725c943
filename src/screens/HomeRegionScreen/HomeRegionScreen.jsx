import { useTranslation } from 'react-i18next'

import { AppText, Screen } from '../../ui'
import { HomeRegionEditor } from '../../ui/settings/HomeRegionEditor'

export function HomeRegionScreen() {
  const { t } = useTranslation()
  return (
    <Screen title={t('settings.home')}>
      <AppText color="textSecondary">{t('onboarding.homeMessage')}</AppText>
      <HomeRegionEditor />
    </Screen>
  )
}
