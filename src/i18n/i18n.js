import { createInstance } from 'i18next'

import { englishBundles } from './en'

export function createI18n() {
  const i18n = createInstance({ lng: 'en', fallbackLng: 'en', initAsync: false, interpolation: { escapeValue: false } })
  i18n.init({ resources: {} })
  englishBundles.forEach((bundle) => i18n.addResourceBundle('en', 'translation', bundle, true))
  return i18n
}
