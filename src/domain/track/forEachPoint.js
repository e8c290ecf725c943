import { forEachIndex } from '../tasks'

/** A Task that calls `visitPoint(point, index, previous)` for the PointList `points`. `previous` starts as null. */
export function forEachPoint(points, visitPoint) {
  let previous = null
  return forEachIndex(points.length, (index) => {
    const point = points.at(index)
    visitPoint(point, index, previous)
    previous = point
  })
}
