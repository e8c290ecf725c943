import { getDateTimeFormat } from '../../i18n/intlFormats'

/** Applies the server's search filters to a cached spot. A filter of null accepts any spot. */
export function matchesFilters(spot, { waterType, level, isOpenNow, maxDistanceKm }, nowT) {
  return (
    (waterType == null || spot.waterType === waterType) &&
    (level == null || spot.level === level) &&
    (maxDistanceKm == null || spot.distanceM <= maxDistanceKm * 1000) &&
    (!isOpenNow || isSpotOpen(spot, nowT))
  )
}

function isSpotOpen({ openPeriods, timeZone }, nowT) {
  if (openPeriods.length === 0) return true
  const month = parseInt(getDateTimeFormat('en', { month: 'numeric', timeZone }).format(new Date(nowT)), 10)
  return openPeriods.some(({ fromMonth, toMonth }) =>
    fromMonth <= toMonth ? fromMonth <= month && month <= toMonth : month >= fromMonth || month <= toMonth,
  )
}
