// Numbers and times in the page's language, with the viewer's regional conventions and time zone.
const pageLanguage = document.documentElement.lang
const locale = navigator.languages.find((tag) => tag.startsWith(pageLanguage)) ?? pageLanguage
const isImperial = locale === 'en-US'

const SHORT_UNIT = isImperial ? { name: 'foot', sizeM: 0.3048 } : { name: 'meter', sizeM: 1 }
const LONG_UNIT = isImperial ? { name: 'mile', sizeM: 1609.344 } : { name: 'kilometer', sizeM: 1000 }
const AGE_UNITS = [
  { name: 'hour', sizeSec: 3600, minCount: 2 },
  { name: 'minute', sizeSec: 60, minCount: 1 },
  { name: 'second', sizeSec: 1, minCount: 0 },
]

/** Returns `{ value, unit, text }`. */
function formatQuantity(number, unit, digitCount = 0) {
  const options = { style: 'unit', unit, minimumFractionDigits: digitCount, maximumFractionDigits: digitCount }
  const parts = new Intl.NumberFormat(locale, options).formatToParts(number)
  const joinParts = (isIncluded) => parts.filter(isIncluded).reduce((text, part) => text + part.value, '')
  return {
    value: joinParts(({ type }) => type !== 'unit').trim(),
    unit: joinParts(({ type }) => type === 'unit'),
    text: joinParts(() => true),
  }
}

export function formatSpeed(speedMs) {
  return formatQuantity((speedMs * 3600) / LONG_UNIT.sizeM, `${LONG_UNIT.name}-per-hour`)
}

export function formatDistance(distanceM) {
  return formatQuantity(distanceM / LONG_UNIT.sizeM, LONG_UNIT.name, 1)
}

export function formatAccuracy(accuracyM) {
  return formatQuantity(Math.ceil(accuracyM / SHORT_UNIT.sizeM), SHORT_UNIT.name).text
}

export function formatBatteryLevel(level) {
  return formatQuantity(level * 100, 'percent')
}

export function formatAge(ageSec) {
  const unit = AGE_UNITS.find(({ sizeSec, minCount }) => ageSec >= sizeSec * minCount)
  return new Intl.RelativeTimeFormat(locale).format(-Math.floor(ageSec / unit.sizeSec), unit.name)
}

/** Names the time zone, since the viewer may not be where the rider is, and the weekday unless it is today. */
export function formatTime(isoTime) {
  const date = new Date(isoTime)
  const weekday = date.toDateString() === new Date().toDateString() ? undefined : 'short'
  return date.toLocaleString(locale, { weekday, hour: 'numeric', minute: '2-digit', timeZoneName: 'short' })
}

/** Returns the longest round length up to `maxLengthM`, for a scale bar. */
export function chooseScaleLength(maxLengthM) {
  const unit = maxLengthM >= LONG_UNIT.sizeM ? LONG_UNIT : SHORT_UNIT
  const maxCount = maxLengthM / unit.sizeM
  const magnitude = 10 ** Math.floor(Math.log10(maxCount))
  const count = [5, 2, 1].find((step) => step * magnitude <= maxCount) * magnitude
  return { lengthM: count * unit.sizeM, text: formatQuantity(count, unit.name).text }
}
