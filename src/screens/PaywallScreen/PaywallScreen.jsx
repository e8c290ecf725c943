import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { useServices } from '../../services/ServicesContext'
import { selectUser } from '../../store/auth/authSlice'
import { useListPlansQuery } from '../../store/billing/billingApi'
import { useIsPremium } from '../../ui/useIsPremium'
import { AppText, Banner, Button, Screen, Skeleton } from '../../ui'
import { LegalLinks } from '../../ui/accounts/LegalLinks'
import { useFormatters } from '../../ui/useFormatters'
import { BenefitsCard } from './components/BenefitsCard'
import { PlanPicker } from './components/PlanPicker'
import { usePurchase } from './usePurchase'

/** The optional `reason` parameter, 'alerts', 'history' or 'windMap', names the feature that the rider asked for. */
export function PaywallScreen({ navigation, route }) {
  const { t } = useTranslation()
  const { billing } = useServices()
  const { formatDate } = useFormatters()
  const { premiumUntil } = useSelector(selectUser)
  const isPremium = useIsPremium()
  const reason = route.params?.reason
  const offerHeadline = reason ? t(`premium.headlines.${reason}`) : t('premium.headlines.general')

  if (isPremium) {
    return (
      <Screen
        title={t('premium.title')}
        footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
      >
        <BenefitsCard headline={t('premium.headlines.active')} />
        <Banner
          tone="success"
          icon="check-circle-outline"
          title={t('premium.activeUntil', { date: formatDate(premiumUntil) })}
          message={billing && t('premium.manageHint')}
        />
      </Screen>
    )
  }
  if (billing) return <Offer headline={offerHeadline} />
  return (
    <Screen title={t('premium.title')}>
      <BenefitsCard headline={offerHeadline} />
      <Banner
        tone="info"
        icon="store-off-outline"
        title={t('premium.unavailable')}
        message={t('premium.freeFeatures')}
      />
    </Screen>
  )
}

function Offer({ headline }) {
  const { t } = useTranslation()
  const { data: plans, isFetching, refetch } = useListPlansQuery(undefined, { refetchOnMountOrArgChange: true })
  const { pendingAction, notice, purchasePlan, restorePurchase } = usePurchase()
  const [planId, setPlanId] = useState('yearly')
  const plan = plans?.find(({ id }) => id === planId) ?? plans?.[0]

  const footer = (
    <>
      {notice && <Banner {...notice} />}
      <Button
        label={t('premium.subscribe')}
        disabled={!plan || pendingAction !== null}
        isLoading={pendingAction === 'purchase'}
        onPress={() => purchasePlan(plan)}
      />
      <Button
        variant="text"
        size="small"
        label={t('premium.restore')}
        disabled={pendingAction !== null}
        isLoading={pendingAction === 'restore'}
        onPress={restorePurchase}
      />
    </>
  )
  return (
    <Screen title={t('premium.title')} footer={footer}>
      <BenefitsCard headline={headline} />
      {plan && <PlanPicker plans={plans} selectedId={plan.id} onChange={setPlanId} />}
      {!plan && isFetching && <Skeleton heights={[96]} />}
      {!plan && !isFetching && (
        <Banner icon="refresh" title={t('premium.plansFailed')} message={t('common.retry')} onPress={refetch} />
      )}
      <AppText variant="footnote" color="textSecondary" style={styles.terms}>
        {t('premium.renewalTerms')} {t('premium.freeFeatures')}
      </AppText>
      <LegalLinks />
    </Screen>
  )
}

const styles = StyleSheet.create({ terms: { textAlign: 'center' } })
