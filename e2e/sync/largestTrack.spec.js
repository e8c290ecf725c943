import { expect } from '@playwright/test'

import { buildPointsAtSpeeds } from '../../dev/test/buildTrack'
import { createTestSession } from '../../dev/test/testSessions'
import { startPhone } from './headlessPhone'
import { createRider, test } from './syncServer'

const MAX_IMPORT_POINT_COUNT = 500_000

test('the largest import reaches a second phone with every point', async ({ server }) => {
  test.slow()
  const rider = await createRider(server)
  const phone = await startPhone(server, rider)
  const points = buildPointsAtSpeeds(Array(MAX_IMPORT_POINT_COUNT - 1).fill(2))
  const segments = [{ startT: points[0].t, endT: points.at(-1).t, manualDistanceM: null }]
  const id = await createTestSession(phone.getStore(), {
    sportId: 'hiking',
    source: 'gpx',
    track: { points, segments, jumps: [] },
  })

  expect(await phone.sync()).toBe(true)
  const track = await (await startPhone(server, rider)).query('getLocalTrack', id)

  expect(track.points.length).toBe(MAX_IMPORT_POINT_COUNT)
  expect(track.points.at(-1).t).toBe(points.at(-1).t)
})
