import { useTranslation } from 'react-i18next'

import { Banner, Card, Screen, SwitchRow } from '../../ui'
import { useAccountSettings } from '../../ui/settings/useAccountSettings'

// The toggles of the server's `NotificationToggle`, each with its icon.
const TOGGLES_BY_SECTION = {
  wind: { spotAlert: 'windsock', eveningSummary: 'weather-sunset' },
  riders: {
    message: 'message-outline',
    comment: 'comment-text-outline',
    like: 'heart-outline',
    follow: 'account-plus-outline',
  },
  delivery: { mail: 'email-outline' },
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation()
  const [{ notifyPrefs }, changeSettings] = useAccountSettings()
  return (
    <Screen title={t('settings.notifications')}>
      {Object.entries(TOGGLES_BY_SECTION).map(([section, iconsByToggle]) => (
        <Card key={section} isFlush title={t(`settings.notificationSections.${section}`)}>
          {Object.entries(iconsByToggle).map(([toggle, icon]) => (
            <SwitchRow
              key={toggle}
              icon={icon}
              title={t(`settings.toggles.${toggle}`)}
              subtitle={t(`settings.toggleHints.${toggle}`)}
              isOn={notifyPrefs[toggle] ?? true}
              onChange={(isOn) => changeSettings({ notifyPrefs: { [toggle]: isOn } })}
            />
          ))}
        </Card>
      ))}
      <Banner tone="info" icon="lifebuoy" message={t('settings.safetyAlwaysOn')} />
    </Screen>
  )
}
