import fc from 'fast-check'

import { assertProperty } from '../../../dev/test/buildTrack'
import { getSport } from '../sports'
import { runTask } from '../tasks'
import { summarizeTrack } from '../track/summarizeTrack'
import { GpxError } from './GpxError'
import { assignTrackTimes, readGpx } from './readGpx'

const START_T = Date.UTC(2024, 4, 3, 10)

// Points lie on one meridian, 11.12 m apart for each step of `index`.
function writePoint(index, { sec = index, time = new Date(START_T + sec * 1000).toISOString(), content = '' } = {}) {
  return `<trkpt lat="${(45 + index / 10_000).toFixed(4)}" lon="7">${time && `<time>${time}</time>`}${content}</trkpt>`
}
const writePoints = (count, options) =>
  Array.from({ length: count }, (_, index) => writePoint(index, options)).join('\n')
const writeSegments = (...segments) => segments.map((points) => `<trkseg>${points}</trkseg>`).join('')
const writeFile = (...segments) =>
  `<?xml version="1.0" encoding="UTF-8"?>\n<gpx version="1.1"><trk><name>Côte d’été</name>${writeSegments(...segments)}</trk></gpx>`

const readFile = (contents) => runTask(readGpx(Uint8Array.from(Buffer.from(contents))))
const summarizeFile = (contents) => summarizeTrack(readFile(contents).track, getSport('windsurf'))
const CLEAN_FILE = writeFile(writePoints(3))

