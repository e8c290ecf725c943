// A canvas map in Web Mercator. World coordinates run from 0 to 1, and `scale` is the world's width in pixels.
import { createBasemapPainter } from './basemap.js'
import { chooseScaleLength } from './formatting.js'
import { listenForGestures } from './gestures.js'

const EQUATOR_LENGTH_M = 40_075_017
const MAX_LAT = 85
const MIN_SCALE = 2 ** 9
const MAX_SCALE = 2 ** 25
// Following never zooms in further, so that the shore usually stays in view.
const MAX_FOLLOWING_SCALE = 2 ** 22.3
const FOLLOWING_PADDING_PX = 56
const MAX_SCALE_BAR_PX = 100
const COLOR_PROPERTIES = {
  water: '--map-water',
  land: '--map-land',
  coastline: '--map-coastline',
  blank: '--surface-variant',
  trace: '--primary',
  live: '--live',
  inactive: '--text-secondary',
}

/** Returns `showRide({ position, trace, isLive })`. The map follows the rider until the viewer pans it. */
export function createMap(container) {
  const canvas = container.querySelector('canvas')
  const context = canvas.getContext('2d')
  const drawBasemap = createBasemapPainter(requestDraw)
  const camera = { x: 0, y: 0, scale: MIN_SCALE, isFollowing: true, isFitting: true }
  let ride = null
  let frameId = 0

  function requestDraw() {
    cancelAnimationFrame(frameId)
    frameId = requestAnimationFrame(draw)
  }

  function draw() {
    const { clientWidth: width, clientHeight: height } = canvas
    if (!ride || width === 0) return
    if (camera.isFollowing) followRide(width, height)
    const { scale } = camera
    const view = { left: camera.x * scale - width / 2, top: camera.y * scale - height / 2, width, height, scale }
    const convertToPixels = ([x, y]) => [x * scale - view.left, y * scale - view.top]
    const metersPerPixel = EQUATOR_LENGTH_M / Math.cosh(Math.PI * (1 - 2 * camera.y)) / scale
    const colors = readColors()

    Object.assign(canvas, { width: width * devicePixelRatio, height: height * devicePixelRatio })
    context.scale(devicePixelRatio, devicePixelRatio)
    Object.assign(context, { lineJoin: 'round', lineCap: 'round', fillStyle: colors.blank })
    context.fillRect(0, 0, width, height)
    const { isCenterCovered, isLoading } = drawBasemap(context, view, colors)
    container.querySelector('#uncovered').hidden = isCenterCovered
    canvas.setAttribute('aria-busy', isLoading)
    for (const line of ride.lines) drawLine(context, line.map(convertToPixels), colors.trace)
    const markerColor = ride.isLive ? colors.live : colors.inactive
    drawMarker(context, convertToPixels(ride.point), Math.max(22, ride.accuracyM / metersPerPixel), markerColor)
    showScaleBar(container.querySelector('#scale'), metersPerPixel)
  }

  function followRide(width, height) {
    const points = camera.isFitting ? [ride.point, ...ride.lines.flat()] : [ride.point]
    const [xRange, yRange] = [0, 1].map((axis) => measureRange(points.map((point) => point[axis])))
    Object.assign(camera, { x: xRange.center, y: yRange.center })
    if (!camera.isFitting) return
    const padding = 2 * FOLLOWING_PADDING_PX
    const fittingScale = Math.min((width - padding) / xRange.span, (height - padding) / yRange.span)
    camera.scale = clamp(fittingScale, MIN_SCALE, MAX_FOLLOWING_SCALE)
  }

  function panBy(dx, dy) {
    camera.x -= dx / camera.scale
    camera.y = clamp(camera.y - dy / camera.scale, 0, 1)
    camera.isFollowing &&= dx === 0 && dy === 0
    requestDraw()
  }

  /** The pixel at `x` and `y` stays where it is. */
  function zoomBy(factor, x = canvas.clientWidth / 2, y = canvas.clientHeight / 2) {
    const scale = clamp(camera.scale * factor, MIN_SCALE, MAX_SCALE)
    const shift = 1 - scale / camera.scale
    Object.assign(camera, { scale, isFitting: false })
    panBy((x - canvas.clientWidth / 2) * shift, (y - canvas.clientHeight / 2) * shift)
  }

  function resumeFollowing() {
    Object.assign(camera, { isFollowing: true, isFitting: true })
    requestDraw()
  }

  listenForGestures(canvas, { onPan: panBy, onZoom: zoomBy })
  container.querySelector('#zoom-in').addEventListener('click', () => zoomBy(2))
  container.querySelector('#zoom-out').addEventListener('click', () => zoomBy(1 / 2))
  container.querySelector('#recenter').addEventListener('click', resumeFollowing)
  new ResizeObserver(requestDraw).observe(canvas)
  matchMedia('(prefers-color-scheme: dark)').addEventListener('change', requestDraw)

  return function showRide({ position: { lon, lat, accuracyM }, trace, isLive }) {
    const lines = trace.map((line) => line.map((vertex) => projectPosition(vertex, lon)))
    ride = { point: projectPosition([lon, lat], lon), lines, accuracyM, isLive }
    requestDraw()
  }
}

/** The result lies within half a world of `referenceLon`, so that a trace can cross the antimeridian. */
function projectPosition([lon, lat], referenceLon) {
  const unwrappedLon = lon + 360 * Math.round((referenceLon - lon) / 360)
  const latRadians = (clamp(lat, -MAX_LAT, MAX_LAT) * Math.PI) / 180
  return [unwrappedLon / 360 + 0.5, 0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI)]
}

function clamp(value, min, max) {
  return Math.min(max, Math.max(min, value))
}

function measureRange(values) {
  const [min, max] = [Math.min(...values), Math.max(...values)]
  return { center: (min + max) / 2, span: max - min }
}

function readColors() {
  const style = getComputedStyle(document.documentElement)
  return Object.fromEntries(Object.entries(COLOR_PROPERTIES).map(([name, key]) => [name, style.getPropertyValue(key)]))
}

function drawLine(context, pixels, color) {
  context.beginPath()
  pixels.forEach(([x, y]) => context.lineTo(x, y))
  Object.assign(context, { strokeStyle: color, lineWidth: 2, globalAlpha: 0.8 })
  context.stroke()
}

function drawMarker(context, [x, y], haloRadius, color) {
  for (const [radius, fillStyle, globalAlpha] of [[haloRadius, color, 0.22], [10, 'white', 1], [7, color, 1]]) {
    context.beginPath()
    context.arc(x, y, radius, 0, 2 * Math.PI)
    Object.assign(context, { fillStyle, globalAlpha })
    context.fill()
  }
}

function showScaleBar(element, metersPerPixel) {
  const { lengthM, text } = chooseScaleLength(MAX_SCALE_BAR_PX * metersPerPixel)
  element.textContent = text
  element.style.width = `${lengthM / metersPerPixel}px`
}
