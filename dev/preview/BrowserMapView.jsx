import 'maplibre-gl/dist/maplibre-gl.css'

import { Map as MapLibreMap, Marker } from 'maplibre-gl'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { createPortal } from 'react-dom'
import { View } from 'react-native'

const CAMERA_DURATION_MS = 400
const PRESS_RADIUS = 12

/**
 * The preview's MapView. Its container has `data-map-state="idle"` once everything is drawn.
 *
 * @param {import('../../src/services/interfaces/components').MapViewProps} props
 */
export function BrowserMapView(props) {
  const { mapStyle, sources, layers, markers, camera, isInteractive, style } = props
  const containerRef = useRef(null)
  const [map, setMap] = useState(null)
  const [loadedStyle, setLoadedStyle] = useState(null)

  const handlePress = useEffectEvent(({ target, point: { x, y }, lngLat, originalEvent }) => {
    if (originalEvent.target !== target.getCanvas()) return
    const box = [
      [x - PRESS_RADIUS, y - PRESS_RADIUS],
      [x + PRESS_RADIUS, y + PRESS_RADIUS],
    ]
    const features = target.queryRenderedFeatures(box).filter((feature) => feature.source in sources)
    props.onPress?.({ position: lngLat.toArray(), features })
  })
  const handleMoveEnd = useEffectEvent(({ target, originalEvent }) =>
    props.onViewportChange?.({
      center: target.getCenter().toArray(),
      zoom: target.getZoom(),
      bounds: target.getBounds().toArray().flat(),
      isUserGesture: Boolean(originalEvent),
    }),
  )

  useEffect(() => {
    const newMap = createMap(containerRef.current, isInteractive)
    newMap.on('click', (event) => handlePress(event))
    newMap.on('moveend', (event) => handleMoveEnd(event))
    setMap(newMap)
    return () => newMap.remove()
  }, [isInteractive])

  useEffect(() => {
    if (!map) return undefined
    const subscription = map.on('style.load', () => setLoadedStyle({ map, mapStyle, sources: {}, layers: [] }))
    map.setStyle(mapStyle, { diff: false })
    return () => subscription.unsubscribe()
  }, [map, mapStyle])

  useEffect(() => {
    if (loadedStyle?.map === map && loadedStyle.mapStyle === mapStyle) updateContent(loadedStyle, sources, layers)
  }, [map, mapStyle, loadedStyle, sources, layers])

  useEffect(() => {
    if (map) moveCamera(map, camera)
  }, [map, camera])

  return (
    <View style={style}>
      <div ref={containerRef} data-map-state="loading" style={{ position: 'absolute', inset: 0 }} />
      {map && markers.map((marker, zIndex) => <BrowserMarker key={marker.id} map={map} zIndex={zIndex} {...marker} />)}
    </View>
  )
}

function BrowserMarker({ map, position: [lon, lat], anchor, element, zIndex }) {
  const [marker] = useState(() => new Marker({ element: document.createElement('div'), anchor }).setLngLat([lon, lat]))
  useEffect(() => {
    marker.addTo(map)
    // MapLibre makes every marker a button; `element` brings its own role.
    for (const attribute of ['role', 'aria-label', 'tabindex']) marker.getElement().removeAttribute(attribute)
    return () => marker.remove()
  }, [map, marker])
  useEffect(() => {
    marker.setLngLat([lon, lat])
  }, [marker, lon, lat])
  useEffect(() => {
    marker.getElement().style.setProperty('z-index', zIndex)
  }, [marker, zIndex])
  return createPortal(element, marker.getElement())
}

function createMap(container, isInteractive) {
  const map = new MapLibreMap({
    container,
    interactive: isInteractive,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    fadeDuration: 0,
  })
  map.touchZoomRotate.disableRotation()
  map.on('dataloading', () => (container.dataset.mapState = 'loading'))
  map.on('movestart', () => (container.dataset.mapState = 'loading'))
  map.on('idle', () => (container.dataset.mapState = 'idle'))
  map.on('error', ({ error, tile }) => {
    // A tile that fails to load is expected offline. The repaint lets the map become idle.
    if (tile) map.triggerRepaint()
    else console.error(error)
  })
  return map
}

function moveCamera(map, { bounds, ...options }) {
  const duration = map.isStyleLoaded() ? CAMERA_DURATION_MS : 0
  if (bounds) map.fitBounds(bounds, { ...options, duration, linear: true })
  else map.easeTo({ ...options, duration })
}

/** Brings the map from `content.sources` and `content.layers` to the given ones, and records them in `content`. */
function updateContent(content, sources, layers) {
  const { map } = content
  const haveLayersChanged = JSON.stringify(layers) !== JSON.stringify(content.layers)
  if (haveLayersChanged) content.layers.forEach(({ id }) => map.removeLayer(id))
  for (const id of Object.keys(content.sources)) if (!sources[id]) map.removeSource(id)
  for (const [id, source] of Object.entries(sources)) {
    const previousSource = content.sources[id]
    if (!previousSource) map.addSource(id, source)
    else if (source.type === 'image' && source !== previousSource) map.getSource(id).updateImage(source)
    else if (source.data !== previousSource.data) map.getSource(id).setData(source.data)
  }
  if (haveLayersChanged) layers.forEach(({ beforeId, ...layer }) => map.addLayer(layer, beforeId))
  Object.assign(content, { sources, layers })
}
