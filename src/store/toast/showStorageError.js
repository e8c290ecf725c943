import { toastShown } from './toastSlice'

/** Tells the rider that the phone could not write or read its storage. */
export function showStorageError() {
  return (dispatch, _getState, { i18n }) => dispatch(toastShown(i18n.t('errors.storage')))
}
