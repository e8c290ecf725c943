import { randomUUID } from 'node:crypto'

import { simulateRide } from '../../dev/fakes/simulateRide'
import { summarizeTrack } from '../../src/domain/track/summarizeTrack'
import { getSport } from '../../src/domain/sports'
import { getOutputs } from './fixtures'
import { pressButton } from './pressButton'

const REPORT_INTERVAL_SEC = 10
/** Assertion options for the tracking page, which polls every 5 s. */
export const POLL_TIMEOUT = { timeout: 15_000 }

/** Opens `url` in a browser that has no account and no storage. */
export async function openBrowser(browser, url, contextOptions) {
  const page = await (await browser.newContext(contextOptions)).newPage()
  await page.goto(url)
  return page
}

/** Turns sharing on from the Record tab, and returns the copied link. */
export async function copyTrackingLink(phone) {
  await phone.getByRole('switch', { name: /Share my live position/ }).click()
  await phone.getByRole('button', { name: /Tracking link and audience/ }).click()
  await pressButton(phone, 'Copy link')
  await pressButton(phone, 'Close')
  return (await getOutputs(phone, 'clipboard')).at(-1).text
}

export function addSilence(client, durationSec) {
  return client.request('POST', `/dev/live/silence/${durationSec}`)
}

/** Reports a simulated ride that is in progress, through the API. `report(changes)` sends it again with `changes`. */
export async function shareSimulatedRide(client, { sportId = 'kitesurf', durationSec = 1200, ...options } = {}) {
  const startT = Date.now() - durationSec * 1000
  const track = simulateRide({ sportId, durationSec, startT, spotSlug: 'valdevaqueros', seed: 1, ...options })
  const points = track.points.filter((_point, index) => index % REPORT_INTERVAL_SEC === 0).slice(0, -12)
  const timeShiftMs = Date.now() - points.at(-1).t
  const reportedPoints = points.map((point) => ({ ...point, t: point.t + timeShiftMs }))
  const sessionId = randomUUID()
  const token = sessionId.replaceAll('-', '').slice(0, 22)
  const fix = { ...reportedPoints.at(-1), ageSec: 0, batteryLevel: 0.64 }
  const totals = summarizeTrack(track, getSport(sportId))
  const ride = { token, sportId, visibility: 'followers', origin: points[0], fix, totals }
  let sequence = 0
  const report = (changes) =>
    client.request('PUT', `/api/live/rides/${sessionId}`, { ...ride, ...changes, sequence: ++sequence })
  await report()
  await client.request('POST', `/api/live/rides/${sessionId}/points`, { points: reportedPoints })
  return { sessionId, token, report }
}

export async function followEachOther(first, second) {
  await first.request('PUT', `/api/follows/${second.user.id}`)
  await second.request('PUT', `/api/follows/${first.user.id}`)
}
