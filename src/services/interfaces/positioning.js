/** @typedef {import('./services').Unsubscribe} Unsubscribe */

/**
 * @typedef {object} Fix
 * @property {number} t Epoch milliseconds.
 * @property {number} lat
 * @property {number} lon
 * @property {number} accuracyM Never negative.
 * @property {number | null} altM
 * @property {number | null} speedMs The receiver's speed.
 * @property {number | null} batteryLevel From 0 to 1.
 */

/** @typedef {'undetermined' | 'granted' | 'approximate' | 'denied' | 'disabled'} LocationPermission */

/**
 * @typedef {object} Location
 * @property {() => Promise<LocationPermission>} getPermission Shows no prompt.
 * @property {() => Promise<LocationPermission>} requestPermission
 * @property {() => Promise<Fix | null>} getCurrentFix One fix without tracking; null on a timeout or a refusal.
 * @property {(notification: { title: string, text: string }) => Promise<void>} startTracking 1 Hz, screen locked too.
 * @property {() => Promise<void>} stopTracking
 * @property {(listener: (fix: Fix) => void) => Unsubscribe} onFix
 * @property {(afterT: number) => Promise<Fix[]>} readStoredFixes What the library kept while tracking, oldest first.
 * @property {() => Promise<void>} clearStoredFixes
 */

/**
 * A sensor that the phone lacks never calls its listener. `t` is the sensor's timestamp in epoch milliseconds.
 *
 * @typedef {object} Sensors
 * @property {(listener: (sample: { t: number, magnitudeG: number }) => void) => Unsubscribe} onAcceleration 50 Hz.
 * @property {(listener: (sample: { t: number, pressureHpa: number }) => void) => Unsubscribe} onPressure 1 Hz.
 */

export {}
