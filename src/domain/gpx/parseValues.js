import { MINUTE_MS } from '../durations'

// The usual form, which `Date.parse` reads alike on every engine.
const STANDARD_TIME_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d{3})?Z$/
const TIME_VARIANT_PATTERN =
  /^(\d{4})-(\d\d)-(\d\d)[T ](\d\d):(\d\d)(?::(\d\d(?:[.,]\d+)?))? ?(?:Z|UTC|([+-])(\d\d):?(\d\d)?)?$/i
// Times outside this range are placeholders, such as 1901 or 1970.
const MIN_T = Date.UTC(1990, 0, 1)
const MAX_T = Date.UTC(2100, 0, 1)

/** Returns the number in `text` if it is from `minimum` to `maximum`, else null. Accepts a decimal comma. */
export function parseNumber(text, minimum, maximum) {
  if (!text) return null
  const number = Number(text.includes(',') ? text.replace(',', '.') : text)
  return number >= minimum && number <= maximum ? number : null
}

function parseTimeVariant(text) {
  const match = TIME_VARIANT_PATTERN.exec(text)
  if (!match) return NaN
  const minuteT = Date.UTC(+match[1], match[2] - 1, +match[3], +match[4], +match[5])
  const offsetMinutes = (match[7] === '-' ? -1 : 1) * (Number(match[8] ?? 0) * 60 + Number(match[9] ?? 0))
  return minuteT - offsetMinutes * MINUTE_MS + Math.round(parseNumber(match[6], 0, 61) * 1000)
}

/** Returns the epoch milliseconds of ISO 8601 `text`, or null. Text without an offset is UTC. */
export function parseTime(text = '') {
  const t = (STANDARD_TIME_PATTERN.test(text) && Date.parse(text)) || parseTimeVariant(text)
  return t >= MIN_T && t < MAX_T ? t : null
}
