import { Image, Platform } from 'react-native'
import { getVideoMetaData, Image as ImageCompressor, Video as VideoCompressor } from 'react-native-compressor'
import RNFS from 'react-native-fs'
import { launchCamera, launchImageLibrary } from 'react-native-image-picker'

import { convertUriToPath } from './fileUris'

const PHOTO_OPTIONS = { compressionMethod: 'manual', maxWidth: 2048, maxHeight: 2048, quality: 0.8, output: 'jpg' }
const VIDEO_OPTIONS = { compressionMethod: 'auto', maxSize: 1280 }
// Android 9 and earlier save to the library only with a storage permission, which the app does not request.
const MIN_LIBRARY_SAVING_API_LEVEL = 29

/** @type {import('../services/interfaces/storage').MediaPicker} */
export const mediaPicker = {
  async pickMedia({ allowsVideo, maxCount, maxDurationSec }) {
    const response = await launchImageLibrary({
      mediaType: allowsVideo ? 'mixed' : 'photo',
      selectionLimit: maxCount,
      // JPEG and H.264 in place of HEIC and HEVC.
      assetRepresentationMode: 'compatible',
    })
    // Older Android pickers ignore selectionLimit.
    return prepareAssets(readAssets(response).slice(0, maxCount), maxDurationSec)
  },

  // Android's camera intents take either a photo or a video, so `kind` is chosen beforehand.
  async captureMedia({ kind, maxDurationSec }) {
    const response = await launchCamera({
      mediaType: kind,
      durationLimit: maxDurationSec,
      presentationStyle: 'fullScreen',
      // The original outlasts a refused upload.
      saveToPhotos: Platform.OS === 'ios' || Platform.Version >= MIN_LIBRARY_SAVING_API_LEVEL,
    })
    return prepareAssets(readAssets(response), maxDurationSec)
  },
}

// The library reports a cancellation and a failure by resolving.
function readAssets({ didCancel, errorCode, errorMessage, assets }) {
  if (errorCode) throw new Error(`react-native-image-picker failed with ${errorCode}: ${errorMessage}`)
  return didCancel ? [] : assets
}

// Compressing one file at a time bounds the memory.
async function prepareAssets(assets, maxDurationSec) {
  const media = []
  for (const asset of assets) {
    const item = await (asset.type?.startsWith('video/') ? prepareVideo(asset, maxDurationSec) : preparePhoto(asset))
    const { size } = await RNFS.stat(convertUriToPath(item.uri))
    media.push({ ...item, byteCount: Number(size) })
  }
  return media
}

async function preparePhoto(asset) {
  const uri = await ImageCompressor.compress(asset.uri, PHOTO_OPTIONS)
  const { width, height } = await Image.getSize(uri)
  return { kind: 'photo', uri, mimeType: 'image/jpeg', width, height, durationSec: null }
}

async function prepareVideo({ uri, type, width, height, duration }, maxDurationSec) {
  // A recording that stops at the limit runs a few frames over it.
  if (Math.round(duration) > maxDurationSec)
    return { kind: 'video', uri, mimeType: type, width, height, durationSec: duration }
  const compressedUri = await VideoCompressor.compress(uri, VIDEO_OPTIONS)
  // Android's picker truncates the duration to whole seconds.
  const metadata = await getVideoMetaData(compressedUri)
  return {
    kind: 'video',
    uri: compressedUri,
    mimeType: 'video/mp4',
    width: Number(metadata.width),
    height: Number(metadata.height),
    durationSec: Number(metadata.duration),
  }
}
