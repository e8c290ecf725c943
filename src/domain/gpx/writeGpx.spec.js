import { XMLValidator } from 'fast-xml-parser'
import fc from 'fast-check'

import { assertProperty, buildPoint, buildPoints, buildTrack, trackArbitrary } from '../../../dev/test/buildTrack'
import { getSport } from '../sports'
import { runTask } from '../tasks'
import { summarizeTrack } from '../track/summarizeTrack'
import { readGpx } from './readGpx'
import { writeGpx } from './writeGpx'

const PAUSED_TRACK = buildTrack(
  buildPoints(601, (index) => ({ northM: index * 3 })),
  buildPoints(61, (index) => ({ sec: 700 + index, northM: 1900 + index * 3 })),
)

const exportTrack = (track, title = 'Ride') => [...writeGpx({ title, sportId: 'wingfoil' }, track)].join('')
const importText = (text) => runTask(readGpx(Uint8Array.from(Buffer.from(text))))
const summarizeRide = (track) => summarizeTrack(track, getSport('wingfoil'))

test('export then import keeps the totals', () => {
  assertProperty(trackArbitrary, (track) => {
    fc.pre(track.points.length > 0)
    const { pointCount, movingSec, jumpCount, distanceM, elevGainM, maxSpeedMs } = summarizeRide(track)
    expect(summarizeRide(importText(exportTrack(track)).track)).toMatchObject({
      pointCount,
      movingSec,
      jumpCount,
      distanceM: expect.closeTo(distanceM, 1),
      elevGainM: expect.closeTo(elevGainM),
      maxSpeedMs: maxSpeedMs && expect.closeTo(maxSpeedMs),
    })
  })
})

test('a pause survives in an app that ignores our extensions', () => {
  const { track } = importText(exportTrack(PAUSED_TRACK).replace(/<extensions>.*?<\/extensions>/g, ''))
  expect(track.segments).toHaveLength(2)
  expect(summarizeRide(track)).toMatchObject({ distanceM: expect.closeTo(1980), movingSec: 660 })
})

test('a title with markup characters stays text', () => {
  const text = exportTrack(PAUSED_TRACK, 'Wind & waves <3 🪁\u0007')
  expect(XMLValidator.validate(text)).toBe(true)
  expect(importText(text)).toMatchObject({ title: 'Wind & waves <3 🪁', sportId: 'wingfoil' })
})

test('coordinates have a decimal point and no exponent', () => {
  expect(exportTrack(buildTrack([buildPoint({ sec: 0, lat: 49.978, lon: 1e-7 })]))).toContain(
    'lat="49.978" lon="0.0000001"',
  )
})
