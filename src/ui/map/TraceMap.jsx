import { useMemo } from 'react'
import { StyleSheet } from 'react-native'

import { computeBounds, computePreviewBounds } from '../../domain/geo'
import { buildPreviewGeoJson, buildTraceGeoJson } from '../../domain/map/traceGeoJson'
import { computeSpeedSeries, getShadeIndex } from '../../domain/track/speedSeries'
import { useTheme } from '..'
import { useFormatters } from '../useFormatters'
import { AppMap } from './AppMap'
import { freezeWhileHidden } from './freezeWhileHidden'
import { buildJumpGeoJson, buildJumpLayer, buildJumpMarkers } from './JumpMarker'
import { SpeedLegend } from './SpeedLegend'
import { buildTraceLayers } from './traceLayers'

const NO_ITEMS = []
const MAX_FIT_ZOOM = 15
const DEFAULT_PADDING = { top: 40, right: 32, bottom: 44, left: 32 }
const WORLD_CAMERA = { center: [0, 20], zoom: 1 }

/**
 * An AppMap with a trace in speed shades, its jumps and a legend. It draws `preview` while there are no `points`.
 *
 * - `series` is the SpeedSeries of `points`, where the caller has it already.
 * - `highlightRanges`, each `{ startIndex, endIndex }`, stand out from the rest of the trace.
 * - `tailPoints` continue a live trace, in the shades of `points`.
 * - Without a `camera`, the trace is fitted inside `padding`. Memoise these objects and lists.
 */
export const TraceMap = freezeWhileHidden(function TraceMap({
  points = NO_ITEMS,
  preview = NO_ITEMS,
  tailPoints = NO_ITEMS,
  jumps = NO_ITEMS,
  highlightRanges = NO_ITEMS,
  markers = NO_ITEMS,
  padding = DEFAULT_PADDING,
  series: givenSeries,
  selectedJump,
  sport,
  camera,
  children,
  ...props
}) {
  const theme = useTheme()
  const { formatHeight } = useFormatters(sport)
  const series = useMemo(() => givenSeries ?? computeSpeedSeries(points), [givenSeries, points])
  const bounds = useMemo(
    () => (points.length > 0 ? computeBounds(points) : computePreviewBounds(preview)),
    [points, preview],
  )
  const sources = useTraceSources({ points, preview, tailPoints, jumps, highlightRanges, series, bounds })
  const fittedCamera = useMemo(() => (bounds ? buildFittingCamera(bounds, padding) : WORLD_CAMERA), [bounds, padding])
  const jumpMarkers = useMemo(
    () => (bounds ? buildJumpMarkers({ jumps, selectedJump, bounds, formatHeight }) : []),
    [jumps, selectedJump, bounds, formatHeight],
  )
  const hasHighlight = highlightRanges.length > 0
  const layers = useMemo(
    () => [
      ...buildTraceLayers('trace', theme, { opacity: hasHighlight ? 0.2 : 1 }),
      ...buildTraceLayers('tail', theme),
      ...buildTraceLayers('highlight', theme, { width: 3.2 }),
      buildJumpLayer(theme),
    ],
    [theme, hasHighlight],
  )

  return (
    <AppMap
      {...props}
      sources={sources}
      layers={layers}
      camera={camera ?? fittedCamera}
      markers={[...jumpMarkers, ...markers]}
    >
      {series.maxSpeedMs !== null && (
        <SpeedLegend
          minSpeedMs={series.minSpeedMs}
          maxSpeedMs={series.maxSpeedMs}
          sport={sport}
          style={[styles.legend, { marginBottom: props.bottomInset }]}
        />
      )}
      {children}
    </AppMap>
  )
})

export function buildFittingCamera({ west, south, east, north }, padding) {
  return { bounds: [west, south, east, north], padding, maxZoom: MAX_FIT_ZOOM }
}

/** Each source keeps its identity until its own input changes, so that the map does not load it again. */
function useTraceSources({ points, preview, tailPoints, jumps, highlightRanges, series, bounds }) {
  const centerLon = bounds ? (bounds.west + bounds.east) / 2 : 0
  const trace = useMemo(() => {
    if (points.length === 0) return createSource(buildPreviewGeoJson(preview, centerLon))
    return createSource(buildTraceGeoJson(points, (index) => getShadeIndex(series.speedsMs[index], series), centerLon))
  }, [points, preview, series, centerLon])
  const tail = useMemo(() => {
    const { speedsMs } = computeSpeedSeries(tailPoints)
    return createSource(buildTraceGeoJson(tailPoints, (index) => getShadeIndex(speedsMs[index], series), centerLon))
  }, [tailPoints, series, centerLon])
  const highlight = useMemo(() => {
    const features = highlightRanges.flatMap(({ startIndex, endIndex }) => {
      const getPointShade = (index) => getShadeIndex(series.speedsMs[startIndex + index], series)
      return buildTraceGeoJson(points.slice(startIndex, endIndex + 1), getPointShade, centerLon).features
    })
    return createSource({ type: 'FeatureCollection', features })
  }, [highlightRanges, points, series, centerLon])
  const jumpPositions = useMemo(() => createSource(buildJumpGeoJson(jumps)), [jumps])
  return useMemo(() => ({ trace, tail, highlight, jumps: jumpPositions }), [trace, tail, highlight, jumpPositions])
}

function createSource(data) {
  return { type: 'geojson', data }
}

const styles = StyleSheet.create({
  legend: { position: 'absolute', left: 12, bottom: 18 },
})
