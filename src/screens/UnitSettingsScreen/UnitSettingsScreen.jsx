import { useTranslation } from 'react-i18next'

import { AppText, Screen } from '../../ui'
import { UnitsEditor } from '../../ui/settings/UnitsEditor'

export function UnitSettingsScreen() {
  const { t } = useTranslation()
  return (
    <Screen title={t('settings.units')}>
      <AppText color="textSecondary">{t('onboarding.unitsMessage')}</AppText>
      <UnitsEditor />
    </Screen>
  )
}
