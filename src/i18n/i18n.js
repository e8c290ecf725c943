import { createInstance } from 'i18next'

import { findSupportedLanguage } from '../domain/languages'
import de from './de.json'
import { englishBundles } from './en'
import es from './es.json'
import fr from './fr.json'

/** Starts in the first supported language of the BCP 47 `languageTags`, else in English. */
export function createI18n(languageTags = []) {
  const i18n = createInstance({
    lng: findSupportedLanguage(languageTags),
    fallbackLng: 'en',
    initAsync: false,
    interpolation: { escapeValue: false },
  })
  i18n.init({ resources: { fr: { translation: fr }, es: { translation: es }, de: { translation: de } } })
  englishBundles.forEach((bundle) => i18n.addResourceBundle('en', 'translation', bundle, true))
  return i18n
}
