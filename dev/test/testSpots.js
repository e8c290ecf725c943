import { HOUR_MS, MINUTE_MS } from '../../src/domain/durations'
import { TEST_START_T } from './testServices'

export const TEST_SPOT = {
  id: 'bay',
  name: 'Windy Bay',
  region: 'Tarifa',
  countryName: 'Spain',
  lat: 36.06,
  lon: -5.68,
  timeZone: 'Europe/Madrid',
  waterType: 'chop',
  level: 'intermediate',
  idealDirsDeg: [90],
  idealMinKn: 15,
  idealMaxKn: 30,
  hazards: ['offshore_wind'],
  openPeriods: [],
  isOpen: true,
  isConfirmed: false,
  hasTide: true,
  tideStation: null,
}

/** Good from TEST_START_T, 14:00 at the spot, until 17:00. */
export const TEST_FORECAST = {
  sources: [{ name: 'NOAA/NCEP', runAt: new Date(TEST_START_T - 6 * HOUR_MS).toISOString(), isStale: false }],
  hours: [24, 22, 20, 8].map((windKn, index) => ({
    at: new Date(TEST_START_T + index * HOUR_MS).toISOString(),
    windKn,
    gustKn: windKn + 7,
    dirDeg: 95,
    tempC: 24,
    isDaylight: true,
    isGood: windKn >= 15,
    localDate: '2026-07-15',
    localHour: 14 + index,
  })),
}

export function buildTestReading(ageMinutes, windKn = 26) {
  const measuredAt = new Date(TEST_START_T - ageMinutes * MINUTE_MS).toISOString()
  return { measuredAt, windKn, averageKn: windKn, gustKn: 33, dirDeg: 98, tempC: 17 }
}

export const TEST_STATION = {
  id: 'harbour',
  name: 'Harbour',
  source: 'Harbour office',
  lat: 36.01,
  lon: -5.6,
  altitudeM: 12,
  distanceM: 9400,
  latest: buildTestReading(2),
  historyHours: 24,
  history: [buildTestReading(60, 12), buildTestReading(2)],
}
