import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { BackHandler, StyleSheet, View } from 'react-native'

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
export function OnboardingScreen() {
  const { t } = useTranslation()
  const [user, changeSettings] = useAccountSettings()
  const [stepIndex, setStepIndex] = useState(0)
  const { name, Editor } = STEPS[stepIndex]
  const isLastStep = stepIndex === STEPS.length - 1

  useFocusEffect(
    useCallback(() => {
      if (stepIndex === 0) return
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setStepIndex(stepIndex - 1)
        return true
      })
      return () => subscription.remove()
    }, [stepIndex]),
  )

  const footer = (
    <View style={styles.buttons}>
      {stepIndex > 0 && (
        <Button variant="secondary" label={t('common.back')} onPress={() => setStepIndex(stepIndex - 1)} />
      )}
      <Button
        label={isLastStep ? t('onboarding.finish') : t('onboarding.continue')}
        disabled={name === 'sports' && user.sportIds.length === 0}
        onPress={() => (isLastStep ? changeSettings({ isOnboarded: true }) : setStepIndex(stepIndex + 1))}
        style={styles.mainButton}
      />
    </View>
  )
  return (
    <Screen
      key={name}
      hasBackButton={false}
      title={t(`onboarding.${name}Title`, { name: user.displayName })}
      footer={footer}
    >
      <StepProgress stepIndex={stepIndex} stepCount={STEPS.length} />
      <AppText color="textSecondary">{t(`onboarding.${name}Message`)}</AppText>
      <Editor />
    </Screen>
  )
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 8 },
  mainButton: { flex: 1 },
})
