import { createTidePredictor } from '@neaps/tide-predictor'

import tideStations from '../../../server/data/tide_stations.json'
import { predictTide } from './predictTide'

const TARIFA = tideStations.find((station) => station.id === 'ticon/tarifa-tari-esp-ieo')
const [START_T, END_T] = [Date.UTC(2026, 6, 15), Date.UTC(2026, 6, 16)]

test('Tarifa has two highs and two lows above chart datum on 15 July 2026', () => {
  const { extremes } = predictTide(TARIFA, START_T, END_T)

  expect(extremes.map(({ isHigh }) => isHigh)).toEqual([true, false, true, false])
  expect(extremes.map(({ levelM }) => levelM)).toEqual([1.42, 0.16, 1.45, 0.22].map((m) => expect.closeTo(m, 1)))
})

test('the highs and lows of Tarifa on 15 July 2026 are at 02:08, 07:45, 14:36 and 20:11 UTC', () => {
  const expectedTimes = ['02:08', '07:45', '14:36', '20:11'].map((time) => Date.parse(`2026-07-15T${time}Z`))

  const { extremes } = predictTide(TARIFA, START_T, END_T)

  expectedTimes.forEach((t, index) => expect(Math.abs(extremes[index].t - t)).toBeLessThan(90_000))
})

test("highs and lows from the curve are within a minute of the library's own search", () => {
  const predictor = createTidePredictor(TARIFA.constituents)
  const expectedExtremes = predictor.getExtremesPrediction({ start: new Date(START_T), end: new Date(END_T) })

  const { extremes } = predictTide(TARIFA, START_T, END_T)

  extremes.forEach(({ t }, index) => expect(Math.abs(t - expectedExtremes[index].time)).toBeLessThan(60_000))
})
