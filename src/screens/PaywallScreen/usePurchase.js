import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { describeError } from '../../i18n/describeError'
import { useServices } from '../../services/ServicesContext'
import { userUpdated } from '../../store/auth/authSlice'
import { isRetryableError } from '../../store/api/sendApiRequest'
import { useVerifyPurchaseMutation } from '../../store/spots/spotsApi'

/** `pendingAction` is 'purchase', 'restore' or null. `notice` holds the Banner props for an attempt that granted nothing. */
export function usePurchase() {
  const { t } = useTranslation()
  const { billing } = useServices()
  const dispatch = useDispatch()
  const [verifyPurchase] = useVerifyPurchaseMutation()
  const [pendingAction, setPendingAction] = useState(null)
  const [notice, setNotice] = useState(null)

  const verifyReceipt = async (purchaseRequest) => (await verifyPurchase({ purchaseRequest }).unwrap()).premiumUntil

  // Only our server's errors have a status. By then the store has taken the payment.
  const describeFailure = (error) => {
    if (error.status === undefined) return t('premium.failed')
    return isRetryableError(error) ? t('premium.notConfirmed') : describeError(t, error)
  }

  const runAction = async (action, startAction, emptyResultMessage) => {
    setPendingAction(action)
    setNotice(null)
    try {
      const premiumUntil = await startAction()
      if (premiumUntil) dispatch(userUpdated({ premiumUntil }))
      else setNotice({ tone: 'info', icon: 'information-outline', message: emptyResultMessage })
    } catch (error) {
      setNotice({ tone: 'error', icon: 'alert-circle-outline', message: describeFailure(error) })
    }
    setPendingAction(null)
  }

  return {
    pendingAction,
    notice,
    purchasePlan: (plan) => runAction('purchase', () => billing.purchase(plan, verifyReceipt), t('premium.cancelled')),
    restorePurchase: () => runAction('restore', () => billing.restore(verifyReceipt), t('premium.nothingToRestore')),
  }
}
