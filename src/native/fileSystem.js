import { fromBase64 } from '@exodus/bytes/base64.js'
import { errorCodes, keepLocalCopy, pick, types } from '@react-native-documents/picker'
import RNFS from 'react-native-fs'

import { runTaskInSlices } from '../domain/tasks'
import { convertPathToUri, convertUriToPath } from './fileUris'

const STORED_FILE_DIRECTORY = `${RNFS.DocumentDirectoryPath}/files`
// A multiple of 4, so that each chunk is valid base64.
const BASE64_CHUNK_LENGTH = 32_768

/** @type {import('../services/interfaces/storage').FileSystem} */
export const fileSystem = {
  async pickFiles() {
    try {
      // GPX has no reliable type: another app can own the extension, and providers report a generic MIME type.
      const files = await pick({ type: [types.allFiles], allowMultiSelection: true })
      return files.map(({ uri, name, size }) => ({ uri, name: name ?? '', byteCount: size }))
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) return []
      throw error
    }
  },

  async readBytes({ uri }) {
    const [copy] = await keepLocalCopy({ files: [{ uri, fileName: 'picked-file' }], destination: 'cachesDirectory' })
    if (copy.status !== 'success') throw new Error(`cannot copy ${uri}: ${copy.copyError}`)
    const path = convertUriToPath(copy.localUri)
    try {
      return await runTaskInSlices(decodeBase64(await RNFS.readFile(path, 'base64')))
    } finally {
      await deleteFile(path)
    }
  },

  // On Android, react-native-share can share only from the cache directory, and only a plain ASCII name.
  async writeTemporaryFile(name, chunks) {
    const path = `${RNFS.CachesDirectoryPath}/${name.replace(/[^\w.-]+/g, '-')}`
    await deleteFile(path)
    await RNFS.writeFile(path, '')
    for (const chunk of chunks) await RNFS.appendFile(path, chunk, 'utf8')
    return convertPathToUri(path)
  },

  async storeFile(sourceUri, name) {
    await RNFS.mkdir(STORED_FILE_DIRECTORY)
    // On iOS, copyFile rejects if the destination exists.
    await deleteFile(getStoredFilePath(name))
    await RNFS.copyFile(convertUriToPath(sourceUri), getStoredFilePath(name))
  },
  getStoredFileUri: (name) => convertPathToUri(getStoredFilePath(name)),
  deleteStoredFile: (name) => deleteFile(getStoredFilePath(name)),
}

// A Task, because decoding a file of several megabytes in one call blocks the UI for about a second on Hermes.
function* decodeBase64(text) {
  const bytes = new Uint8Array(Math.ceil((text.length * 3) / 4))
  let byteCount = 0
  for (let index = 0; index < text.length; index += BASE64_CHUNK_LENGTH) {
    const chunk = fromBase64(text.slice(index, index + BASE64_CHUNK_LENGTH))
    bytes.set(chunk, byteCount)
    byteCount += chunk.length
    yield
  }
  return bytes.subarray(0, byteCount)
}

function getStoredFilePath(name) {
  return `${STORED_FILE_DIRECTORY}/${name}`
}

/** Deletes the file or directory at `path`, if it exists. */
export async function deleteFile(path) {
  if (await RNFS.exists(path)) await RNFS.unlink(path)
}
