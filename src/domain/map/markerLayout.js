import { unwrapLongitude } from '../geo'
import { projectPosition, unprojectPosition } from './mercator'
import { getWorldSizeDp } from './viewport'

// Each marker is a native view that is repositioned on every frame of a gesture.
export const MAX_SPOT_MARKER_COUNT = 50
export const MAX_STATION_MARKER_COUNT = 30

const CLUSTER_RADIUS_DP = 46
const MAX_CLUSTERING_ZOOM = 16
const STATION_CLEARANCE_DP = { x: 52, y: 44 }
// Below this zoom, the clearance is more than 15 km, which would misstate a station's position.
const MIN_DISPLACEMENT_ZOOM = 8
const STATION_SPACING_DP = 64
const SPACING_GROWTH_FACTOR = 1.3

/**
 * Groups `items`, which are spots and the server's clusters (with `spotCount`), so that no two markers overlap.
 *
 * @returns {{ lat: number, lon: number, spotCount: number, spot: object | null }[]} `spot` is null for a cluster.
 */
export function clusterSpots(items, zoom) {
  const radiusDp = zoom >= MAX_CLUSTERING_ZOOM ? 1 : CLUSTER_RADIUS_DP
  return groupByDistance(items, { zoom, radiusDp, maxGroupCount: MAX_SPOT_MARKER_COUNT }).map((members) => {
    const [first] = members
    const spotCount = members.reduce((sum, member) => sum + (member.spotCount ?? 1), 0)
    return { lat: first.lat, lon: first.lon, spotCount, spot: spotCount === 1 ? first : null }
  })
}

/**
 * Returns `{ station, lat, lon }` for each of `stations` that has room, giving priority to the first ones. A station
 * that would cover one of `obstacles` moves beside it, or is left out at a low zoom.
 */
export function layOutStations(stations, obstacles, zoom) {
  const obstaclePoints = obstacles.map((obstacle) => projectToDp(obstacle, zoom))
  const findObstacle = (point) =>
    obstaclePoints.find((obstaclePoint) => {
      const { x, y } = computeOffsetDp(obstaclePoint, point, zoom)
      return Math.abs(x) < STATION_CLEARANCE_DP.x - 1 && Math.abs(y) < STATION_CLEARANCE_DP.y - 1
    })
  const markers = stations.flatMap((station) => {
    const point = projectToDp(station, zoom)
    const obstacle = findObstacle(point)
    if (!obstacle) return { station, lat: station.lat, lon: station.lon }
    if (zoom < MIN_DISPLACEMENT_ZOOM) return []
    const freePoint = listAdjacentPoints(obstacle, point, zoom).find((candidate) => !findObstacle(candidate))
    return freePoint ? { station, ...unprojectFromDp(freePoint, zoom) } : []
  })
  const options = { zoom, radiusDp: STATION_SPACING_DP, maxGroupCount: MAX_STATION_MARKER_COUNT }
  return groupByDistance(markers, options).map(([marker]) => marker)
}

/** Returns the four positions that touch `obstacle`, nearest to `point` first. */
function listAdjacentPoints(obstacle, point, zoom) {
  const { x, y } = STATION_CLEARANCE_DP
  return [
    { x: obstacle.x + x, y: obstacle.y },
    { x: obstacle.x - x, y: obstacle.y },
    { x: obstacle.x, y: obstacle.y + y },
    { x: obstacle.x, y: obstacle.y - y },
  ].sort((a, b) => computeDistanceDp(a, point, zoom) - computeDistanceDp(b, point, zoom))
}

/** Adds each item to the first group that started within `radiusDp`, which grows until `maxGroupCount` is met. */
export function groupByDistance(items, { zoom, radiusDp, maxGroupCount = Infinity }) {
  const groups = []
  for (const item of items) {
    const point = projectToDp(item, zoom)
    const group = groups.find((candidate) => computeDistanceDp(candidate.point, point, zoom) < radiusDp)
    if (group) group.members.push(item)
    else groups.push({ point, members: [item] })
    if (groups.length > maxGroupCount) {
      return groupByDistance(items, { zoom, radiusDp: radiusDp * SPACING_GROWTH_FACTOR, maxGroupCount })
    }
  }
  return groups.map((group) => group.members)
}

function computeDistanceDp(from, to, zoom) {
  const { x, y } = computeOffsetDp(from, to, zoom)
  return Math.hypot(x, y)
}

/** Takes the shorter way around the world. */
function computeOffsetDp(from, to, zoom) {
  const worldSizeDp = getWorldSizeDp(zoom)
  const x = to.x - from.x
  return { x: x - worldSizeDp * Math.round(x / worldSizeDp), y: to.y - from.y }
}

function projectToDp({ lat, lon }, zoom) {
  const [x, y] = projectPosition([lon, lat])
  return { x: x * getWorldSizeDp(zoom), y: y * getWorldSizeDp(zoom) }
}

function unprojectFromDp({ x, y }, zoom) {
  const [lon, lat] = unprojectPosition([x / getWorldSizeDp(zoom), y / getWorldSizeDp(zoom)])
  return { lat, lon: unwrapLongitude(lon, 0) }
}
