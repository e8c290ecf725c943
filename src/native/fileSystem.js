import { fromBase64 } from '@exodus/bytes/base64.js'
import { errorCodes, keepLocalCopy, pick, types } from '@react-native-documents/picker'
import RNFS from 'react-native-fs'

import { convertPathToUri, convertUriToPath } from './fileUris'

const STORED_FILE_DIRECTORY = `${RNFS.DocumentDirectoryPath}/files`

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
      return fromBase64(await RNFS.readFile(path, 'base64'))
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

function getStoredFilePath(name) {
  return `${STORED_FILE_DIRECTORY}/${name}`
}

/** Deletes the file or directory at `path`, if it exists. */
export async function deleteFile(path) {
  if (await RNFS.exists(path)) await RNFS.unlink(path)
}
