// 90 rows of 11 columns stay within Android's limit of 999 parameters.
const ROWS_PER_INSERT = 90
// One slice is one call to the database, short enough for the UI and the recorder's writes to run in between.
const POINTS_PER_SLICE = 1800
const ROW_PLACEHOLDERS = '(?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)'

export function buildTrackInsert(userId, trackId, { isComplete }) {
  const sql = 'INSERT OR IGNORE INTO tracks (id, user_id, is_complete) VALUES (?, ?, ?)'
  return [sql, [trackId, userId, Number(isComplete)]]
}

export function buildTrackCompletion(trackId) {
  return ['UPDATE tracks SET is_complete = 1 WHERE id = ?', [trackId]]
}

/** A trigger deletes the track's points. */
export function buildTrackDeletion(trackId) {
  return ['DELETE FROM tracks WHERE id = ?', [trackId]]
}

/** Returns statements that can be repeated: a point replaces the one with the same index. */
export function buildPointInserts(trackId, firstPointIndex, points) {
  const statements = []
  for (let offset = 0; offset < points.length; offset += ROWS_PER_INSERT) {
    const rowPoints = points.slice(offset, offset + ROWS_PER_INSERT)
    const parameters = rowPoints.flatMap((point, rowIndex) => [
      trackId,
      firstPointIndex + offset + rowIndex,
      point.segmentIndex,
      point.t ?? null,
      point.lat,
      point.lon,
      point.altM ?? null,
      point.baroHpa ?? null,
      point.speedMs ?? null,
      point.accuracyM ?? null,
      point.isLowQuality ? 1 : 0,
    ])
    statements.push([`INSERT OR REPLACE INTO points VALUES ${rowPoints.map(() => ROW_PLACEHOLDERS)}`, parameters])
  }
  return statements
}

/** Writes `points` in slices. The track stays invisible until the statement of `buildTrackCompletion` runs. */
export async function writeIncompleteTrack({ database, userId }, trackId, points, onProgress) {
  await database.executeBatch([buildTrackInsert(userId, trackId, { isComplete: false })])
  for (let offset = 0; offset < points.length; offset += POINTS_PER_SLICE) {
    await database.executeBatch(buildPointInserts(trackId, offset, points.slice(offset, offset + POINTS_PER_SLICE)))
    onProgress?.(Math.min(1, (offset + POINTS_PER_SLICE) / points.length))
  }
}

/** Frees the points of writes that were interrupted. Call it only while no track is being written. */
export function deleteIncompleteTracks(database) {
  return database.executeBatch([['DELETE FROM tracks WHERE is_complete = 0']])
}

/** Returns the points from `startIndex` up to, but not including, `endIndex`. */
export async function readPoints(database, trackId, startIndex, endIndex) {
  const points = []
  for (let offset = startIndex; offset < endIndex; offset += POINTS_PER_SLICE) {
    const rows = await database.query(
      `SELECT segment_index AS segmentIndex, t, lat, lon, alt_m AS altM, baro_hpa AS baroHpa, speed_ms AS speedMs,
        accuracy_m AS accuracyM, is_low_quality AS isLowQuality
      FROM points WHERE track_id = ? AND point_index >= ? AND point_index < ? ORDER BY point_index`,
      [trackId, offset, Math.min(offset + POINTS_PER_SLICE, endIndex)],
    )
    for (const row of rows) {
      row.isLowQuality = row.isLowQuality === 1
      points.push(row)
    }
  }
  return points
}

/** @returns {Promise<import('../../domain/track/types').Track>} */
export async function readTrack({ database }, { trackId, pointCount, segments, jumps }) {
  const points = await readPoints(database, trackId, 0, pointCount)
  if (points.length !== pointCount) throw new Error(`track ${trackId} has ${points.length} of ${pointCount} points`)
  return { points, segments, jumps }
}