describe('text', () => {
  test.each([
    ['a byte order mark', `\ufeff${CLEAN_FILE}`],
    ['UTF-16', Buffer.from(`\ufeff${CLEAN_FILE.replace('UTF-8', 'UTF-16')}`, 'utf16le')],
    ['Windows-1252', Buffer.from(CLEAN_FILE.replace('UTF-8', 'ISO-8859-1').replace('’', '\x92'), 'latin1')],
    ['CRLF and indentation', CLEAN_FILE.replace(/</g, '\r\n\t<')],
    ['single quotes', CLEAN_FILE.replace(/"/g, "'")],
    ['namespace prefixes', CLEAN_FILE.replace(/<(\/?)(?=\w)/g, '<$1ns2:')],
    ['character references', CLEAN_FILE.replace('ô', '&#244;').replace('’', '&#x2019;')],
    ['a CDATA title', CLEAN_FILE.replace(/<name>(.*)<\/name>/, '<name><![CDATA[$1]]></name>')],
    ['a point in a comment', CLEAN_FILE.replace('</trkseg>', `<!-- ${writePoint(9)} --></trkseg>`)],
    ['a > in an attribute', CLEAN_FILE.replace('<trk>', '<link href="a>b"/><trk>')],
    ['decimal commas', CLEAN_FILE.replace(/lat="45\./g, 'lat="45,')],
    ['no trkseg', CLEAN_FILE.replace(/<\/?trkseg>/g, '')],
    ['padding after the root', `${CLEAN_FILE}\0\0\0`],
  ])('a file with %s reads like the clean one', (_kind, contents) => {
    expect(readFile(contents)).toEqual(readFile(CLEAN_FILE))
  })

  test('a long segment stays one segment across parser slices', () => {
    const { track } = readFile(writeFile(writePoints(2000)).replace(/<(\/?)(?=\w)/g, '<$1g:'))
    expect([track.segments.length, track.points.length]).toEqual([1, 2000])
  })

  test('a file reads the same wherever a decoded chunk ends', () => {
    const contents = CLEAN_FILE.replace('<trkseg>', '<!-- a > b --><desc><![CDATA[<trkpt>]]></desc><trkseg>')
    const expectedFile = readFile(contents)
    for (let paddingLength = 8192 - contents.length; paddingLength < 8192; paddingLength += 1) {
      expect(readFile(contents.replace('<gpx', `${' '.repeat(paddingLength)}<gpx`))).toEqual(expectedFile)
    }
  })

  test("the author's name is not the title", () => {
    const metadata = '<metadata><author><name>Léa</name></author></metadata>'
    expect(readFile(`<gpx>${metadata}<trk>${writePoints(3)}</trk></gpx>`).title).toBe('')
  })

  test.each([
    ['Biking', 'cycling'],
    ['trail_running', 'trail_running'],
    ['Kiteboarding', 'kitesurf'],
    ['other', null],
  ])('the type %s is the sport %s', (type, sportId) => {
    expect(readFile(CLEAN_FILE.replace('<trkseg>', `<type>${type}</type><trkseg>`)).sportId).toBe(sportId)
  })
})

describe('speeds', () => {
  test.each([
    '<speed>12</speed>',
    '<extensions><gpxdata:speed>12</gpxdata:speed><gpxdata:verticalSpeed>1</gpxdata:verticalSpeed></extensions>',
    '<extensions><ns3:TrackPointExtension><ns3:speed>12</ns3:speed></ns3:TrackPointExtension></extensions>',
  ])('the speed in %s is used', (content) => {
    expect(summarizeFile(writeFile(writePoints(40, { content }))).maxSpeedMs).toBeCloseTo(12)
  })

  test.each([
    ['unknown', -1],
    ['always zero', 0],
    ['in km/h', 40],
  ])('speeds that are %s give way to positions', (_kind, speed) => {
    expect(summarizeFile(writeFile(writePoints(40, { content: `<speed>${speed}</speed>` }))).maxSpeedMs).toBeCloseTo(
      11.12,
    )
  })

  test.each(['<sat>4</sat>', '<hdop>5.1</hdop>'])('fixes with %s have no top speed', (content) => {
    expect(summarizeFile(writeFile(writePoints(5, { content }))).maxSpeedMs).toBeNull()
  })
})

describe('times', () => {
  test.each([
    ['2022-03-27T22:32:01.137+02:00', '2022-03-27T20:32:01.137Z'],
    ['2022-03-27T22:32:01.999-0330', '2022-03-28T02:02:01.999Z'],
    ['2022-03-27T22:32:01.1370000Z', '2022-03-27T22:32:01.137Z'],
    ['2022-03-27 22:32:01', '2022-03-27T22:32:01.000Z'],
  ])('%s is %s', (time, expectedTime) => {
    expect(readFile(writeFile(writePoint(0, { time }) + writePoint(1))).track.points.at(0).t).toBe(
      Date.parse(expectedTime),
    )
  })

  test.each(['', '1901-12-13T20:45:52Z', '2024-05-03T10:00:00Z'])(
    'a file whose every time is "%s" has a distance and no speeds',
    (time) => {
      const contents = writeFile(writePoint(0, { time }) + writePoint(10, { time }))
      expect(readFile(contents).hasTimes).toBe(false)
      expect(summarizeFile(contents)).toMatchObject({ distanceM: expect.closeTo(111.2, 1), maxSpeedMs: null })
    },
  )

  test('an untimed track takes the start and duration that the rider enters', () => {
    const { track } = readFile(writeFile(writePoints(3, { time: '' }), writePoint(9, { time: '' })))
    expect(assignTrackTimes(track, { startT: 1000, durationSec: 400 }).segments).toMatchObject([
      { startT: 1000, endT: 301_000 },
      { startT: 301_000, endT: 401_000 },
    ])
  })

  test('a point whose time steps back stays in the distance', () => {
    const summary = summarizeFile(writeFile(writePoints(3) + writePoint(3, { sec: 1 }) + writePoint(4)))
    expect(summary).toMatchObject({
      pointCount: 5,
      distanceM: expect.closeTo(44.48),
      maxSpeedMs: expect.closeTo(11.12),
    })
  })

  test('a segment that repeats the one before adds only its new steps', () => {
    expect(summarizeFile(writeFile(writePoints(2), writePoints(3)))).toMatchObject({
      distanceM: expect.closeTo(22.24),
      movingSec: 2,
    })
  })

  test('the points of segments in reverse order are sorted with them', () => {
    const { points } = readFile(writeFile(writePoint(100) + writePoint(105), writePoints(2))).track
    expect(points.slice().map(({ segmentIndex, lat }) => [segmentIndex, lat])).toEqual([
      [0, 45],
      [0, 45.0001],
      [1, 45.01],
      [1, 45.0105],
    ])
  })

  test('segments in reverse order keep their moving time', () => {
    expect(summarizeFile(writeFile(writePoint(100) + writePoint(105), writePoints(3))).movingSec).toBe(7)
  })
})

describe('bad input', () => {
  test.each([
    ['gpx_empty', () => ''],
    ['gpx_empty', () => writeFile('')],
    ['gpx_route_only', () => '<gpx><rte><rtept lat="1" lon="2"/></rte></gpx>'],
    ['gpx_truncated', () => CLEAN_FILE.slice(0, -40)],
    ['gpx_truncated', () => '<gpx version="1.'],
    ['gpx_malformed', () => CLEAN_FILE.replace('</time>', '')],
    ['gpx_malformed', () => `<gpx><!--${' '.repeat(1_100_000)}`],
    ['gpx_malformed', () => `<gpx>${'<a>'.repeat(100)}`],
    ['gpx_malformed', () => writeFile('<trkpt\u00a0lat="1" lon="2"/>')],
    ['gpx_not_gpx', () => '<kml></kml>'],
    ['gpx_not_gpx', () => '<!DOCTYPE html><html></html>'],
    ['gpx_not_gpx', () => 'lat,lon\n45,7'],
    ['gpx_doctype', () => '<!DOCTYPE gpx [<!ENTITY a "b">]><gpx>&a;</gpx>'],
    ['gpx_invalid_positions', () => writeFile('<trkpt lat="91" lon="7"/>')],
    ['gpx_too_many_segments', () => writeFile(...Array(10_001).fill(''))],
    ['gpx_too_many_points', () => writeFile('<trkpt/>'.repeat(500_001))],
  ])('case %# is refused as %s', (code, createContents) => {
    expect(() => readFile(createContents())).toThrow(expect.objectContaining({ code }))
  })

  test('a file over 50 MB is refused before any work', () => {
    expect(() => readGpx(new Uint8Array(50 * 1024 * 1024 + 1)).next()).toThrow(
      expect.objectContaining({ code: 'gpx_too_large' }),
    )
  })

  test('a point without a position is counted, and the rest imports', () => {
    const { track, skippedPointCount } = readFile(writeFile(`${writePoints(3)}<trkpt lat="" lon="NaN"/>`))
    expect([track.points.length, skippedPointCount]).toEqual([3, 1])
  })

  test('a mutated file gives finite totals or a GpxError', () => {
    const points = writePoints(4, { content: '<ele>5</ele><extensions><a:speed>11</a:speed></extensions>' })
    const insertions = fc.oneof(
      fc.string({ maxLength: 3 }),
      fc.constantFrom('', '9', '<', '"', '&', '<![CDATA[', '<trkseg/>', '<name/>', '<__proto__/>', '<wpt/>', '<?a?>'),
    )
    const mutationArbitrary = fc.record({ index: fc.nat(1200), deletedCount: fc.nat(3), insertion: insertions })
    assertProperty(
      fc.array(fc.array(mutationArbitrary, { minLength: 1, maxLength: 3 }), { minLength: 10 }),
      (mutationLists) => {
        for (const mutations of mutationLists) {
          const contents = mutations.reduce(
            (text, { index, deletedCount, insertion }) =>
              text.slice(0, index) + insertion + text.slice(index + deletedCount),
            writeFile(points, points),
          )
          try {
            const { distanceM, movingSec, avgSpeedMs, elevGainM } = summarizeFile(contents)
            expect([distanceM, movingSec, avgSpeedMs, elevGainM].every((value) => value >= 0 && value < Infinity)).toBe(
              true,
            )
          } catch (error) {
            if (!(error instanceof GpxError)) throw error
          }
        }
      },
    )
  })
})
