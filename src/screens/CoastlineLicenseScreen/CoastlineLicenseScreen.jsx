import { useTranslation } from 'react-i18next'

import gplParagraphs from '../../../assets/licenses/gpl-3.0.json'
import lgplParagraphs from '../../../assets/licenses/lgpl-3.0.json'
import { AppText, Card, Screen } from '../../ui'

// The LGPL is a set of additional permissions to the GPL, and asks for a copy of both.
const LICENSES = [lgplParagraphs, gplParagraphs]

export function CoastlineLicenseScreen() {
  const { t } = useTranslation()
  return (
    <Screen title={t('about.uses.coastlines')} subtitle="GSHHG, Wessel and Smith">
      {LICENSES.map(([heading, ...paragraphs]) => (
        <Card key={heading}>
          <AppText variant="bodyStrong" role="heading">
            {heading}
          </AppText>
          {paragraphs.map((paragraph, index) => (
            <AppText key={index} variant="caption" color="textSecondary">
              {paragraph}
            </AppText>
          ))}
        </Card>
      ))}
    </Screen>
  )
}
