import { isAccurateFix } from '../domain/track/isAccurateFix'

/** The same in every language, so that a map app or a rescue service can read it. */
export function formatCoordinates({ lat, lon }) {
  return `${Math.abs(lat).toFixed(5)} ${lat < 0 ? 'S' : 'N'}, ${Math.abs(lon).toFixed(5)} ${lon < 0 ? 'W' : 'E'}`
}

/** Returns the time and the accuracy of `fix`, and labels an inaccurate one. */
export function describeFixQuality(t, { formatDateTime, formatHeight }, fix) {
  const values = { time: formatDateTime(fix.t), accuracy: formatHeight(fix.accuracyM, 0).text }
  return isAccurateFix(fix) ? t('sos.fix.accurate', values) : t('sos.fix.approximate', values)
}
