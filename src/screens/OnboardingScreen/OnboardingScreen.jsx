import { useTranslation } from 'react-i18next'

import { useServices } from '../../services/ServicesContext'
import { AppText, Button, Screen } from '../../ui'
import { HomeRegionEditor } from '../../ui/settings/HomeRegionEditor'
import { SportsEditor } from '../../ui/settings/SportsEditor'
import { UnitsEditor } from '../../ui/settings/UnitsEditor'
import { useAccountSettings } from '../../ui/settings/useAccountSettings'
import { LanguageEditor } from './components/LanguageEditor'
import { StepProgress } from './components/StepProgress'

// The language comes first, so that the rider can read the rest.
const STEPS = [
  { name: 'language', Editor: LanguageEditor },
  { name: 'sports', Editor: SportsEditor },
  { name: 'units', Editor: UnitsEditor },
  { name: 'home', Editor: HomeRegionEditor },
]

/** Each choice is saved as it is made. Setting `isOnboarded` makes the navigator open the tabs. */
export function OnboardingScreen({ navigation, route }) {
  const { t } = useTranslation()
  const [user, changeSettings] = useAccountSettings()
  const { locale } = useServices()
  const stepIndex = route.params?.stepIndex ?? 0
  const { name, Editor } = STEPS[stepIndex]
  const isLastStep = stepIndex === STEPS.length - 1

  const finishStep = () => {
    // The sports are still empty only on the first pass, when the rider has not chosen units yet.
    if (user.sportIds.length === 0 && !locale.usesMetricSystem()) changeSettings({ unitsLand: 'mph' })
    if (isLastStep) changeSettings({ isOnboarded: true })
    else navigation.navigate('Onboarding', { stepIndex: stepIndex + 1 })
  }

  const footer = (
    <Button
      label={isLastStep ? t('onboarding.finish') : t('onboarding.continue')}
      disabled={name === 'sports' && user.sportIds.length === 0}
      onPress={finishStep}
    />
  )
  return (
    <Screen
      hasBackButton={stepIndex > 0}
      title={t(`onboarding.${name}Title`, { name: user.displayName })}
      footer={footer}
    >
      <StepProgress stepIndex={stepIndex} stepCount={STEPS.length} />
      <AppText color="textSecondary">{t(`onboarding.${name}Message`)}</AppText>
      <Editor />
    </Screen>
  )
}
