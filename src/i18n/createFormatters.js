import { formatClockTime } from '../domain/units/formatClockTime'
import { parseDecimal } from '../domain/units/parseDecimal'
import { getUnits, MS_PER_KNOT } from '../domain/units/units'
import { createDateFormatters, MISSING_VALUE } from './createDateFormatters'
import { getNumberFormat } from './intlFormats'

// Slower than about 55 min/km is a standstill, which has no pace.
const MIN_PACE_SPEED_MS = 0.3

/** @typedef {{ value: string, unit: string | undefined, text: string }} Quantity */

/**
 * Returns the formatters for what `user` reads about `sport`; without a sport, the land units apply.
 * Quantities take SI values, except the wind in knots, and return a Quantity. A null value gives a dash.
 */
export function createFormatters({ user, sport, t, language, getNow = Date.now }) {
  const units = getUnits(user, sport?.surface)
  const windUnit = getUnits(user, 'water').speed

  function formatNumber(number, fractionDigits = 0) {
    if (!Number.isFinite(number)) return MISSING_VALUE
    const roundsToZero = Math.abs(number) < 0.5 / 10 ** fractionDigits
    return getNumberFormat(language, fractionDigits).format(roundsToZero ? 0 : number)
  }

  /** Returns the text of a number field, which `parseDecimal` reads back: at most two decimals, and no grouping. */
  function formatDecimalInput(number) {
    const decimalSeparator = formatNumber(0.5, 1).charAt(1)
    return String(Number(number.toFixed(2))).replace('.', decimalSeparator)
  }

  function createQuantity(value, unitId) {
    const unit = unitId && t(`units.${unitId}`)
    return { value, unit, text: unit && value !== MISSING_VALUE ? `${value} ${unit}` : value }
  }

  function formatInUnit(siValue, { id, size = 1 }, fractionDigits) {
    return createQuantity(formatNumber(siValue == null ? null : siValue / size, fractionDigits), id)
  }

  function formatDistance(distanceM, fractionDigits) {
    const distance = distanceM / units.distance.size
    return formatInUnit(distanceM, units.distance, fractionDigits ?? (distance < 9.995 ? 2 : distance < 999.95 ? 1 : 0))
  }

  function formatPace(speedMs) {
    const value = speedMs >= MIN_PACE_SPEED_MS ? formatClockTime(Math.round(units.pace.size / speedMs)) : MISSING_VALUE
    return createQuantity(value, units.pace.id)
  }

  const formatSpeed = (speedMs, fractionDigits = 1) => formatInUnit(speedMs, units.speed, fractionDigits)

  function formatTemperature(temperatureC) {
    if (!getUnits(user, 'land_snow').isImperial) return formatInUnit(temperatureC, { id: 'celsius' }, 0)
    return formatInUnit(temperatureC == null ? null : temperatureC * 1.8 + 32, { id: 'fahrenheit' }, 0)
  }

  return {
    showsPace: units.showsPace,
    showsSpeedBeneathPace: units.showsPace && ['wheel', 'snow'].includes(sport?.family),
    /** Meters in the distance unit: the length of a lap, and the factor for a typed distance. */
    distanceUnitM: units.distance.size,
    /** Knots in the wind unit: the factor for a typed wind speed. */
    windUnitKn: windUnit.size / MS_PER_KNOT,
    formatNumber,
    formatDistance,
    formatSpeed,
    formatPace,
    formatSpeedOrPace: units.showsPace ? formatPace : formatSpeed,
    formatHeight: (heightM, fractionDigits = 1) => formatInUnit(heightM, units.height, fractionDigits),
    formatElevation: (elevationM) => formatInUnit(elevationM, units.height, 0),
    formatAirtime: (airtimeSec) => formatInUnit(airtimeSec, { id: 'seconds' }, 1),
    formatHours: (durationSec) => formatInUnit(durationSec, { id: 'hours', size: 3600 }, durationSec < 36_000 ? 1 : 0),
    formatDuration: (durationSec) =>
      createQuantity(
        Number.isFinite(durationSec) ? formatClockTime(Math.max(0, Math.round(durationSec))) : MISSING_VALUE,
      ),
    formatWind: (windKn) => formatInUnit(windKn == null ? null : windKn * MS_PER_KNOT, windUnit, 0),
    formatTemperature,
    formatDecimalInput,
    parseDecimal,
    ...createDateFormatters({ user, t, language, getNow }),
  }
}
