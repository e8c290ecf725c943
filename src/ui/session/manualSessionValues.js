import { HOUR_MS, MINUTE_MS } from '../../domain/durations'
import { parseDecimal } from '../../domain/units/parseDecimal'

export const MAX_DISTANCE_M = 1_000_000
export const MAX_DURATION_HOURS = 240
const START_ROUNDING_MS = 15 * MINUTE_MS

/** An empty field counts as zero. Returns null for text that is not a number, or is negative. */
export function parseAmount(text) {
  const amount = text.trim() === '' ? 0 : parseDecimal(text)
  return amount === null || amount < 0 ? null : amount
}

export function parseDurationMs({ hours, minutes }) {
  return Math.round(parseAmount(hours) * HOUR_MS + parseAmount(minutes) * MINUTE_MS)
}

/** Returns the start, duration and distance fields of a new session. */
export function buildBlankValues(nowT) {
  const startT = Math.floor((nowT - HOUR_MS) / START_ROUNDING_MS) * START_ROUNDING_MS
  return { startT, hours: '', minutes: '', distance: '' }
}

/** Returns the same fields for a stored session. The second argument is the result of `useFormatters`. */
export function buildStoredValues(session, { distanceUnitM, formatDecimalInput }) {
  const minuteCount = Number((session.movingSec / 60).toFixed(2))
  return {
    startT: Date.parse(session.startAt),
    hours: String(Math.floor(minuteCount / 60)),
    minutes: formatDecimalInput(minuteCount % 60),
    distance: formatDecimalInput(session.distanceM / distanceUnitM),
  }
}

/** Returns the jumps of `session`, each as long after `startT` as it was after the old start, within `durationMs`. */
export function moveJumps(session, { startT, durationMs }) {
  const getOffsetMs = (jump) => Math.min(jump.takeoffT - Date.parse(session.startAt), durationMs - 1)
  return session.jumps.map((jump) => ({ ...jump, takeoffT: startT + getOffsetMs(jump) }))
}
