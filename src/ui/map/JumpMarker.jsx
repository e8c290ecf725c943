import { View } from 'react-native'

import { computeDistanceM } from '../../domain/geo'
import { sortJumpsByHeight } from '../../domain/jumps/sortJumpsByHeight'
import { AppText, useStyles } from '..'

const MAX_LABEL_COUNT = 3
// Labels stay this share of the trace's diagonal apart, so that they do not overlap while the whole trace is in view.
const MIN_LABEL_SPACING_RATIO = 0.22

/** Returns a GeoJSON point for each of `jumps` that has a position. */
export function buildJumpGeoJson(jumps) {
  const features = jumps
    .filter(hasPosition)
    .map(({ lon, lat }) => ({ type: 'Feature', properties: {}, geometry: { type: 'Point', coordinates: [lon, lat] } }))
  return { type: 'FeatureCollection', features }
}

export function buildJumpLayer({ colors }) {
  return {
    id: 'jumps',
    type: 'circle',
    source: 'jumps',
    paint: {
      'circle-radius': 3,
      'circle-color': colors.onLive,
      'circle-stroke-color': colors.onAccent,
      'circle-stroke-width': 1.5,
    },
  }
}

/** Returns markers with the height of `selectedJump` and of the highest `jumps`. */
export function buildJumpMarkers({ jumps, selectedJump, bounds, formatHeight }) {
  const jumpsByHeight = sortJumpsByHeight(jumps)
  const diagonalM = computeDistanceM({ lat: bounds.south, lon: bounds.west }, { lat: bounds.north, lon: bounds.east })
  const labelledJumps = []
  for (const jump of [selectedJump, ...jumpsByHeight].filter(hasPosition)) {
    const isClear = labelledJumps.every((other) => computeDistanceM(jump, other) > diagonalM * MIN_LABEL_SPACING_RATIO)
    if (isClear && labelledJumps.length < MAX_LABEL_COUNT) labelledJumps.push(jump)
  }
  return labelledJumps.map((jump) => ({
    id: jump.id,
    position: [jump.lon, jump.lat],
    anchor: 'bottom',
    element: <JumpMarker text={formatHeight(jump.heightM).text} isBest={jump === jumpsByHeight[0]} />,
  }))
}

function hasPosition(jump) {
  return jump?.lat != null
}

function JumpMarker({ text, isBest }) {
  const styles = useStyles(createStyles)
  return (
    <View aria-hidden style={[styles.marker, isBest && styles.best]}>
      <AppText
        variant="figureSmall"
        color={isBest ? 'onAccent' : 'onLive'}
        allowFontScaling={false}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  )
}

const createStyles = ({ colors, radius, isDark }) => ({
  marker: {
    marginBottom: 8,
    paddingHorizontal: 8,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: isDark ? colors.mapCoastline : colors.onAccent,
    backgroundColor: colors.onAccent,
    pointerEvents: 'none',
  },
  best: { backgroundColor: colors.accent, borderColor: colors.accent },
  text: { fontSize: 14, lineHeight: 20 },
})
