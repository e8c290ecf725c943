import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

/** Returns false while the app is in the background or the phone is locked. */
export function useIsAppActive() {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== 'background')
}

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener)
  return () => subscription.remove()
}
