/** @typedef {import('./services').Unsubscribe} Unsubscribe */

/**
 * JS timers stop on a locked Android phone, so work that must go on there is driven by `onTick`.
 *
 * @typedef {object} Clock
 * @property {() => number} now Epoch milliseconds.
 * @property {() => number} getUptimeMs Monotonic: it counts through sleep, and setting the phone's clock does not change it.
 * @property {(listener: () => void) => Unsubscribe} onTick Calls `listener` about once a second.
 * @property {() => Unsubscribe} keepTicking Keeps ticks coming with the screen locked (a wake lock) until released.
 */

/**
 * @typedef {object} Linking
 * @property {(url: string) => Promise<void>} openUrl Rejects if no app handles `url`.
 * @property {() => boolean} isAppActive False in the background or with the screen locked, when opening an app can fail silently.
 * @property {(sms: { phoneNumbers: string[], body: string }) => Promise<void>} openSmsComposer
 * @property {() => Promise<void>} openSettings Opens the app's page in the system settings.
 * @property {() => Promise<string | null>} getInitialUrl
 * @property {(listener: (url: string) => void) => Unsubscribe} onUrl
 */

/**
 * @typedef {object} Locale
 * @property {() => string[]} getLanguageTags BCP 47 tags, most preferred first.
 * @property {() => string} getTimeZone An IANA name.
 * @property {() => boolean} usesMetricSystem
 */

/**
 * What the lock screen shows. All text arrives translated and in the rider's units.
 *
 * @typedef {object} LiveStatusContent
 * @property {string} sportName
 * @property {string} stateText For example "Recording" or "Paused".
 * @property {boolean} isPaused
 * @property {number} movingSec The system counts on from this value while `isPaused` is false.
 * @property {string} timeLabel
 * @property {string} distanceLabel
 * @property {string} distanceText
 * @property {string} speedLabel
 * @property {string} speedText A speed or a pace, with its unit.
 */

/**
 * @typedef {object} LiveStatus
 * @property {() => Promise<boolean>} requestPermission Asks to post notifications; recording works without.
 * @property {(content: LiveStatusContent) => void} show Starts or updates the Live Activity or ongoing notification.
 * @property {() => void} hide
 * @property {(alert: { id: string, title: string, body: string, link: string }) => void} showAlert Posts a local
 *   notification. A tap on it opens `link`, an app link such as `spots/<id>`.
 * @property {(id: string) => void} dismissAlert
 */

export {}
