import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useIsPremium } from '../../../ui/useIsPremium'
import { ListRow } from '../../../ui'

export function SubscriptionRow() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isPremium = useIsPremium()
  return (
    <ListRow
      icon="star-four-points-outline"
      title={t('premium.subscription')}
      value={isPremium ? t('premium.tiers.premium') : t('premium.tiers.free')}
      onPress={() => navigation.navigate('Paywall')}
    />
  )
}
