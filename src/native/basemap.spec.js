import { setPlatform } from '../../dev/test/nativeLibraries'

import { OfflineManager } from '@maplibre/maplibre-react-native'
import RNFS from 'react-native-fs'

import { createBasemap } from './basemap'

beforeEach(() => void OfflineManager.setMaximumAmbientCacheSize.mockResolvedValue())

it('on iOS, reads the archive from the encoded bundle path', async () => {
  const { worldUrl } = await createBasemap('1.2.0').getUrls()
  expect(worldUrl).toBe('pmtiles://file:///bundles/My%20Gustline.app/basemap/world.pmtiles')
})

it.each([
  [false, 1],
  [true, 0],
])('on Android, when the extracted archive exists is %s, copies it %i times', async (isExtracted, expectedCount) => {
  setPlatform('android')
  RNFS.exists.mockResolvedValue(isExtracted)
  const { worldUrl } = await createBasemap('1.2.0').getUrls()
  expect(worldUrl).toBe('pmtiles://file:///app/documents/basemap/world-1.2.0.pmtiles')
  expect(RNFS.copyFileAssets).toHaveBeenCalledTimes(expectedCount)
})
