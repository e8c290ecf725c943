import { useMemo, useState } from 'react'
import { useWindowDimensions } from 'react-native'
import { useSelector } from 'react-redux'

import { computeQueryArea, computeViewport } from '../../domain/map/viewport'
import { selectHomePosition } from '../../store/spots/spotDownloads'

const WORLD_CAMERA = { center: [-10, 30], zoom: 1.5 }
const REGION_ZOOM = 9
const POSITION_ZOOM = 11
const CLUSTER_ZOOM_STEP = 2

const buildCamera = ({ lat, lon }, zoom) => ({ center: [lon, lat], zoom })

/**
 * Starts on the home region, else on `position`, else on the world. `area` is what to request, and `zoom` is rounded
 * down to a half, so that both keep their identity during small gestures.
 */
export function useMapCamera(position) {
  const windowSize = useWindowDimensions()
  const home = useSelector(selectHomePosition)
  const [requestedCamera, setRequestedCamera] = useState(null)
  const [reportedViewport, setReportedViewport] = useState(null)
  const { lat, lon } = home ?? position ?? {}
  const startCamera = useMemo(() => (lat == null ? WORLD_CAMERA : buildCamera({ lat, lon }, REGION_ZOOM)), [lat, lon])
  const camera = requestedCamera ?? startCamera
  const viewport = reportedViewport ?? computeViewport(camera, windowSize)
  const { west, south, east, north } = computeQueryArea(viewport)

  return {
    camera,
    area: useMemo(() => ({ west, south, east, north }), [west, south, east, north]),
    zoom: Math.floor(viewport.zoom * 2) / 2,
    onViewportChange: (newViewport) => {
      setReportedViewport(newViewport)
      // A position that arrives later must not move a map that the rider has panned.
      if (newViewport.isUserGesture) setRequestedCamera(camera)
    },
    showPosition: (target) => setRequestedCamera(buildCamera(target, Math.max(POSITION_ZOOM, viewport.zoom))),
    showHome: () => home && setRequestedCamera(buildCamera(home, REGION_ZOOM)),
    zoomToCluster: (target) => setRequestedCamera(buildCamera(target, viewport.zoom + CLUSTER_ZOOM_STEP)),
  }
}
