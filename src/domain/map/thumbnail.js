import { unwrapLongitude } from '../geo'
import { projectPosition } from './mercator'

// About 600 m at the equator, so that the GPS noise of a stationary rider is not magnified.
const MIN_SPAN = 2 ** -16
const PADDING_RATIO = 0.1
const BLOCK_TILE_COUNT = 2
const BLOCK_EXTENT = 4096

/**
 * Fits `preview` into a picture of `width` by `height`.
 *
 * @param {import('../track/types').Preview} preview With at least one vertex.
 * @returns {{ shadePaths: string[], endPosition: number[], block: { zoom: number, x: number, y: number },
 *   blockOrigin: number[], blockScale: number }} `shadePaths` has SVG path data by shade index. `block` is the square
 *   of coastline that covers the picture; its coordinates times `blockScale` plus `blockOrigin` are the picture's.
 */
export function layOutThumbnail(preview, { width, height }) {
  const [firstLon] = preview.flat()[0]
  const lines = preview.map((line) =>
    line.map(([lon, lat, shadeIndex]) => [...projectPosition([unwrapLongitude(lon, firstLon), lat]), shadeIndex]),
  )
  const vertices = lines.flat()
  const [xRange, yRange] = [0, 1].map((axis) => measureRange(vertices.map((vertex) => vertex[axis])))
  const padding = 2 * PADDING_RATIO * Math.min(width, height)
  const scale = Math.min((width - padding) / xRange.span, (height - padding) / yRange.span)
  const [left, top] = [xRange.center - width / scale / 2, yRange.center - height / scale / 2]
  const projectToPicture = ([x, y]) => [(x - left) * scale, (y - top) * scale]

  const zoom = Math.max(0, Math.floor(Math.log2(scale / Math.max(width, height))))
  const tileCount = 2 ** zoom
  const [tileX, tileY] = [Math.floor(left * tileCount), Math.max(0, Math.floor(top * tileCount))]
  return {
    shadePaths: buildShadePaths(lines, projectToPicture),
    endPosition: projectToPicture(vertices.at(-1)),
    block: { zoom, x: (tileX + tileCount) % tileCount, y: tileY },
    blockOrigin: projectToPicture([tileX / tileCount, tileY / tileCount]),
    blockScale: (BLOCK_TILE_COUNT * scale) / tileCount / BLOCK_EXTENT,
  }
}

function measureRange(values) {
  const [min, max] = [Math.min(...values), Math.max(...values)]
  return { center: (min + max) / 2, span: Math.max(max - min, MIN_SPAN) }
}

function buildShadePaths(lines, projectToPicture) {
  const paths = []
  for (const line of lines) {
    const coordinates = line.map((vertex) => projectToPicture(vertex).map((value) => value.toFixed(1)))
    for (let index = 1; index < line.length; index++) {
      const shadeIndex = line[index][2]
      paths[shadeIndex] = `${paths[shadeIndex] ?? ''}M${coordinates[index - 1]}L${coordinates[index]}`
    }
  }
  return paths
}
