import { addListener } from '@reduxjs/toolkit'

import { findSupportedLanguage } from '../../domain/languages'
import { selectUser } from '../auth/authSlice'

const selectLanguage = (state) => selectUser(state)?.language

/** Keeps i18next in the rider's language or, before sign-in, in the phone's. */
export function startLanguageSync() {
  return (dispatch, getState, { services: { locale }, i18n }) => {
    const applyLanguage = () =>
      i18n.changeLanguage(selectLanguage(getState()) ?? findSupportedLanguage(locale.getLanguageTags()))
    const predicate = (_action, state, previousState) => selectLanguage(state) !== selectLanguage(previousState)
    dispatch(addListener({ predicate, effect: applyLanguage }))
    return applyLanguage()
  }
}
