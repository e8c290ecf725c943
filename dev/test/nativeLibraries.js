// Mocks of the device libraries, with the shapes that their documentation and source give.
// An adapter's spec imports this file before the adapter.
import { Platform } from 'react-native'

jest.mock('gustline-live-status', () => ({
  __esModule: true,
  default: mockFunctions(
    'requestPermission show hide showAlert dismissAlert getUptimeMs startTicker stopTicker setWakeLock onTick',
  ),
}))
jest.mock('react-native-background-geolocation', () => ({
  ...jest.requireActual('@transistorsoft/background-geolocation-types'),
  __esModule: true,
  default: mockFunctions(
    'ready setConfig start stop changePace onLocation getProviderState requestPermission getCurrentPosition getLocations destroyLocations registerHeadlessTask',
  ),
}))
jest.mock('react-native-sensors', () => ({
  accelerometer: mockFunctions('subscribe'),
  barometer: mockFunctions('subscribe'),
  SensorTypes: { accelerometer: 'accelerometer', barometer: 'barometer' },
  setUpdateIntervalForType: jest.fn(),
}))
jest.mock('react-native-fs', () => ({
  ...mockFunctions('exists unlink mkdir stat readFile writeFile appendFile copyFile copyFileAssets moveFile'),
  CachesDirectoryPath: '/app/cache',
  DocumentDirectoryPath: '/app/documents',
  MainBundlePath: '/bundles/My Gustline.app',
}))
jest.mock('react-native-keychain', () => ({
  ...mockFunctions('getGenericPassword setGenericPassword resetGenericPassword getAllGenericPasswordServices'),
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
}))
jest.mock('@react-native-documents/picker', () => ({
  ...mockFunctions('pick keepLocalCopy'),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { allFiles: '*/*' },
}))
jest.mock('react-native-compressor', () => ({
  Image: mockFunctions('compress'),
  Video: mockFunctions('compress'),
  getVideoMetaData: jest.fn(),
}))
jest.mock('@maplibre/maplibre-react-native', () => ({
  ...Object.fromEntries(
    ['Map', 'Camera', 'GeoJSONSource', 'ImageSource', 'Layer', 'Marker'].map((name) => [name, name]),
  ),
  OfflineManager: mockFunctions('setMaximumAmbientCacheSize'),
}))
jest.mock('@react-native-clipboard/clipboard', () => mockFunctions('setString'))
jest.mock('@react-native-community/netinfo', () => mockFunctions('configure addEventListener'))
jest.mock('@sayem314/react-native-keep-awake', () => mockFunctions('activateKeepAwake deactivateKeepAwake'))
jest.mock('react-native-config', () => ({}))
jest.mock('react-native-image-picker', () => mockFunctions('launchCamera launchImageLibrary'))
jest.mock('react-native-localize', () => mockFunctions('getLocales getTimeZone usesMetricSystem'))
jest.mock('react-native-modal-datetime-picker', () => 'DateTimePickerModal')
jest.mock('react-native-share', () => mockFunctions('open'))
jest.mock('react-native-sqlite-storage', () => mockFunctions('enablePromise openDatabase'))
jest.mock('react-native-video', () => 'Video')

const libraryFunctions = []

/** `names` is separated by spaces. */
function mockFunctions(names) {
  const functions = Object.fromEntries(names.split(' ').map((name) => [name, jest.fn()]))
  libraryFunctions.push(...Object.values(functions))
  return functions
}

afterEach(() => {
  jest.clearAllMocks()
  for (const libraryFunction of libraryFunctions) libraryFunction.mockReset()
  setPlatform('ios')
})

export function setPlatform(os, version = 36) {
  Platform.OS = os
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version)
}
