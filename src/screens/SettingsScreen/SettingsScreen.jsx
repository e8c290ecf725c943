import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { LANGUAGE_NAMES } from '../../domain/languages'
import { Card, ChoiceRow, ListRow, Screen, SwitchRow } from '../../ui'
import { SignOutSheet } from '../../ui/accounts/SignOutSheet'
import { RiderAvatar } from '../../ui/media/RiderAvatar'
import { VisibilityRow } from '../../ui/session/VisibilityRow'
import { describeHome } from '../../ui/settings/HomeRegionEditor'
import { useAccountSettings } from '../../ui/settings/useAccountSettings'
import { SubscriptionRow } from './components/SubscriptionRow'
import { VerificationBanner } from './components/VerificationBanner'

const APPEARANCE_ICONS = { system: 'cellphone', light: 'weather-sunny', dark: 'weather-night' }

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation()
  const [user, changeSettings] = useAccountSettings()
  const [isSignOutVisible, setIsSignOutVisible] = useState(false)
  // On a tablet another row's screen may be open beside this list, and the new one replaces it.
  const openScreen = (name) => () => {
    navigation.popTo('Settings')
    navigation.navigate(name)
  }

  return (
    <Screen title={t('settings.title')}>
      <VerificationBanner />
      <Card isFlush>
        <ListRow
          leading={<RiderAvatar rider={user} size={48} />}
          title={user.displayName}
          subtitle={user.email}
          aria-label={t('settings.editProfile')}
          onPress={openScreen('EditProfile')}
        />
      </Card>

      <Card isFlush title={t('settings.sections.riding')}>
        <ListRow
          icon="kitesurfing"
          title={t('settings.sports')}
          value={t('settings.sportCount', { count: user.sportIds.length })}
          onPress={openScreen('SportSettings')}
        />
        <ListRow
          icon="home-map-marker"
          title={t('settings.home')}
          value={describeHome(t, user)}
          onPress={openScreen('HomeRegion')}
        />
        <ListRow
          icon="speedometer"
          title={t('settings.units')}
          value={[user.unitsWater, user.unitsLand].map((unit) => t(`settings.unitNames.${unit}`)).join(' · ')}
          onPress={openScreen('UnitSettings')}
        />
      </Card>

      <Card isFlush title={t('settings.sections.app')}>
        <ChoiceRow
          value={user.language}
          onChange={(language) => changeSettings({ language })}
          icon="translate"
          title={t('settings.language')}
          options={Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value, label }))}
        />
        <ChoiceRow
          value={user.appearance}
          onChange={(appearance) => changeSettings({ appearance })}
          icon="theme-light-dark"
          title={t('settings.appearance')}
          options={Object.entries(APPEARANCE_ICONS).map(([value, icon]) => ({
            value,
            icon,
            label: t(`settings.appearances.${value}`),
          }))}
        />
        <ListRow icon="bell-outline" title={t('settings.notifications')} onPress={openScreen('NotificationSettings')} />
      </Card>

      <Card isFlush title={t('settings.sections.privacy')}>
        <VisibilityRow
          title={t('settings.defaultVisibility')}
          value={user.defaultVisibility}
          onChange={(defaultVisibility) => changeSettings({ defaultVisibility })}
        />
        <SwitchRow
          icon="account-check-outline"
          title={t('settings.followApproval')}
          subtitle={t('settings.followApprovalHint')}
          isOn={user.requiresFollowApproval}
          onChange={(requiresFollowApproval) => changeSettings({ requiresFollowApproval })}
        />
        <ListRow
          icon="account-clock-outline"
          title={t('riders.followRequests')}
          onPress={openScreen('FollowRequests')}
        />
        <ListRow icon="account-cancel-outline" title={t('riders.blocked')} onPress={openScreen('BlockedRiders')} />
      </Card>

      <Card isFlush title={t('settings.sections.account')}>
        <SubscriptionRow />
        <ListRow
          icon="key-outline"
          title={user.hasPassword ? t('password.changeTitle') : t('password.chooseTitle')}
          onPress={openScreen('Password')}
        />
        <ListRow icon="link-variant" title={t('linkedServices.title')} onPress={openScreen('LinkedServices')} />
      </Card>

      <Card isFlush title={t('settings.sections.help')}>
        <ListRow icon="bug-outline" title={t('bugReport.title')} onPress={openScreen('BugReport')} />
        <ListRow icon="information-outline" title={t('about.title')} onPress={openScreen('About')} />
      </Card>

      <Card isFlush>
        <ListRow icon="logout" title={t('signOut.action')} trailing={null} onPress={() => setIsSignOutVisible(true)} />
        <ListRow
          isDestructive
          icon="trash-can-outline"
          title={t('deleteAccount.title')}
          onPress={openScreen('DeleteAccount')}
        />
      </Card>
      <SignOutSheet isVisible={isSignOutVisible} onClose={() => setIsSignOutVisible(false)} />
    </Screen>
  )
}
