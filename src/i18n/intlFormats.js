// Constructing an Intl object takes about a millisecond on Hermes, so each is built once.
const formatsByKey = new Map()

// English uses day-month order and the 24-hour clock, like the other languages.
const getLocale = (language) => (language === 'en' ? 'en-GB' : language)

function getCachedFormat(key, createFormat) {
  if (!formatsByKey.has(key)) formatsByKey.set(key, createFormat())
  return formatsByKey.get(key)
}

export function getNumberFormat(language, fractionDigits) {
  const options = { minimumFractionDigits: fractionDigits, maximumFractionDigits: fractionDigits }
  return getCachedFormat(`${language}/${fractionDigits}`, () => new Intl.NumberFormat(getLocale(language), options))
}

/** An `options.timeZone` that this phone lacks, such as one from a newer phone, falls back to the phone's own. */
export function getDateTimeFormat(language, options) {
  return getCachedFormat(`${language}/${JSON.stringify(options)}`, () => {
    try {
      return new Intl.DateTimeFormat(getLocale(language), options)
    } catch {
      return new Intl.DateTimeFormat(getLocale(language), { ...options, timeZone: undefined })
    }
  })
}
