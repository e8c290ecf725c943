import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { buildPointsAtSpeeds, buildTrack } from '../../../dev/test/buildTrack'
import { setUpMockApi } from '../../../dev/test/mockApi'
import { pressButton, pressByRole } from '../../../dev/test/pressControls'
import { renderApp } from '../../../dev/test/renderApp'
import { chooseSessionAction, renderSession } from '../../../dev/test/renderSession'
import { createManualTestSession, createTestSession, runSessionQuery } from '../../../dev/test/testSessions'
import { getSport } from '../../domain/sports'
import { summarizeTrack } from '../../domain/track/summarizeTrack'
import { convertPointsToColumns } from '../../store/sessions/pointColumns'

const mockApi = setUpMockApi()

// 1,560 m in 300 s: 5 m/s, with 20 s at 8 m/s from the 100th second.
const TRACK = buildTrack(
  buildPointsAtSpeeds(Array.from({ length: 300 }, (_, sec) => (sec >= 100 && sec < 120 ? 8 : 5))),
)
const JUMP = {
  id: '00000000-0000-4000-8000-0000000000a1',
  takeoffT: TRACK.points[50].t,
  heightM: 1.226,
  airtimeSec: 1,
  distanceM: 5,
  lat: 0.002,
  lon: 0,
}

const renderRide = (fields, options) =>
  renderSession((store) => createTestSession(store, { track: TRACK, ...fields }), options)
const getMapProps = () => screen.getByTestId('map').props

test('a water sport shows its speeds in the water units', async () => {
  await renderRide({ sportId: 'wingfoil' }, { user: { unitsWater: 'knots', unitsLand: 'pace_km' } })

  expect(await screen.findByLabelText('Top speed 15.6 kn')).toBeOnTheScreen()
})

test('a run shows its pace', async () => {
  await renderRide({ sportId: 'running' }, { user: { unitsWater: 'knots', unitsLand: 'pace_km' } })

  expect(await screen.findByLabelText('Average pace 3:12 min/km')).toBeOnTheScreen()
})

test('a run lists its laps', async () => {
  await renderRide({ sportId: 'running' })

  expect(await screen.findByText('3:08')).toBeOnTheScreen()
})

test('a jump is listed with its height and air time', async () => {
  await renderRide({ track: { ...TRACK, jumps: [JUMP] } })

  expect(await screen.findByText('1.23 m')).toBeOnTheScreen()
  expect(screen.getByText('1.0 s · 5 m')).toBeOnTheScreen()
})

test('a tap on a speed record highlights its run on the map', async () => {
  await renderRide()

  await pressByRole('checkbox', '10 s 15.6 kn')

  const latitudes = getMapProps()
    .sources.highlight.data.features.flatMap(({ geometry }) => geometry.coordinates.flat())
    .map(([, lat]) => lat)
  expect(Math.min(...latitudes)).toBeGreaterThanOrEqual(TRACK.points[100].lat)
  expect(Math.max(...latitudes)).toBeLessThanOrEqual(TRACK.points[120].lat)
  expect(latitudes.length).toBeGreaterThan(10)
})

test('moving along the chart moves a marker on the map', async () => {
  await renderRide()

  fireEvent(await screen.findByRole('slider'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } })

  expect(getMapProps().markers).toMatchObject([{ position: [0, TRACK.points[6].lat] }])
})

test('a session that the server lacks has the cloud-off badge', async () => {
  await renderRide()

  expect(await screen.findByLabelText('Only on this phone')).toBeOnTheScreen()
})

test("a refused upload shows the server's message", async () => {
  mockApi.respond('post', '/api/sessions/:sessionId/create', { code: 'quota', message: 'Your logbook is full.' }, 422)

  await renderSession(createManualTestSession)

  expect(await screen.findByText('Your logbook is full.')).toBeOnTheScreen()
})

test('a manual session has its figures and no map', async () => {
  await renderSession((store) => createManualTestSession(store, { distanceM: 12_000 }))

  expect(await screen.findByLabelText('Distance 12.0 km')).toBeOnTheScreen()
  expect(screen.queryByTestId('map')).toBeNull()
})

test('the owner changes the visibility on the page', async () => {
  const { store, sessionId } = await renderRide()

  await pressButton(/Who can see it/)
  await pressByRole('radio', /Only me/)

  await waitFor(async () =>
    expect(await runSessionQuery(store, 'getLocalSession', sessionId)).toMatchObject({ visibility: 'private' }),
  )
})

test('a session is deleted after a confirmation', async () => {
  const { store, sessionId } = await renderRide()

  await chooseSessionAction('Delete')
  await pressButton('Delete session')

  await waitFor(async () => expect(await runSessionQuery(store, 'getLocalSession', sessionId)).toBeNull())
})

describe("another rider's session", () => {
  const SESSION = {
    ...summarizeTrack(TRACK, getSport('kitesurf')),
    id: 'shared',
    source: 'gps',
    sportId: 'kitesurf',
    title: 'Poniente',
    timeZone: 'UTC',
    photoIds: [],
    jumps: [],
    startAt: new Date(TRACK.segments[0].startT).toISOString(),
    endAt: new Date(TRACK.segments[0].endT).toISOString(),
    owner: { id: 'tomas', displayName: 'Tomás', avatarMediaId: null },
  }
  const respondWithSession = () => mockApi.respond('get', '/api/sessions/shared', SESSION)
  const respondWithTrack = () =>
    mockApi.respond('get', '/api/sessions/shared/track', { ...TRACK, points: convertPointsToColumns(TRACK.points) })
  const renderSharedSession = () => renderApp({ route: 'SessionDetail', params: { sessionId: 'shared' } })

  test('names its rider and has no edit menu', async () => {
    respondWithSession()

    await renderSharedSession()

    expect(await screen.findByText('Tomás')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Session options' })).toBeNull()
  })

  test('offers no link unless it is public', async () => {
    mockApi.respond('get', '/api/sessions/shared', { ...SESSION, visibility: 'followers' })
    await renderSharedSession()

    await pressButton('Share')

    expect(screen.getByRole('button', { name: 'Send in a message' })).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Share a link' })).toBeNull()
  })

  test('draws its preview while the track cannot be downloaded', async () => {
    respondWithSession()

    await renderSharedSession()

    await screen.findByText('Trace not downloaded yet')
    await waitFor(() => expect(getMapProps().sources.trace.data.features).not.toHaveLength(0))
  })

  test('loads its track when the connection returns', async () => {
    respondWithSession()
    const { services } = await renderSharedSession()
    await screen.findByText('Trace not downloaded yet')

    respondWithTrack()
    act(() => services.networkStatus.setOnline(true))

    expect(await screen.findByRole('slider')).toBeOnTheScreen()
  })

  test('has no laps if it is on land, where its ends are hidden', async () => {
    mockApi.respond('get', '/api/sessions/shared', { ...SESSION, sportId: 'running' })
    respondWithTrack()

    await renderSharedSession()

    await screen.findByRole('slider')
    expect(screen.queryByText(/^Laps/)).toBeNull()
  })

  test('says so when it may not be seen', async () => {
    mockApi.respond('get', '/api/sessions/shared', { code: 'not_found' }, 404)

    await renderSharedSession()

    expect(await screen.findByText(/was deleted, or its rider keeps it private/)).toBeOnTheScreen()
  })
})
