/**
 * Everything that touches the device or the network. An entry point builds it and passes it to `<App>`.
 *
 * @typedef {object} Services
 * @property {{ apiUrl: string, appVersion: string, deviceDescription: string }} config `apiUrl` has no trailing slash.
 * @property {import('./device').Clock} clock
 * @property {import('./device').Linking} linking
 * @property {import('./device').Locale} locale
 * @property {import('./device').LiveStatus} liveStatus
 * @property {{ activate: () => void, deactivate: () => void }} keepAwake
 * @property {{ vibrate: (durationMs: number) => void }} vibration
 * @property {{ copyText: (text: string) => void }} clipboard
 * @property {import('./positioning').Location} location
 * @property {import('./positioning').Sensors} sensors
 * @property {import('./storage').Database} database
 * @property {import('./storage').SecureStorage} secureStorage
 * @property {import('./storage').FileSystem} fileSystem
 * @property {import('./storage').MediaPicker} mediaPicker
 * @property {import('./storage').ShareSheet} shareSheet
 * @property {import('./network').Transport} transport
 * @property {import('./network').NetworkStatus} networkStatus
 * @property {import('./network').Billing | null} billing Null in a build without a vendor.
 * @property {import('./network').Push | null} push Null in a build without a vendor.
 * @property {import('./components').Basemap} basemap
 * @property {import('react').ComponentType<import('./components').MapViewProps>} MapView
 * @property {import('react').ComponentType<import('./components').VideoPlayerProps>} VideoPlayer
 * @property {import('react').ComponentType<import('./components').DateTimePickerProps>} DateTimePicker
 */

/** @typedef {() => void} Unsubscribe */

export {}
