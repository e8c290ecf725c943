import { useMemo } from 'react'

import { useDebouncedValue } from '../useDebouncedValue'
import { useStyles } from '..'
import { buildPositionMarker } from '../map/PositionMarker'
import { TraceMap } from '../map/TraceMap'

// The markers follow a drag at once. The highlight costs as much as the trace, so it is debounced.
const HIGHLIGHT_DELAY_MS = 150

/** The trace of `profile` with the part from `startT` to `endT` highlighted, and a marker at each of `markerTimes`. */
export function RangeMap({ profile, sport, startT, endT, markerTimes, onPressTime }) {
  const styles = useStyles(createStyles)
  const currentRange = useMemo(() => ({ startT, endT }), [startT, endT])
  const range = useDebouncedValue(currentRange, HIGHLIGHT_DELAY_MS)
  const highlightRanges = useMemo(
    () => [{ startIndex: profile.findPointIndex(range.startT), endIndex: profile.findPointIndex(range.endT) }],
    [profile, range],
  )
  if (profile.track.points.length === 0) return null

  const markers = markerTimes
    .map(profile.findPoint)
    .filter(Boolean)
    .map((point, index) => buildPositionMarker(point, { id: `cursor-${index}` }))
  return (
    <TraceMap
      trace={profile.trace}
      sport={sport}
      highlightRanges={highlightRanges}
      markers={markers}
      onPress={({ position }) => onPressTime(profile.findNearestTime(position))}
      style={styles.map}
    />
  )
}

const createStyles = ({ radius }) => ({
  map: { flexGrow: 1, minHeight: 200, borderRadius: radius.card },
})
