// Globals that the app's runtime has and standalone Hermes 0.12 lacks.
globalThis.console = { log() {}, info() {}, warn() {} }
globalThis.crypto = { getRandomValues: (bytes) => bytes.fill(7) }
