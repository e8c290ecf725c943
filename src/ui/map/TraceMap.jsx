import { useMemo } from 'react'
import { StyleSheet } from 'react-native'

import { computePreviewBounds } from '../../domain/geo'
import { buildRangesGeoJson, buildTailGeoJson, getCenterLon } from '../../domain/map/trace'
import { buildPreviewGeoJson } from '../../domain/map/traceGeoJson'
import { runTask } from '../../domain/tasks'
import { useTheme } from '..'
import { useFormatters } from '../useFormatters'
import { useTaskResult } from '../useTaskResult'
import { AppMap } from './AppMap'
import { freezeWhileHidden } from './freezeWhileHidden'
import { buildJumpGeoJson, buildJumpLayer, buildJumpMarkers } from './JumpMarker'
import { SpeedLegend } from './SpeedLegend'
import { buildTraceLayers } from './traceLayers'

const NO_ITEMS = []
const NO_FEATURES = { type: 'FeatureCollection', features: [] }
const MAX_FIT_ZOOM = 15
const DEFAULT_PADDING = { top: 40, right: 32, bottom: 44, left: 32 }
const WORLD_CAMERA = { center: [0, 20], zoom: 1 }

/**
 * An AppMap with a Trace in speed shades, its jumps and a legend. It draws `preview` while there is no `trace`.
 *
 * - `highlightRanges`, each `{ startIndex, endIndex }`, stand out from the rest of the trace.
 * - `tailPoints` continue a live trace, in its shades.
 * - Without a `camera`, the trace is fitted inside `padding`. Memoise these objects and lists.
 */
export const TraceMap = freezeWhileHidden(function TraceMap({
  trace,
  preview = NO_ITEMS,
  tailPoints = NO_ITEMS,
  jumps = NO_ITEMS,
  highlightRanges = NO_ITEMS,
  markers = NO_ITEMS,
  padding = DEFAULT_PADDING,
  selectedJump,
  sport,
  camera,
  children,
  ...props
}) {
  const theme = useTheme()
  const { formatHeight } = useFormatters(sport)
  const bounds = useMemo(() => (trace ? trace.bounds : computePreviewBounds(preview)), [trace, preview])
  const sources = useTraceSources({ trace, preview, tailPoints, jumps, highlightRanges, bounds })
  const fittedCamera = useMemo(() => (bounds ? buildFittingCamera(bounds, padding) : WORLD_CAMERA), [bounds, padding])
  const jumpMarkers = useMemo(
    () => (bounds ? buildJumpMarkers({ jumps, selectedJump, bounds, formatHeight }) : []),
    [jumps, selectedJump, bounds, formatHeight],
  )
  const hasHighlight = sources.highlight.data.features.length > 0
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
      {trace && trace.series.maxSpeedMs !== null && (
        <SpeedLegend
          minSpeedMs={trace.series.minSpeedMs}
          maxSpeedMs={trace.series.maxSpeedMs}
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
function useTraceSources({ trace, preview, tailPoints, jumps, highlightRanges, bounds }) {
  const lineGeoJson = useMemo(
    () => trace?.geoJson ?? buildPreviewGeoJson(preview, getCenterLon(bounds)),
    [trace, preview, bounds],
  )
  // A tail is short, and must appear in the same frame as the trace that it continues.
  const tailGeoJson = useMemo(() => trace && runTask(buildTailGeoJson(tailPoints, trace)), [tailPoints, trace])
  const hasRanges = trace && highlightRanges.length > 0
  const highlightGeoJson = useTaskResult(buildRangesGeoJson, hasRanges && highlightRanges, trace).latestResult
  const jumpGeoJson = useMemo(() => buildJumpGeoJson(jumps), [jumps])

  const line = useSource(lineGeoJson)
  const tail = useSource(tailGeoJson)
  const highlight = useSource(highlightGeoJson)
  const jumpPositions = useSource(jumpGeoJson)
  return useMemo(() => ({ trace: line, tail, highlight, jumps: jumpPositions }), [line, tail, highlight, jumpPositions])
}

function useSource(geoJson) {
  return useMemo(() => ({ type: 'geojson', data: geoJson ?? NO_FEATURES }), [geoJson])
}

const styles = StyleSheet.create({
  legend: { position: 'absolute', left: 12, bottom: 18 },
})
