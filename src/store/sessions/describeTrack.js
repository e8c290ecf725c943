import { v4 as generateUuid } from 'uuid'

import { getSport } from '../../domain/sports'
import { summarizeTrack } from '../../domain/track/summarizeTrack'

/**
 * Returns everything of a session that follows from its track and sport, under a new `trackId`.
 *
 * @param {import('../../domain/track/types').Track} track
 * @returns {import('../api/generated/schema').components['schemas']['TrackDescription']}
 */
export function describeTrack(track, { sportId, source, summary = summarizeTrack(track, getSport(sportId)) }) {
  const { points, segments, jumps } = track
  return {
    ...summary,
    trackId: generateUuid(),
    sportId,
    // A split can leave a half that holds only a manual segment.
    source: points.length === 0 && segments.every((segment) => segment.manualDistanceM !== null) ? 'manual' : source,
    startAt: new Date(segments[0].startT).toISOString(),
    endAt: new Date(segments.reduce((endT, segment) => Math.max(endT, segment.endT), -Infinity)).toISOString(),
    segments,
    jumps,
  }
}
