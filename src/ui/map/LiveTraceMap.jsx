import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { clamp } from '../../domain/clamp'
import { computeBounds } from '../../domain/geo'
import { buildTrace } from '../../domain/map/trace'
import { IconButton } from '..'
import { useTaskResult } from '../useTaskResult'
import { freezeWhileHidden } from './freezeWhileHidden'
import { buildPositionMarker } from './PositionMarker'
import { buildFittingCamera, TraceMap } from './TraceMap'

// The whole trace is rebuilt when it has grown by this share, which keeps the mean cost of a fix constant.
const REBUILD_GROWTH_RATIO = 0.01
const MIN_REBUILD_POINT_COUNT = 10
const MAX_TAIL_POINT_COUNT = 2000
const FOLLOWED_POINT_COUNT = 600
// The camera's bounds snap outwards to this step, so that it does not move at every fix.
const BOUNDS_STEP_DEG = 0.001
const PADDING = 44

/**
 * A TraceMap of a ride in progress, which follows `position`. It takes no gesture until the rider presses its button,
 * since it would capture the swipes between the counter's pages.
 * `points` may be one array that grows in place.
 */
export const LiveTraceMap = freezeWhileHidden(function LiveTraceMap({ points, position, children, ...props }) {
  const { t } = useTranslation()
  const [settledPoints, setSettledPoints] = useState(() => points.slice())
  const newPointCount = points.length - settledPoints.length
  const maxNewPointCount = clamp(
    settledPoints.length * REBUILD_GROWTH_RATIO,
    MIN_REBUILD_POINT_COUNT,
    MAX_TAIL_POINT_COUNT / 2,
  )
  if (points[0]?.t !== settledPoints[0]?.t || newPointCount > maxNewPointCount) setSettledPoints(points.slice())
  const trace = useTaskResult(buildTrace, settledPoints).latestResult
  // After a long time hidden, the new points are too many for a tail, and wait for the next trace.
  const drawnPointCount = trace?.points.length ?? 0
  const hasShortTail = points.length - drawnPointCount <= MAX_TAIL_POINT_COUNT
  const tailStartIndex = hasShortTail ? drawnPointCount - 1 : points.length

  const [pinnedCamera, setPinnedCamera] = useState(null)
  const followedPositions = points.slice(-FOLLOWED_POINT_COUNT).concat(position ?? [])
  const camera = useFollowingCamera(followedPositions, pinnedCamera, props.bottomInset)

  return (
    <TraceMap
      {...props}
      trace={trace}
      tailPoints={points.slice(Math.max(0, tailStartIndex))}
      camera={camera}
      markers={position ? [buildPositionMarker(position)] : []}
      isInteractive={pinnedCamera !== null}
    >
      {camera && (
        <IconButton
          variant={pinnedCamera ? 'filled' : 'floating'}
          icon={pinnedCamera ? 'crosshairs-gps' : 'cursor-move'}
          label={pinnedCamera ? t('map.recenter') : t('map.explore')}
          onPress={() => setPinnedCamera(pinnedCamera ? null : camera)}
          style={styles.modeButton}
        />
      )}
      {children}
    </TraceMap>
  )
})

function useFollowingCamera(positions, pinnedCamera, bottomInset = 0) {
  const bounds = computeBounds(positions)
  const snapEdge = (edge, round) => bounds && round(bounds[edge] / BOUNDS_STEP_DEG) * BOUNDS_STEP_DEG
  const west = snapEdge('west', Math.floor)
  const south = snapEdge('south', Math.floor)
  const east = snapEdge('east', Math.ceil)
  const north = snapEdge('north', Math.ceil)
  return useMemo(() => {
    if (pinnedCamera || west === null) return pinnedCamera
    const padding = { top: PADDING, right: PADDING, bottom: PADDING + bottomInset, left: PADDING }
    return buildFittingCamera({ west, south, east, north }, padding)
  }, [pinnedCamera, west, south, east, north, bottomInset])
}

const styles = StyleSheet.create({
  modeButton: { position: 'absolute', top: 12, right: 12 },
})
