import { createFakeServices } from '../fakes/createFakeServices'
import { createFakeNetworkStatus } from '../fakes/fakeNetwork'
import { createFakeFileSystem, createFakeSecureStorage } from '../fakes/fakeStorage'
import { createBrowserBasemap } from './browserBasemap'
import { BrowserDateTimePicker } from './BrowserDateTimePicker'
import { BrowserMapView } from './BrowserMapView'
import { captureMedia, chooseFiles, pickMedia } from './browserPickers'
import { openBrowserStorage } from './browserStorage'
import { BrowserVideoPlayer } from './BrowserVideoPlayer'
import { connectBrowserLinks } from './connectBrowserLinks'
import { startPreviewClock } from './previewClock'

/** Returns the services of the preview, and the `controls` that only the panel and the tests use. */
export async function createPreviewServices() {
  const { entries, database, isSaved } = await openBrowserStorage()
  const { clock, clockControl } = startPreviewClock()
  const networkStatus = createFakeNetworkStatus(entries.get('isOnline') ?? true)
  networkStatus.onChange((isOnline) => entries.set('isOnline', isOnline))

  const services = createFakeServices({
    apiUrl: import.meta.env.VITE_API_URL,
    WebSocket,
    clock,
    database,
    networkStatus,
    secureStorage: createFakeSecureStorage(entries),
    fileSystem: createFakeFileSystem({ entries, chooseFiles }),
    mediaPicker: { pickMedia, captureMedia },
    locale: {
      getLanguageTags: () => [...navigator.languages],
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
      usesMetricSystem: () => navigator.language !== 'en-US',
    },
    basemap: createBrowserBasemap(),
    MapView: BrowserMapView,
    DateTimePicker: BrowserDateTimePicker,
    VideoPlayer: BrowserVideoPlayer,
  })
  connectBrowserLinks(services)
  return { services, controls: { clock: clockControl, isSaved } }
}
