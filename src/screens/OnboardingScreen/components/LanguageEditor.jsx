import { useTranslation } from 'react-i18next'

import { LANGUAGE_NAMES } from '../../../domain/languages'
import { Card, Icon, ListRow, WindLines } from '../../../ui'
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
          <ListRow
            key={language}
            role="radio"
            aria-checked={language === user.language}
            title={name}
            trailing={language === user.language && <Icon name="check" color="primary" />}
            onPress={() => changeSettings({ language })}
          />
        ))}
      </Card>
    </>
  )
}
