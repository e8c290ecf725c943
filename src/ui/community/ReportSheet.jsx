import { useTranslation } from 'react-i18next'

import { useReportItemMutation } from '../../store/api/generated/api'
import { ActionSheet, useToast } from '..'

const ICONS_BY_REASON = {
  spam: 'email-alert-outline',
  abuse: 'account-alert-outline',
  unsafe: 'alert-outline',
  other: 'flag-outline',
}

/** Asks for a reason and reports the item. `itemType` is comment, review, message or session. */
export function ReportSheet({ itemType, itemId, isVisible, onClose }) {
  const { t } = useTranslation()
  const { showMessage, showError } = useToast()
  const [reportItem] = useReportItemMutation()
  const sendReport = (reason) =>
    reportItem({ reportRequest: { itemType, itemId, reason } })
      .unwrap()
      .then(() => showMessage(t('moderation.reported')), showError)
  const actions = Object.entries(ICONS_BY_REASON).map(([reason, icon]) => ({
    icon,
    title: t(`moderation.reasons.${reason}`),
    onPress: () => sendReport(reason),
  }))
  return <ActionSheet title={t('moderation.reportTitle')} isVisible={isVisible} onClose={onClose} actions={actions} />
}
