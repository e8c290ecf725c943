import '../../dev/test/nativeLibraries'

import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { Text } from 'react-native'

import { MapView } from './MapView'

const PADDING = { top: 0, right: 64, bottom: 0, left: 64 }
const PROPS = {
  mapStyle: { version: 8, sources: {}, layers: [] },
  sources: {
    trace: { type: 'geojson', data: { type: 'FeatureCollection', features: [] } },
    wind: { type: 'image', url: 'https://api.test/wind.png', coordinates: [] },
  },
  layers: [
    { id: 'grid', type: 'line', source: 'trace', beforeId: 'land' },
    { id: 'wind', type: 'raster', source: 'wind' },
    { id: 'line', type: 'line', source: 'trace' },
  ],
  markers: [{ id: 'start', position: [-5.6, 36], anchor: 'center', element: <Text>Start</Text> }],
  camera: { center: [-5.6, 36], zoom: 12 },
  isInteractive: true,
}
const nativeRef = { setStop: jest.fn(), queryRenderedFeatures: jest.fn() }

const getProps = (type) => screen.UNSAFE_getByType(type).props

function renderMap(props) {
  render(<MapView {...PROPS} {...props} />, { createNodeMock: () => nativeRef })
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 384, height: 300 } } })
}

it('keeps the order of layers across sources', () => {
  renderMap()
  const positions = screen.UNSAFE_getAllByType('Layer').map(({ props }) => [props.id, props.beforeId, props.afterId])
  expect(positions).toEqual([
    ['grid', 'land', undefined],
    ['line', undefined, 'wind'],
    ['wind', undefined, undefined],
  ])
})

it('renders an image source', () => {
  renderMap()
  expect(getProps('ImageSource')).toMatchObject({ id: 'wind', url: 'https://api.test/wind.png' })
})

it('pins a marker to its position', () => {
  renderMap()
  expect(getProps('Marker')).toMatchObject({ lngLat: [-5.6, 36], children: PROPS.markers[0].element })
})

it('widens bounds so that the zoom stays within maxZoom', () => {
  renderMap({ camera: { bounds: [10, 36, 10, 36], padding: PADDING, maxZoom: 2 } })
  // 256 dp of a world that is 2048 dp wide show 45 degrees.
  expect(getProps('Camera').initialViewState.bounds).toEqual([-12.5, 36, 32.5, 36])
})

it('moves to a new camera', () => {
  renderMap()
  act(() => getProps('Map').onDidFinishLoadingStyle())
  screen.rerender(<MapView {...PROPS} camera={{ center: [3, 43] }} />)
  expect(nativeRef.setStop).toHaveBeenLastCalledWith(expect.objectContaining({ center: [3, 43] }))
})

it('reports the features under a press', async () => {
  const onPress = jest.fn()
  nativeRef.queryRenderedFeatures.mockResolvedValue([{ id: 7 }])
  renderMap({ onPress })
  await getProps('Map').onPress({ nativeEvent: { lngLat: [3, 43], point: [100, 50] } })
  expect(onPress).toHaveBeenCalledWith({ position: [3, 43], features: [{ id: 7 }] })
})

it('reports east above 180 across the antimeridian', () => {
  const onViewportChange = jest.fn()
  renderMap({ onViewportChange })
  const nativeEvent = { center: [180, -17], zoom: 7, bounds: [179, -18, -179, -16], userInteraction: true }
  getProps('Map').onRegionDidChange({ nativeEvent })
  expect(onViewportChange).toHaveBeenCalledWith({
    center: [180, -17],
    zoom: 7,
    bounds: [179, -18, 181, -16],
    isUserGesture: true,
  })
})
