import { AppState, Linking, Platform } from 'react-native'

/** @type {import('../services/interfaces/device').Linking} */
export const linking = {
  openUrl: (url) => Linking.openURL(url),
  isAppActive: () => AppState.currentState === 'active',
  openSmsComposer: (sms) => Linking.openURL(buildSmsUrl(sms)),
  openSettings: () => Linking.openSettings(),
  getInitialUrl: () => Linking.getInitialURL(),
  onUrl(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url))
    return () => subscription.remove()
  },
}

// Apple documents neither a body nor several recipients; the iOS forms are common practice.
function buildSmsUrl({ phoneNumbers, body }) {
  const recipients = phoneNumbers.map((phoneNumber) => phoneNumber.replace(/[^\d+]/g, '')).join(',')
  const bodyParameter = `body=${encodeURIComponent(body)}`
  if (Platform.OS === 'android') return `sms:${recipients}?${bodyParameter}`
  if (phoneNumbers.length > 1) return `sms:/open?addresses=${recipients}&${bodyParameter}`
  return `sms:${recipients}&${bodyParameter}`
}
