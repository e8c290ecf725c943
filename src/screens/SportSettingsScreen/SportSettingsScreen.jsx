import { useTranslation } from 'react-i18next'

import { AppText, Screen } from '../../ui'
import { SportsEditor } from '../../ui/settings/SportsEditor'

export function SportSettingsScreen() {
  const { t } = useTranslation()
  return (
    <Screen title={t('settings.sports')}>
      <AppText color="textSecondary">{t('onboarding.sportsMessage')}</AppText>
      <SportsEditor />
    </Screen>
  )
}
