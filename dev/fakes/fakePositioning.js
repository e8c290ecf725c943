import { createEmitter } from './createEmitter'

/** `promptResult` is what the rider answers to the system prompt. `emitFix` stands for the receiver. */
export function createFakeLocation({ permission = 'undetermined', promptResult = 'granted' } = {}) {
  const fixes = createEmitter()
  const state = { permission, promptResult, isTracking: false, currentFix: null, storedFixes: [] }
  return {
    getPermission: async () => state.permission,
    async requestPermission() {
      if (state.permission === 'undetermined') state.permission = state.promptResult
      return state.permission
    },
    getCurrentFix: async () => (state.permission === 'granted' ? state.currentFix : null),
    startTracking: async () => void (state.isTracking = true),
    stopTracking: async () => void (state.isTracking = false),
    onFix: fixes.subscribe,
    readStoredFixes: async (afterT) => state.storedFixes.filter((fix) => fix.t > afterT),
    clearStoredFixes: async () => void (state.storedFixes = []),

    state,
    emitFix(fix) {
      state.currentFix = fix
      if (!state.isTracking) return
      state.storedFixes.push(fix)
      fixes.emit(fix)
    },
  }
}

export function createFakeSensors() {
  const accelerations = createEmitter()
  const pressures = createEmitter()
  return {
    onAcceleration: accelerations.subscribe,
    onPressure: pressures.subscribe,

    emitAcceleration: accelerations.emit,
    emitPressure: pressures.emit,
  }
}
