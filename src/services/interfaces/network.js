/** @typedef {import('./services').Unsubscribe} Unsubscribe */

/**
 * @typedef {object} HttpRequest
 * @property {string} method
 * @property {string} url
 * @property {number} timeoutMs
 * @property {Record<string, string>} [headers]
 * @property {string} [body]
 * @property {Record<string, string | { uri: string, name: string, type: string }>} [form] A multipart body.
 * @property {'text' | 'arraybuffer'} [responseType] The default is text.
 */

/**
 * @typedef {{ onOpen: () => void, onMessage: (text: string) => void, onClose: (code: number) => void }} SocketHandlers
 * @typedef {object} Transport
 * @property {(request: HttpRequest) => Promise<{ status: number, body: string | ArrayBuffer }>} sendRequest
 *   Resolves for every HTTP status, and rejects on a network failure or a timeout.
 * @property {(url: string, handlers: SocketHandlers) => { send: (text: string) => void, close: () => void }} openSocket
 */

/**
 * A hint for when to retry; a request is the only proof of a connection.
 *
 * @typedef {object} NetworkStatus
 * @property {() => boolean} isOnline
 * @property {(listener: (isOnline: boolean) => void) => Unsubscribe} onChange
 */

/**
 * `purchase` and `restore` hand the store's receipt to `verify`, which asks our server and returns `premiumUntil`.
 *
 * @typedef {{ id: 'monthly' | 'yearly', priceText: string }} Plan
 * @typedef {(purchase: { planId: string, receipt: string }) => Promise<string>} VerifyPurchase
 * @typedef {object} Billing
 * @property {() => Promise<Plan[]>} getPlans
 * @property {(plan: Plan, verify: VerifyPurchase) => Promise<string | null>} purchase Null if the rider cancels.
 * @property {(verify: VerifyPurchase) => Promise<string | null>} restore Null if there is nothing to restore.
 */

/**
 * The phone's half of push; `send` is the server's half.
 *
 * @typedef {object} Push
 * @property {() => Promise<string | null>} register The device token, or null if the rider refuses.
 * @property {(listener: (message: { link: string, isOpened: boolean }) => void) => Unsubscribe} onMessage
 */

export {}
