/**
 * Where the bundled map files are, as MapLibre URLs.
 *
 * @typedef {object} Basemap
 * @property {() => Promise<{ worldUrl: string, glyphsUrl: string }>} getUrls
 */

/**
 * Positions are `[lon, lat]`, and bounds `[west, south, east, north]`, with east above 180 across the antimeridian.
 *
 * @typedef {{ top: number, right: number, bottom: number, left: number }} Padding
 * @typedef {{ center: number[], zoom?: number } | { bounds: number[], padding: Padding, maxZoom: number }} Camera
 * @typedef {{ id: string, position: number[], anchor: 'center' | 'bottom', element: import('react').ReactElement, onPress?: () => void }} Marker
 *   The native map may take a touch before `element` does, and then calls `onPress`.
 * @typedef {object} MapViewProps
 * @property {object} mapStyle A style-spec document that rarely changes.
 * @property {Record<string, object>} sources Style-spec `geojson` and `image` sources by id. An image needs an http(s) URL.
 * @property {object[]} layers Style-spec layers of those sources, bottom first. One with `beforeId` goes below that layer of `mapStyle`.
 * @property {Marker[]} markers React Native views pinned to positions, bottom first. iOS chooses its own order.
 * @property {Camera} camera The map moves whenever this is a new object.
 * @property {boolean} isInteractive
 * @property {(event: { position: number[], features: object[] }) => void} [onPress] Features come from `layers`.
 * @property {(viewport: { center: number[], zoom: number, bounds: number[], isUserGesture: boolean }) => void} [onViewportChange]
 * @property {object} [style]
 */

/** @typedef {{ uri: string, style?: object, onError: () => void }} VideoPlayerProps */

/**
 * @typedef {object} DateTimePickerProps
 * @property {boolean} isVisible
 * @property {'date' | 'time'} mode
 * @property {Date} date
 * @property {Date} [maximumDate]
 * @property {string} locale
 * @property {string} confirmLabel
 * @property {string} cancelLabel
 * @property {(date: Date) => void} onConfirm
 * @property {() => void} onCancel
 */

export {}
