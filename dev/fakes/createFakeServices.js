import { createFakeClock } from './fakeClock'
import { createFakeDevice } from './fakeDevice'
import { createFakeNetworkStatus, createFakeTransport } from './fakeNetwork'
import { createFakeLocation, createFakeSensors } from './fakePositioning'
import { createFakeFileSystem, createFakeSecureStorage } from './fakeStorage'
import { createFakeBilling, createFakePush } from './fakeVendors'

/** Returns every service but the components, as a fake. `overrides` must hold `database`. */
export function createFakeServices({ apiUrl, startT, WebSocket, ...overrides }) {
  const networkStatus = overrides.networkStatus ?? createFakeNetworkStatus()
  return {
    ...createFakeDevice(),
    config: { apiUrl, appVersion: '1.0.0', deviceDescription: 'Fake device' },
    clock: createFakeClock(startT),
    locale: { getLanguageTags: () => ['en-GB'], getTimeZone: () => 'Europe/Madrid', usesMetricSystem: () => true },
    location: createFakeLocation(),
    sensors: createFakeSensors(),
    secureStorage: createFakeSecureStorage(),
    fileSystem: createFakeFileSystem(),
    mediaPicker: { pickMedia: async () => [], captureMedia: async () => [] },
    networkStatus,
    transport: createFakeTransport(networkStatus, WebSocket),
    billing: createFakeBilling(),
    push: createFakePush(),
    basemap: { getUrls: async () => ({ worldUrl: 'pmtiles://world', glyphsUrl: 'glyphs/{fontstack}/{range}.pbf' }) },
    ...overrides,
  }
}
