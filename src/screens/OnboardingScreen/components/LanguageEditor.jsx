import { useTranslation } from 'react-i18next'

import { LANGUAGE_NAMES } from '../../../domain/languages'
import { Card, RadioRow, WindLines } from '../../../ui'
import { useAccountSettings } from '../../../ui/settings/useAccountSettings'

export function LanguageEditor() {
  const { t } = useTranslation()
  const [user, changeSettings] = useAccountSettings()
  return (
    <>
      <Card isFlush>
        <WindLines height={180} />
      </Card>
      <Card isFlush role="radiogroup" aria-label={t('settings.language')}>
        {Object.entries(LANGUAGE_NAMES).map(([language, name]) => (
          <RadioRow
            key={language}
            isSelected={language === user.language}
            title={name}
            onPress={() => changeSettings({ language })}
          />
        ))}
      </Card>
    </>
  )
}
