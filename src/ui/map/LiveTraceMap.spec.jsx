import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { I18nextProvider } from 'react-i18next'
import { View } from 'react-native'
import { Provider } from 'react-redux'

import { buildPointsAtSpeeds } from '../../../dev/test/buildTrack'
import { setUpMockApi } from '../../../dev/test/mockApi'
import { startTestRuntime } from '../../../dev/test/testRuntime'
import { getSport } from '../../domain/sports'
import { ServicesContext } from '../../services/ServicesContext'
import { ScreenVisibilityContext } from '../screenVisibility'
import { LiveTraceMap } from './LiveTraceMap'

setUpMockApi()

const POINTS = buildPointsAtSpeeds(Array(3000).fill(8))
const getMapProps = () => screen.getByTestId('map').props

/** Shows the first 2,000 points. Returns a function that shows the first `pointCount`. */
async function renderLiveMap() {
  const MapView = (props) => <View testID="map" {...props} />
  const { store, i18n, services } = await startTestRuntime({ services: { MapView } })
  const buildTree = (pointCount, { isVisible = true } = {}) => (
    <ServicesContext value={services}>
      <Provider store={store}>
        <I18nextProvider i18n={i18n}>
          <ScreenVisibilityContext value={isVisible}>
            <LiveTraceMap
              points={POINTS.slice(0, pointCount)}
              position={POINTS[pointCount - 1]}
              sport={getSport('kitesurf')}
            />
          </ScreenVisibilityContext>
        </I18nextProvider>
      </Provider>
    </ServicesContext>
  )
  render(buildTree(2000))
  await screen.findByTestId('map')
  return (...options) => act(async () => screen.rerender(buildTree(...options)))
}

function enableGestures() {
  fireEvent.press(screen.getByRole('button', { name: 'Move and zoom the map' }))
}

test('a new fix is drawn without reloading the whole trace', async () => {
  const showPoints = await renderLiveMap()
  const { trace } = getMapProps().sources

  await showPoints(2001)

  expect(getMapProps().sources.trace).toBe(trace)
  expect(getMapProps().sources.tail.data.features[0].geometry.coordinates).toEqual([
    [
      [0, POINTS[1999].lat],
      [0, POINTS[2000].lat],
    ],
  ])
})

test('the tail joins the trace once it is 1 % of it', async () => {
  const showPoints = await renderLiveMap()

  await showPoints(2021)

  expect(getMapProps().sources.tail.data.features).toEqual([])
})

test('the tail stays until the longer trace is ready', async () => {
  const showPoints = await renderLiveMap()
  const { trace } = getMapProps().sources
  // Every step of the task outlasts a time slice.
  let nowT = Date.now()
  const getNow = jest.spyOn(Date, 'now').mockImplementation(() => (nowT += 30))

  await showPoints(2021)
  getNow.mockRestore()

  expect(getMapProps().sources.trace).toBe(trace)
  expect(getMapProps().sources.tail.data.features[0].geometry.coordinates[0]).toHaveLength(22)
})

test('a hidden map is not updated', async () => {
  const showPoints = await renderLiveMap()

  await showPoints(2500, { isVisible: false })

  expect(getMapProps().markers).toMatchObject([{ position: [0, POINTS[1999].lat] }])
})

test('a map updates when it is shown again', async () => {
  const showPoints = await renderLiveMap()
  await showPoints(2500, { isVisible: false })

  await showPoints(2500)

  expect(getMapProps().markers).toMatchObject([{ position: [0, POINTS[2499].lat] }])
})

test('the map takes gestures only on request, so that a swipe turns the page', async () => {
  await renderLiveMap()
  expect(getMapProps().isInteractive).toBe(false)

  enableGestures()

  expect(getMapProps().isInteractive).toBe(true)
})

test('the camera stays still while the rider moves the map', async () => {
  const showPoints = await renderLiveMap()
  const { camera } = getMapProps()

  enableGestures()
  await showPoints(2500)

  expect(getMapProps().camera).toBe(camera)
})

test('the centre button follows the rider again', async () => {
  const showPoints = await renderLiveMap()
  enableGestures()
  await showPoints(2500)

  fireEvent.press(screen.getByRole('button', { name: 'Centre the map' }))

  const [, , , north] = getMapProps().camera.bounds
  expect(north).toBeGreaterThanOrEqual(POINTS[2499].lat)
})
