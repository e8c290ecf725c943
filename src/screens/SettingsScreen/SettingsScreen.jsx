import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { LANGUAGE_NAMES } from '../../domain/languages'
import { Card, ChoiceRow, ListRow, Screen, ScreenLinkRow, SwitchRow } from '../../ui'
import { SignOutSheet } from '../../ui/accounts/SignOutSheet'
import { RiderAvatar } from '../../ui/media/RiderAvatar'
import { useInitialDetail } from '../../ui/openDetail'
import { VisibilityRow } from '../../ui/session/VisibilityRow'
import { describeHome } from '../../ui/settings/HomeRegionEditor'
import { useAccountSettings } from '../../ui/settings/useAccountSettings'
import { SubscriptionRow } from './components/SubscriptionRow'
import { VerificationBanner } from './components/VerificationBanner'

const APPEARANCE_ICONS = { system: 'cellphone', light: 'weather-sunny', dark: 'weather-night' }

export function SettingsScreen() {
  const { t } = useTranslation()
  const [user, changeSettings] = useAccountSettings()
  const [isSignOutVisible, setIsSignOutVisible] = useState(false)
  useInitialDetail({ name: 'EditProfile' })

  return (
    <Screen title={t('settings.title')}>
      <VerificationBanner />
      <Card isFlush>
        <ScreenLinkRow
          leading={<RiderAvatar rider={user} size={48} />}
          title={user.displayName}
          subtitle={user.email}
          aria-label={t('settings.editProfile')}
          screen="EditProfile"
        />
      </Card>

      <Card isFlush title={t('settings.sections.riding')}>
        <ScreenLinkRow
          icon="kitesurfing"
          title={t('settings.sports')}
          value={t('settings.sportCount', { count: user.sportIds.length })}
          screen="SportSettings"
        />
        <ScreenLinkRow
          icon="home-map-marker"
          title={t('settings.home')}
          value={describeHome(t, user)}
          screen="HomeRegion"
        />
        <ScreenLinkRow
          icon="speedometer"
          title={t('settings.units')}
          value={[user.unitsWater, user.unitsLand].map((unit) => t(`settings.unitNames.${unit}`)).join(' · ')}
          screen="UnitSettings"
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
        <ScreenLinkRow icon="bell-outline" title={t('settings.notifications')} screen="NotificationSettings" />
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
        <ScreenLinkRow icon="account-clock-outline" title={t('riders.followRequests')} screen="FollowRequests" />
        <ScreenLinkRow icon="account-cancel-outline" title={t('riders.blocked')} screen="BlockedRiders" />
      </Card>

      <Card isFlush title={t('settings.sections.account')}>
        <SubscriptionRow />
        <ScreenLinkRow
          icon="key-outline"
          title={user.hasPassword ? t('password.changeTitle') : t('password.chooseTitle')}
          screen="Password"
        />
        <ScreenLinkRow icon="link-variant" title={t('linkedServices.title')} screen="LinkedServices" />
      </Card>

      <Card isFlush title={t('settings.sections.help')}>
        <ScreenLinkRow icon="bug-outline" title={t('bugReport.title')} screen="BugReport" />
        <ScreenLinkRow icon="information-outline" title={t('about.title')} screen="About" />
      </Card>

      <Card isFlush>
        <ListRow icon="logout" title={t('signOut.action')} trailing={null} onPress={() => setIsSignOutVisible(true)} />
        <ScreenLinkRow isDestructive icon="trash-can-outline" title={t('deleteAccount.title')} screen="DeleteAccount" />
      </Card>
      <SignOutSheet isVisible={isSignOutVisible} onClose={() => setIsSignOutVisible(false)} />
    </Screen>
  )
}
