import { createInstance } from 'i18next'

import { findSupportedLanguage } from '../domain/languages'
import de from './de.json'
import en from './en.json'
import es from './es.json'
import fr from './fr.json'

/** Starts in the first supported language of the BCP 47 `languageTags`, else in English. */
export function createI18n(languageTags = []) {
  const i18n = createInstance()
  i18n.init({
    resources: { en: { translation: en }, fr: { translation: fr }, es: { translation: es }, de: { translation: de } },
    lng: findSupportedLanguage(languageTags),
    fallbackLng: 'en',
    initAsync: false,
    interpolation: { escapeValue: false },
  })
  return i18n
}
