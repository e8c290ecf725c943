import { HOUR_MS } from '../durations'

/** @typedef {import('../../store/api/generated/schema').components['schemas']['SpotForecastHour']} SpotForecastHour */

const NOON_HOUR = 12

const getEndT = (hour) => Date.parse(hour.at) + HOUR_MS

/** Returns the one of `hours` that contains `nowT`, or null. */
export function findCurrentHour(hours, nowT) {
  return hours.find((hour) => Date.parse(hour.at) <= nowT && nowT < getEndT(hour)) ?? null
}

/**
 * Returns until when the spot is good, or from when it is good next. Null means that no hour is left in `hours`.
 *
 * @param {SpotForecastHour[]} hours
 * @returns {{ kind: 'goodUntil' | 'goodToday' | 'goodLater' | 'notGood', t?: number } | null}
 */
export function findOutlook(hours, nowT) {
  const remainingHours = hours.filter((hour) => getEndT(hour) > nowT)
  if (remainingHours.length === 0) return null
  const goodHours = remainingHours.filter((hour) => hour.isGood)
  if (goodHours.length === 0) return { kind: 'notGood' }

  const startT = Date.parse(goodHours[0].at)
  if (startT > nowT) {
    const isToday = goodHours[0].localDate === findCurrentHour(hours, nowT)?.localDate
    return { kind: isToday ? 'goodToday' : 'goodLater', t: startT }
  }
  const lastHour = goodHours.find((hour, index) => Date.parse(goodHours[index + 1]?.at) !== getEndT(hour))
  return { kind: 'goodUntil', t: getEndT(lastHour) }
}

/** Returns the hours of each of the spot's days that has not ended, without a last day that stops before noon. */
export function groupRemainingDays(hours, nowT) {
  const dates = [...new Set(hours.filter((hour) => getEndT(hour) > nowT).map((hour) => hour.localDate))]
  return dates
    .map((date) => ({ date, hours: hours.filter((hour) => hour.localDate === date) }))
    .filter((day, index) => index === 0 || day.hours.at(-1).localHour >= NOON_HOUR)
}
