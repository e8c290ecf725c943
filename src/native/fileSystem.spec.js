import '../../dev/test/nativeLibraries'

import { keepLocalCopy, pick } from '@react-native-documents/picker'
import RNFS from 'react-native-fs'

import { fileSystem } from './fileSystem'

const PICKED_FILE = { uri: 'content://documents/7', name: 'ride.gpx', byteCount: 3 }

it('lists the picked files', async () => {
  pick.mockResolvedValue([
    { uri: 'content://documents/7', name: 'ride.gpx', size: 3, type: 'application/octet-stream' },
  ])
  expect(await fileSystem.pickFiles()).toEqual([PICKED_FILE])
})

it('lists no files when the rider cancels', async () => {
  pick.mockRejectedValue(Object.assign(new Error('cancelled'), { code: 'OPERATION_CANCELED' }))
  expect(await fileSystem.pickFiles()).toEqual([])
})

it('reads the bytes of the local copy at its decoded path', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///app/my%20cache/picked-file' }])
  RNFS.readFile.mockResolvedValue('//48')
  expect([...(await fileSystem.readBytes(PICKED_FILE))]).toEqual([0xff, 0xfe, 0x3c])
  expect(RNFS.readFile).toHaveBeenCalledWith('/app/my cache/picked-file', 'base64')
})

it('reads a file that is longer than one base64 chunk', async () => {
  const contents = Buffer.from(Array.from({ length: 100_000 }, (_, index) => index % 251))
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///app/cache/picked-file' }])
  RNFS.readFile.mockResolvedValue(contents.toString('base64'))
  expect(contents.equals(await fileSystem.readBytes(PICKED_FILE))).toBe(true)
})

it('rejects when the copy fails', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'disk full' }])
  await expect(fileSystem.readBytes(PICKED_FILE)).rejects.toThrow('disk full')
})

it('writes chunks to an ASCII name in the cache directory', async () => {
  const uri = await fileSystem.writeTemporaryFile('Été à Leucate/2.gpx', ['<gpx>', '</gpx>'])
  expect(uri).toBe('file:///app/cache/-t-Leucate-2.gpx')
  expect(RNFS.appendFile.mock.calls.map(([, chunk]) => chunk)).toEqual(['<gpx>', '</gpx>'])
})

it('stores a file at the URI that it later reports', async () => {
  await fileSystem.storeFile('file:///app/cache/a.jpg', 'photo.jpg')
  expect(RNFS.copyFile).toHaveBeenCalledWith('/app/cache/a.jpg', '/app/documents/files/photo.jpg')
  expect(fileSystem.getStoredFileUri('photo.jpg')).toBe('file:///app/documents/files/photo.jpg')
})

it('resolves when deleting an absent file', async () => {
  RNFS.exists.mockResolvedValue(false)
  RNFS.unlink.mockRejectedValue(new Error('ENOENT'))
  await expect(fileSystem.deleteStoredFile('photo.jpg')).resolves.toBeUndefined()
})
