import '../../dev/test/nativeLibraries'

import { Image, Platform } from 'react-native'
import { getVideoMetaData, Image as ImageCompressor, Video as VideoCompressor } from 'react-native-compressor'
import RNFS from 'react-native-fs'
import { launchCamera, launchImageLibrary } from 'react-native-image-picker'

import { mediaPicker } from './mediaPicker'

const PHOTO = { uri: 'file:///tmp/a.jpg', type: 'image/jpg', width: 4000, height: 3000 }
const VIDEO = { uri: 'file:///tmp/a.mov', type: 'video/quicktime', width: 3840, height: 2160, duration: 60 }

function pickMedia(response) {
  launchImageLibrary.mockResolvedValue(response)
  return mediaPicker.pickMedia({ allowsVideo: true, maxCount: 2, maxDurationSec: 60 })
}

function captureMedia(kind, response) {
  launchCamera.mockResolvedValue(response)
  return mediaPicker.captureMedia({ kind, maxDurationSec: 60 })
}

beforeEach(() => {
  RNFS.stat.mockResolvedValue({ size: 5000 })
  Image.getSize = async () => ({ width: 2048, height: 1536 })
  ImageCompressor.compress.mockResolvedValue('file:///tmp/b.jpg')
  VideoCompressor.compress.mockResolvedValue('file:///tmp/b.mp4')
  getVideoMetaData.mockResolvedValue({ width: 1280, height: 720, duration: 60.9 })
})

it('describes the compressed photo', async () => {
  expect(await pickMedia({ assets: [PHOTO] })).toEqual([
    {
      kind: 'photo',
      uri: 'file:///tmp/b.jpg',
      mimeType: 'image/jpeg',
      byteCount: 5000,
      width: 2048,
      height: 1536,
      durationSec: null,
    },
  ])
})

it('reports the exact duration of a video that Android truncated', async () => {
  expect(await pickMedia({ assets: [VIDEO] })).toMatchObject([
    { kind: 'video', mimeType: 'video/mp4', durationSec: 60.9 },
  ])
})

it('does not compress a video longer than maxDurationSec', async () => {
  expect(await pickMedia({ assets: [{ ...VIDEO, duration: 600 }] })).toMatchObject([
    { uri: VIDEO.uri, durationSec: 600 },
  ])
})

it('returns at most maxCount items', async () => {
  expect(await pickMedia({ assets: [PHOTO, PHOTO, PHOTO] })).toHaveLength(2)
})

it('returns nothing when the rider cancels', async () => {
  expect(await pickMedia({ didCancel: true })).toEqual([])
})

it('rejects when the picker resolves with an error code', async () => {
  await expect(pickMedia({ errorCode: 'others', errorMessage: 'unsupported file' })).rejects.toThrow('unsupported file')
})

it('compresses a photo from the camera', async () => {
  expect(await captureMedia('photo', { assets: [PHOTO] })).toMatchObject([{ kind: 'photo', uri: 'file:///tmp/b.jpg' }])
})

it.each([
  ['ios', '17.0', true],
  ['android', 29, true],
  ['android', 28, false],
])('sets saveToPhotos on %s %s to %s', async (os, version, saveToPhotos) => {
  jest.replaceProperty(Platform, 'OS', os)
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version)

  await captureMedia('photo', { didCancel: true })

  expect(launchCamera).toHaveBeenLastCalledWith(expect.objectContaining({ saveToPhotos }))
})

it('makes the camera stop a video at maxDurationSec', async () => {
  await captureMedia('video', { didCancel: true })

  expect(launchCamera).toHaveBeenCalledWith(expect.objectContaining({ mediaType: 'video', durationLimit: 60 }))
})

it('compresses a video that runs a few frames over maxDurationSec', async () => {
  expect(await captureMedia('video', { assets: [{ ...VIDEO, duration: 60.07 }] })).toMatchObject([
    { uri: 'file:///tmp/b.mp4' },
  ])
})

it('rejects on a device without a camera', async () => {
  await expect(captureMedia('photo', { errorCode: 'camera_unavailable' })).rejects.toThrow('camera_unavailable')
})
