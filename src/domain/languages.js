/** Each name is in its own language, so that a rider finds theirs whatever the app shows. */
export const LANGUAGE_NAMES = { en: 'English', fr: 'Français', es: 'Español', de: 'Deutsch' }

/** Returns the first of the BCP 47 `languageTags` that the app speaks, else English. */
export function findSupportedLanguage(languageTags) {
  return languageTags.map((tag) => tag.split('-')[0]).find((language) => language in LANGUAGE_NAMES) ?? 'en'
}
