// Globals that the app's runtime has and standalone Hermes 0.12 lacks.
globalThis.crypto = { getRandomValues: (bytes) => bytes.fill(7) }
globalThis.console = { log: print }
globalThis.performance = { now: Date.now }
globalThis.Intl = {
  NumberFormat: class {
    format = String
    resolvedOptions = () => ({ locale: 'en' })
  },
}
globalThis.TextEncoder = class {
  encode(text) {
    return Uint8Array.from(unescape(encodeURIComponent(text)), (character) => character.charCodeAt(0))
  }
}
Object.defineProperty(Array.prototype, 'at', {
  value(index) {
    return this[index < 0 ? this.length + index : index]
  },
})
