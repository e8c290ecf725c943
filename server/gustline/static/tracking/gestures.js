const WHEEL_ZOOM_PER_PIXEL = 0.003

/** Reports drags as `onPan(dx, dy)`, and pinches, the wheel and double clicks as `onZoom(factor, x, y)`, in pixels. */
export function listenForGestures(element, { onPan, onZoom }) {
  const positionsByPointerId = new Map()

  function measurePointers() {
    const [first, second = first] = positionsByPointerId.values()
    const distance = Math.hypot(first.x - second.x, first.y - second.y)
    return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2, distance }
  }

  function storePointer({ pointerId, offsetX, offsetY }) {
    positionsByPointerId.set(pointerId, { x: offsetX, y: offsetY })
  }

  element.addEventListener('pointerdown', (event) => {
    element.setPointerCapture(event.pointerId)
    storePointer(event)
  })
  element.addEventListener('pointermove', (event) => {
    if (!positionsByPointerId.has(event.pointerId)) return
    const before = measurePointers()
    storePointer(event)
    const after = measurePointers()
    onPan(after.x - before.x, after.y - before.y)
    if (before.distance > 0 && after.distance > 0) onZoom(after.distance / before.distance, after.x, after.y)
  })
  element.addEventListener('lostpointercapture', (event) => positionsByPointerId.delete(event.pointerId))
  element.addEventListener('dblclick', (event) => onZoom(2, event.offsetX, event.offsetY))
  element.addEventListener('wheel', (event) => {
    event.preventDefault()
    onZoom(Math.exp(-event.deltaY * WHEEL_ZOOM_PER_PIXEL), event.offsetX, event.offsetY)
  })
}
