import { randomUUID } from 'node:crypto'

import { HOUR_MS } from '../../src/domain/durations'
import { describeTrack } from '../../src/store/sessions/describeTrack'
import { convertPointsToColumns, POINTS_PER_BATCH } from '../../src/store/sessions/pointColumns'
import { simulateRide } from '../fakes/simulateRide'

/**
 * Uploads a session as another phone of `client`'s rider would, and resolves to the server's version of it.
 *
 * @param {object} ride The options of `simulateRide`, or `sportId` and a `track`.
 * @param {object} details Any of `title`, `visibility`, `timeZone`, `spotId`, `spotName` and `photoIds`.
 */
export async function uploadSession(client, ride = {}, details = {}) {
  const options = { sportId: 'kitesurf', startT: Date.now() - 2 * HOUR_MS, durationSec: 900, ...ride }
  const track = ride.track ?? simulateRide(options)
  const description = describeTrack(track, { sportId: options.sportId, source: 'gps' })
  const sessionPath = `/api/sessions/${randomUUID()}`
  for (let offset = 0; offset < track.points.length; offset += POINTS_PER_BATCH) {
    const batch = convertPointsToColumns(track.points.slice(offset, offset + POINTS_PER_BATCH))
    await client.request(
      'PUT',
      `${sessionPath}/tracks/${description.trackId}/batches/${offset / POINTS_PER_BATCH}`,
      batch,
    )
  }
  const { sessions } = await client.request('POST', `${sessionPath}/create`, {
    title: 'Levante session',
    visibility: 'public',
    timeZone: 'Europe/Madrid',
    ...details,
    operationId: randomUUID(),
    track: description,
  })
  return sessions[0]
}
