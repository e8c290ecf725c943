import { readFileSync } from 'node:fs'

import { DAY_MS, MINUTE_MS } from '../../src/domain/durations'
import { getSport } from '../../src/domain/sports'
import { signInDemoRider } from './apiClient'
import { DEMO_SESSIONS_BY_EMAIL } from './demoSessions'
import { uploadSession } from './uploadSession'

const SPOTS = JSON.parse(readFileSync('server/data/spots.json', 'utf8'))

/** Gives each demo rider who has no sessions a season that ends today. */
export async function seedSessions(apiUrl) {
  const seedRider = async ([email, rows], riderIndex) => {
    const client = await signInDemoRider(apiUrl, email)
    const { sessions, deletedIds } = await client.request('GET', '/api/session-changes')
    if (sessions.length > 0 || deletedIds.length > 0) return
    await Promise.all(rows.map((row, rowIndex) => uploadDemoSession(client, row, riderIndex * 100 + rowIndex)))
  }
  await Promise.all(Object.entries(DEMO_SESSIONS_BY_EMAIL).map(seedRider))
}

function uploadDemoSession(
  client,
  [daysAgo, sportId, spotSlug, title, durationMin, effort, visibility = 'public'],
  seed,
) {
  const { name, timeZone } = SPOTS.find(({ slug }) => slug === spotSlug)
  const spot = getSport(sportId).surface === 'water' ? { spotId: spotSlug, spotName: name } : {}
  const durationSec = durationMin * 60 + ((seed * 37) % 60)
  const ride = { sportId, spotSlug, effort, seed, durationSec, startT: chooseStartT(daysAgo, seed) }
  return uploadSession(client, ride, { title, visibility, timeZone, ...spot })
}

/** Returns a past time between 10:00 and 15:00 UTC. Before 11:30 UTC, `daysAgo` counts from yesterday. */
function chooseStartT(daysAgo, seed) {
  const timeOfDayMs = (10 * 60 + ((seed * 83) % 300)) * MINUTE_MS
  const latestStartT = Date.now() - 90 * MINUTE_MS
  const lastDayT = Math.floor((latestStartT - 10 * 60 * MINUTE_MS) / DAY_MS) * DAY_MS
  return Math.min(lastDayT - daysAgo * DAY_MS + timeOfDayMs, latestStartT)
}
