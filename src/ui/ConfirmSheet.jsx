import { useTranslation } from 'react-i18next'

import { AppText } from './AppText'
import { Button } from './Button'
import { Sheet } from './Sheet'

/** Asks before an action, and closes on either answer. */
export function ConfirmSheet({ message, confirmLabel, cancelLabel, isDestructive, onConfirm, onClose, ...props }) {
  const { t } = useTranslation()
  const confirmAndClose = () => {
    onClose()
    onConfirm()
  }
  return (
    <Sheet onClose={onClose} {...props}>
      {message && <AppText color="textSecondary">{message}</AppText>}
      <Button variant={isDestructive ? 'danger' : 'primary'} label={confirmLabel} onPress={confirmAndClose} />
      <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
    </Sheet>
  )
}
