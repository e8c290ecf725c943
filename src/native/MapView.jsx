import { Camera, GeoJSONSource, ImageSource, Layer, Map as MapLibreMap, Marker } from '@maplibre/maplibre-react-native'
import { memo, useEffect, useRef, useState } from 'react'
import { View } from 'react-native'

import { buildCameraStop } from './cameraStop'

const CAMERA_ANIMATION = { duration: 400, easing: 'ease' }
const PRESS_RADIUS = 16

/** @param {import('../services/interfaces/components').MapViewProps} props */
export function MapView({ style, ...props }) {
  const [width, setWidth] = useState(0)
  return (
    <View
      style={style}
      pointerEvents={props.isInteractive ? 'auto' : 'none'}
      // A hidden screen reports a width of 0, which must not unmount the map.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      {width > 0 && <MeasuredMap {...props} width={width} />}
    </View>
  )
}

function MeasuredMap({ mapStyle, sources, layers, markers, camera, width, onPress, onViewportChange }) {
  const mapRef = useRef(null)
  const cameraRef = useRef(null)
  const [initialViewState] = useState(() => buildCameraStop(camera, width))
  const [isLoaded, setIsLoaded] = useState(false)
  // Only bounds are refitted on a resize: returning to a centre would undo the user's panning.
  const fitWidth = camera.bounds ? width : null
  useEffect(() => {
    if (isLoaded) cameraRef.current.setStop({ ...buildCameraStop(camera, fitWidth), ...CAMERA_ANIMATION })
  }, [isLoaded, camera, fitWidth])

  async function handlePress({ nativeEvent: { lngLat, point } }) {
    const features = await queryFeatures(mapRef.current, point, layers)
    onPress({ position: lngLat, features })
  }

  function handleRegionChange({ nativeEvent: { center, zoom, bounds, userInteraction } }) {
    const [west, south, east, north] = bounds
    const unwrappedEast = east < west ? east + 360 : east
    onViewportChange?.({ center, zoom, bounds: [west, south, unwrappedEast, north], isUserGesture: userInteraction })
  }

  return (
    <MapLibreMap
      ref={mapRef}
      mapStyle={mapStyle}
      // Unlike the default SurfaceView, a TextureView follows the pager's animation and rounded corners.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onDidFinishLoadingStyle={() => setIsLoaded(true)}
      onPress={onPress && handlePress}
      onRegionDidChange={handleRegionChange}
    >
      <Camera ref={cameraRef} initialViewState={initialViewState} />
      {Object.entries(sources).map(([id, source]) => (
        <MapSource key={id} id={id} source={source} layers={layers} />
      ))}
      {markers.map(({ id, position, anchor, element, onPress: onMarkerPress }, zIndex) => (
        <Marker key={id} id={id} lngLat={position} anchor={anchor} onPress={onMarkerPress} style={{ zIndex }}>
          {element}
        </Marker>
      ))}
    </MapLibreMap>
  )
}

// Memoized because GeoJSONSource serializes its data on every render.
const MapSource = memo(function MapSource({ id, source: { type, ...sourceProps }, layers }) {
  const Source = type === 'image' ? ImageSource : GeoJSONSource
  return (
    <Source id={id} {...sourceProps}>
      {layers
        .filter((layer) => layer.source === id)
        .map((layer) => (
          <Layer key={layer.id} {...layer} afterId={findLayerBelow(layer, layers)?.id} />
        ))}
    </Source>
  )
})

// Layers mount grouped by source, so each one names the layer below it. One with `beforeId` has its own position.
function findLayerBelow(layer, layers) {
  if (layer.beforeId) return undefined
  return layers.slice(0, layers.indexOf(layer)).findLast(({ beforeId }) => !beforeId)
}

function queryFeatures(map, [x, y], layers) {
  // An empty list of layers would match the whole basemap.
  if (layers.length === 0) return []
  const box = [
    [x - PRESS_RADIUS, y - PRESS_RADIUS],
    [x + PRESS_RADIUS, y + PRESS_RADIUS],
  ]
  return map.queryRenderedFeatures(box, { layers: layers.map(({ id }) => id) })
}
