import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { describeError } from '../i18n/describeError'
import { toastShown } from '../store/toast/toastSlice'

export function useToast() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  return useMemo(
    () => ({
      showMessage: (message) => dispatch(toastShown(message)),
      showError: (error) => dispatch(toastShown(describeError(t, error))),
    }),
    [dispatch, t],
  )
}
