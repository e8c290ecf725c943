import NetInfo from '@react-native-community/netinfo'

/** @returns {import('../services/interfaces/network').NetworkStatus} */
export function createNetworkStatus() {
  const listeners = new Set()
  let isOnline = true

  // The reachability probe would call a third party's server, on JS timers.
  NetInfo.configure({ reachabilityShouldRun: () => false })
  NetInfo.addEventListener(({ isConnected }) => {
    // Null means unknown, which is worth a request.
    const isNowOnline = isConnected !== false
    if (isNowOnline === isOnline) return
    isOnline = isNowOnline
    for (const listener of [...listeners]) listener(isOnline)
  })

  return {
    isOnline: () => isOnline,
    onChange(listener) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
  }
}
