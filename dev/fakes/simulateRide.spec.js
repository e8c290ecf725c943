import { SPORTS } from '../../src/domain/sports'
import { simulateRide } from './simulateRide'

const OPTIONS = { sportId: 'kitesurf', startT: Date.UTC(2026, 6, 15), durationSec: 600 }

test('equal options give an equal track', () => {
  expect(simulateRide(OPTIONS)).toEqual(simulateRide(OPTIONS))
})

test('another seed gives another trace', () => {
  expect(simulateRide({ ...OPTIONS, seed: 2 }).points).not.toEqual(simulateRide(OPTIONS).points)
})

test.each(SPORTS)('$id stays at a plausible speed', (sport) => {
  const speedsMs = simulateRide({ ...OPTIONS, sportId: sport.id }).points.map((point) => point.speedMs)

  expect(Math.min(...speedsMs)).toBeGreaterThanOrEqual(0)
  expect(Math.max(...speedsMs)).toBeLessThan(sport.maxPlausibleSpeedMs)
})
