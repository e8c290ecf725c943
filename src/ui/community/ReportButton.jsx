import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { IconButton } from '..'
import { ReportSheet } from './ReportSheet'

export function ReportButton({ itemType, itemId, ...buttonProps }) {
  const { t } = useTranslation()
  const [isReporting, setIsReporting] = useState(false)
  return (
    <>
      <IconButton
        icon="flag-outline"
        label={t('moderation.report')}
        onPress={() => setIsReporting(true)}
        {...buttonProps}
      />
      {isReporting && (
        <ReportSheet isVisible itemType={itemType} itemId={itemId} onClose={() => setIsReporting(false)} />
      )}
    </>
  )
}
