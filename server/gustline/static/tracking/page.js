// Polls the state of a tracking link. Ages are relative to the response, so the viewer's clock may be wrong.
import { formatAccuracy, formatAge, formatBatteryLevel, formatDistance, formatSpeed, formatTime } from './formatting.js'
import { createMap } from './map.js'

const POLL_INTERVAL_MS = 5000
const REQUEST_TIMEOUT_MS = 15_000
// After this duration, the page cannot tell whether the rider is still live.
const MAX_STATE_AGE_SEC = 30
const LOW_BATTERY_LEVEL = 0.2
const COPIED_LABEL_DURATION_MS = 2000

const getElement = (id) => document.getElementById(id)
const signalLostSec = Number(getElement('tracking').dataset.signalLostSec)
const showRideOnMap = createMap(getElement('map'))

let state = { status: 'loading', ride: null }
let receivedT = Date.now()
let hasFailed = false
let isPolling = false

async function pollState() {
  if (isPolling || document.hidden) return
  isPolling = true
  try {
    const response = await fetch(`${location.pathname}/state`, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) })
    if (!response.ok) throw new Error(`the state request failed with status ${response.status}`)
    state = await response.json()
    receivedT = Date.now()
    hasFailed = false
  } catch {
    hasFailed = true
  }
  isPolling = false
  renderPage()
}

function determineStatus(stateAgeSec) {
  const { status, ride } = state
  if (!ride || status === 'finished') return status
  if (stateAgeSec > MAX_STATE_AGE_SEC) return 'unknown'
  if (status !== 'live') return status
  if (ride.position.ageSec + stateAgeSec > signalLostSec) return 'signalLost'
  return ride.isPaused ? 'paused' : 'live'
}

function renderPage() {
  const { ride } = state
  const stateAgeSec = Math.max(0, Date.now() - receivedT) / 1000
  const status = determineStatus(stateAgeSec)
  for (const element of document.querySelectorAll('[data-status]')) {
    element.hidden = !element.dataset.status.split(' ').includes(status)
  }
  getElement('offline').hidden = !hasFailed
  getElement('ride').hidden = !ride
  getElement('map').hidden = getElement('position').hidden = !ride?.position
  if (!ride) return

  setText('rider-name', ride.riderName)
  setText('sport-name', ride.sportName)
  getElement('sos').hidden = !ride.hasOpenSos
  getElement('ride').classList.toggle('has-open-sos', ride.hasOpenSos)
  fillTemplate('sos-title', '{name}', ride.riderName)
  if (ride.finishedAt) fillTemplate('finished-at', '{time}', formatTime(ride.finishedAt))
  if (!ride.position) return
  renderPosition(ride.position, stateAgeSec)
  showQuantity('distance', ride.distanceM, formatDistance)
  showRideOnMap({ ...ride, isLive: status === 'live' || status === 'paused' })
}

function renderPosition({ lat, lon, ageSec, lastAt, accuracyM, speedMs, batteryLevel }, stateAgeSec) {
  setText('age', formatAge(ageSec + stateAgeSec))
  setText('last-at', formatTime(lastAt))
  setText('coordinates', `${lat.toFixed(5)}, ${lon.toFixed(5)}`)
  fillTemplate('accuracy', '{distance}', formatAccuracy(accuracyM))
  showQuantity('speed', speedMs, formatSpeed)
  showQuantity('battery', batteryLevel, formatBatteryLevel)
  getElement('battery').classList.toggle('is-low', batteryLevel !== null && batteryLevel <= LOW_BATTERY_LEVEL)
  getElement('street-map').href = `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}&zoom=15`
}

/** Skips unchanged text, which keeps the viewer's selection. */
function setText(id, text) {
  if (getElement(id).textContent !== text) getElement(id).textContent = text
}

function fillTemplate(id, placeholder, value) {
  setText(id, getElement(id).dataset.text.split(placeholder).join(value))
}

function showQuantity(id, number, formatNumber) {
  const { value, unit } = number === null ? { value: '–', unit: '' } : formatNumber(number)
  getElement(id).replaceChildren(value, Object.assign(document.createElement('small'), { textContent: ` ${unit}` }))
}

/** Where the browser refuses the clipboard, the coordinates stay selected for the viewer to copy. */
async function copyCoordinates() {
  const { text, copiedText } = getElement('copy').dataset
  try {
    await navigator.clipboard.writeText(getElement('coordinates').textContent)
  } catch {
    getSelection().selectAllChildren(getElement('coordinates'))
    return
  }
  setText('copy', copiedText)
  setTimeout(() => setText('copy', text), COPIED_LABEL_DURATION_MS)
}

getElement('copy').addEventListener('click', copyCoordinates)
document.addEventListener('visibilitychange', pollState)
setInterval(pollState, POLL_INTERVAL_MS)
setInterval(renderPage, 1000)
pollState()
