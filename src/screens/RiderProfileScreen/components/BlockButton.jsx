import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useBlockRiderMutation } from '../../../store/api/generated/api'
import { ConfirmSheet, IconButton, useToast } from '../../../ui'

export function BlockButton({ rider }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { showMessage, showError } = useToast()
  const [blockRider] = useBlockRiderMutation()
  const [isConfirming, setIsConfirming] = useState(false)
  const name = rider.displayName

  const blockAndLeave = async () => {
    const { error } = await blockRider({ riderId: rider.id })
    if (error) return showError(error)
    showMessage(t('riders.blockedToast', { name }))
    navigation.popToTop()
  }

  return (
    <>
      <IconButton icon="account-cancel-outline" label={t('riders.blockRider')} onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming}
        title={t('riders.blockTitle', { name })}
        message={t('riders.blockMessage')}
        confirmLabel={t('riders.block')}
        onConfirm={blockAndLeave}
        onClose={() => setIsConfirming(false)}
      />
    </>
  )
}
