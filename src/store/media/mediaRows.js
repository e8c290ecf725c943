/**
 * A photo or video as this phone knows it. A row with `file_name` waits for its upload.
 *
 * @typedef {object} Media
 * @property {string} id
 * @property {'photo' | 'video'} kind
 * @property {'pending' | 'uploaded' | 'rejected'} state
 * @property {number} width
 * @property {number} height
 * @property {number | null} durationSec
 * @property {string | null} uri
 * @property {string | null} thumbnailUri Null for a video that has not been uploaded.
 * @property {string | null} rejectionCode
 */

export const mediaMigration = {
  name: 'media',
  statements: [
    `CREATE TABLE media (
      user_id TEXT NOT NULL, id TEXT NOT NULL, kind TEXT NOT NULL,
      width INTEGER NOT NULL, height INTEGER NOT NULL, duration_sec REAL,
      file_name TEXT, mime_type TEXT, byte_count INTEGER, rejection_code TEXT, draft_id TEXT,
      file_path TEXT, thumbnail_path TEXT,
      PRIMARY KEY (user_id, id)
    )`,
  ],
}

/** @returns {Promise<Media | null>} */
export async function readMedia({ services, userId }, id) {
  const [row] = await services.database.query('SELECT * FROM media WHERE user_id = ? AND id = ?', [userId, id])
  if (!row) return null
  const { kind, width, height, duration_sec: durationSec, rejection_code: rejectionCode } = row
  return { id, kind, width, height, durationSec, rejectionCode, ...locateFiles(services, row) }
}

function locateFiles({ config, fileSystem }, row) {
  if (row.rejection_code) return { state: 'rejected', uri: null, thumbnailUri: null }
  if (!row.file_name)
    return { state: 'uploaded', uri: config.apiUrl + row.file_path, thumbnailUri: config.apiUrl + row.thumbnail_path }
  const uri = fileSystem.getStoredFileUri(row.file_name)
  return { state: 'pending', uri, thumbnailUri: row.kind === 'photo' ? uri : null }
}

/**
 * Smallest first, so that a video on a weak signal does not block photos. The photos of a draft wait for its save,
 * since the server deletes a file that nothing uses.
 */
export function listPendingUploads({ services, userId }) {
  return services.database.query(
    `SELECT id, kind, file_name AS fileName, mime_type AS mimeType FROM media
     WHERE user_id = ? AND file_name IS NOT NULL
       AND NOT EXISTS (SELECT 1 FROM sessions WHERE sessions.id = draft_id AND state <> 'saved')
     ORDER BY byte_count`,
    [userId],
  )
}

export function insertPendingUpload({ services, userId }, upload) {
  const { id, kind, width, height, durationSec, fileName, mimeType, byteCount, draftId = null } = upload
  return services.database.executeBatch([
    [
      `INSERT INTO media (user_id, id, kind, width, height, duration_sec, file_name, mime_type, byte_count, draft_id)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      [userId, id, kind, width, height, durationSec, fileName, mimeType, byteCount, draftId],
    ],
  ])
}

/** @param {import('../api/generated/schema').components['schemas']['MediaResponse']} media */
export function saveUploadedMedia({ services, userId }, media) {
  const { id, kind, width, height, durationSec, filePath, thumbnailPath } = media
  return services.database.executeBatch([
    [
      `INSERT OR REPLACE INTO media (user_id, id, kind, width, height, duration_sec, file_path, thumbnail_path)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
      [userId, id, kind, width, height, durationSec, filePath, thumbnailPath],
    ],
  ])
}

export function markUploadRejected({ services, userId }, id, code) {
  return services.database.executeBatch([
    ['UPDATE media SET file_name = NULL, rejection_code = ? WHERE user_id = ? AND id = ?', [code, userId, id]],
  ])
}

/** The paths are signed for one login, so a new login must ask for them again. */
export function deleteSignedPaths(database) {
  return database.executeBatch([['DELETE FROM media WHERE file_path IS NOT NULL']])
}
