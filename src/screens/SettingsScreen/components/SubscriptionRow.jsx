import { useTranslation } from 'react-i18next'

import { useIsPremium } from '../../../ui/useIsPremium'
import { ScreenLinkRow } from '../../../ui'

export function SubscriptionRow() {
  const { t } = useTranslation()
  const isPremium = useIsPremium()
  return (
    <ScreenLinkRow
      icon="star-four-points-outline"
      title={t('premium.subscription')}
      value={isPremium ? t('premium.tiers.premium') : t('premium.tiers.free')}
      screen="Paywall"
    />
  )
}
