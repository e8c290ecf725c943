import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmSheet } from './ConfirmSheet'

/**
 * Asks before a screen with changes closes. Render `discardSheet`, and call `allowLeaving` once the changes are saved.
 * `texts` are ConfirmSheet props that replace the default wording.
 */
export function useDiscardPrompt(hasChanges, texts) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isLeavingAllowed = useRef(false)
  const [blockedAction, setBlockedAction] = useState(null)
  usePreventRemove(hasChanges, ({ data: { action } }) =>
    isLeavingAllowed.current ? navigation.dispatch(action) : setBlockedAction(action),
  )
  const discardSheet = (
    <ConfirmSheet
      isDestructive
      isVisible={blockedAction !== null}
      title={t('discardPrompt.title')}
      message={t('discardPrompt.message')}
      confirmLabel={t('discardPrompt.confirm')}
      cancelLabel={t('discardPrompt.cancel')}
      {...texts}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  )
  return { discardSheet, allowLeaving: () => void (isLeavingAllowed.current = true) }
}
