import { OfflineManager } from '@maplibre/maplibre-react-native'
import { Platform } from 'react-native'
import RNFS from 'react-native-fs'

import { deleteFile } from './fileSystem'
import { convertPathToUri } from './fileUris'
import { memoizeSuccess } from './memoizeSuccess'

const WORLD_ASSET_PATH = 'basemap/world.pmtiles'
const GLYPHS_URL = 'asset://basemap/glyphs/{fontstack}/{range}.pbf'
const TILE_CACHE_BYTE_COUNT = 200 * 1024 * 1024

/** @returns {import('../services/interfaces/components').Basemap} */
export function createBasemap(appVersion) {
  return {
    getUrls: memoizeSuccess(async () => {
      OfflineManager.setMaximumAmbientCacheSize(TILE_CACHE_BYTE_COUNT).catch((error) =>
        console.warn('setMaximumAmbientCacheSize failed', error),
      )
      const worldPath =
        Platform.OS === 'android' ? await extractWorld(appVersion) : `${RNFS.MainBundlePath}/${WORLD_ASSET_PATH}`
      return { worldUrl: `pmtiles://${convertPathToUri(worldPath)}`, glyphsUrl: GLYPHS_URL }
    }),
  }
}

// MapLibre crashes on a PMTiles archive inside the APK, so each app version copies it out once.
async function extractWorld(appVersion) {
  const directory = `${RNFS.DocumentDirectoryPath}/basemap`
  const path = `${directory}/world-${appVersion}.pmtiles`
  if (await RNFS.exists(path)) return path
  await deleteFile(directory)
  await RNFS.mkdir(directory)
  await RNFS.copyFileAssets(WORLD_ASSET_PATH, `${path}.partial`)
  await RNFS.moveFile(`${path}.partial`, path)
  return path
}
