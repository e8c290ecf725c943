import { createInstance } from 'i18next'

import de from './de.json'
import { englishBundles } from './en'
import es from './es.json'
import fr from './fr.json'

export function createI18n(language = 'en') {
  const i18n = createInstance({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    interpolation: { escapeValue: false },
  })
  i18n.init({ resources: { fr: { translation: fr }, es: { translation: es }, de: { translation: de } } })
  englishBundles.forEach((bundle) => i18n.addResourceBundle('en', 'translation', bundle, true))
  return i18n
}
