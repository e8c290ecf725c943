import { createBasemap } from './basemap'
import { createClock } from './clock'
import { createConfig } from './config'
import { createDatabase } from './database'
import { DateTimePicker } from './DateTimePicker'
import { clipboard, keepAwake, locale, vibration } from './device'
import { fileSystem } from './fileSystem'
import { linking } from './linking'
import { liveStatus } from './liveStatus'
import { createLocation } from './location'
import { MapView } from './MapView'
import { mediaPicker } from './mediaPicker'
import { createNetworkStatus } from './networkStatus'
import { createSecureStorage } from './secureStorage'
import { sensors } from './sensors'
import { shareSheet } from './shareSheet'
import { transport } from './transport'
import { VideoPlayer } from './VideoPlayer'

/** @returns {import('../services/interfaces/services').Services} */
export function createNativeServices({ apiUrl, billing = null, push = null }) {
  const config = createConfig(apiUrl)
  return {
    config,
    billing,
    push,
    basemap: createBasemap(config.appVersion),
    clipboard,
    clock: createClock(),
    database: createDatabase(),
    fileSystem,
    keepAwake,
    linking,
    liveStatus,
    locale,
    location: createLocation(),
    mediaPicker,
    networkStatus: createNetworkStatus(),
    secureStorage: createSecureStorage(),
    sensors,
    shareSheet,
    transport,
    vibration,
    DateTimePicker,
    MapView,
    VideoPlayer,
  }
}
