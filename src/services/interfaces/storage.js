/**
 * SQLite 3.9, the version of Android 7. Android binds the parameters of a SELECT as text, and null as ''.
 * A failure, such as a full disk, rejects with an Error whose `code` is `storage`.
 *
 * @typedef {[sql: string, parameters?: (string | number | null)[]]} Statement
 * @typedef {object} Database
 * @property {(sql: string, parameters?: (string | number)[]) => Promise<object[]>} query
 * @property {(statements: Statement[]) => Promise<void>} executeBatch Applies all of the statements or none.
 */

/**
 * @typedef {object} SecureStorage
 * @property {(key: string) => Promise<string | null>} getItem A rejection does not mean that the item is absent.
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 */

/**
 * @typedef {{ uri: string, name: string, byteCount: number | null }} PickedFile
 * @typedef {object} FileSystem
 * @property {() => Promise<PickedFile[]>} pickFiles Empty if the rider cancels.
 * @property {(file: PickedFile) => Promise<Uint8Array>} readBytes
 * @property {(name: string, chunks: Iterable<string>) => Promise<string>} writeTemporaryFile UTF-8; returns a URI.
 * @property {(sourceUri: string, name: string) => Promise<void>} storeFile Copies into permanent storage as `name`.
 * @property {(name: string) => string} getStoredFileUri Store `name`, not this URI, which an app update changes.
 * @property {(name: string) => Promise<void>} deleteStoredFile Resolves if the file is absent, too.
 */

/**
 * @typedef {object} PickedMedia
 * @property {'photo' | 'video'} kind
 * @property {string} uri A temporary file, already compressed.
 * @property {string} mimeType
 * @property {number} byteCount
 * @property {number} width
 * @property {number} height
 * @property {number | null} durationSec
 */

/**
 * Both resolve to an empty list if the rider cancels. A video longer than `maxDurationSec`, to the nearest second, is
 * returned uncompressed, for the caller to refuse.
 *
 * @typedef {object} MediaPicker
 * @property {(options: { allowsVideo: boolean, maxCount: number, maxDurationSec: number }) => Promise<PickedMedia[]>} pickMedia
 *   Opens the photo library.
 * @property {(options: { kind: 'photo' | 'video', maxDurationSec: number }) => Promise<PickedMedia[]>} captureMedia
 *   Opens the camera for one photo or video.
 */

/**
 * Both resolve when the rider cancels.
 *
 * @typedef {object} ShareSheet
 * @property {(file: { uri: string, mimeType: string }) => Promise<void>} shareFile
 * @property {(link: { url: string, message: string }) => Promise<void>} shareLink
 */

export {}
