// Draws land and lakes from the server's coastline blocks, each of which spans 2 x 2 tiles.
const TILE_SIZE_PX = 256
const BLOCK_EXTENT = 4096
const MAX_BLOCK_ZOOM = 14
const RETRY_DELAY_MS = 5000

/** `onLoad` is called when a block has arrived. The result draws a view, and returns `{ isCenterCovered, isLoading }`. */
export function createBasemapPainter(onLoad) {
  const blocksByQuery = new Map()

  async function loadBlock(query) {
    blocksByQuery.set(query, null)
    try {
      const { isCovered, land, lakes } = await (await fetch(`/api/tiles/coastline?${query}`)).json()
      blocksByQuery.set(query, { isCovered, land: buildPath(land), lakes: buildPath(lakes) })
      onLoad()
    } catch {
      setTimeout(() => blocksByQuery.delete(query), RETRY_DELAY_MS)
    }
  }

  return function drawBasemap(context, { left, top, width, height, scale }, colors) {
    const zoom = Math.max(1, Math.min(MAX_BLOCK_ZOOM, Math.floor(Math.log2(scale / TILE_SIZE_PX))))
    const blockCount = 2 ** (zoom - 1)
    const sizePx = scale / blockCount
    let isCenterCovered = true
    let isLoading = false
    for (let row = Math.max(0, Math.floor(top / sizePx)); row < blockCount && row * sizePx < top + height; row++) {
      for (let column = Math.floor(left / sizePx); column * sizePx < left + width; column++) {
        const query = `zoom=${zoom}&x=${2 * (((column % blockCount) + blockCount) % blockCount)}&y=${2 * row}`
        if (!blocksByQuery.has(query)) loadBlock(query)
        const block = blocksByQuery.get(query)
        isLoading ||= block === null
        const area = { x: column * sizePx - left, y: row * sizePx - top, sizePx }
        if (block?.isCovered) drawBlock(context, block, area, colors)
        else if (block && column === Math.floor((left + width / 2) / sizePx)) {
          isCenterCovered &&= row !== Math.floor((top + height / 2) / sizePx)
        }
      }
    }
    return { isCenterCovered, isLoading }
  }
}

function buildPath(rings) {
  return new Path2D(rings.map((ring) => `M${ring.join(' ')}Z`).join(''))
}

/** The land is filled over its own outline, which hides the edges between tiles. */
function drawBlock(context, { land, lakes }, { x, y, sizePx }, colors) {
  const unitPx = sizePx / BLOCK_EXTENT
  context.save()
  context.beginPath()
  context.rect(Math.floor(x), Math.floor(y), Math.ceil(sizePx) + 1, Math.ceil(sizePx) + 1)
  context.clip()
  context.fillStyle = colors.water
  context.fill()
  context.transform(unitPx, 0, 0, unitPx, x, y)
  context.strokeStyle = colors.coastline
  for (const [widthPx, opacity] of [[14, 0.22], [2, 1]]) {
    context.lineWidth = widthPx / unitPx
    context.globalAlpha = opacity
    context.stroke(land)
  }
  context.fillStyle = colors.land
  context.fill(land)
  context.fillStyle = colors.water
  context.fill(lakes)
  context.restore()
}
