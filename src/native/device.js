import Clipboard from '@react-native-clipboard/clipboard'
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake'
import { Vibration } from 'react-native'
import { getLocales, getTimeZone, usesMetricSystem } from 'react-native-localize'

export const clipboard = { copyText: (text) => Clipboard.setString(text) }

export const keepAwake = { activate: activateKeepAwake, deactivate: deactivateKeepAwake }

/** iOS ignores `durationMs` and vibrates for about 400 ms. */
export const vibration = { vibrate: (durationMs) => Vibration.vibrate(durationMs) }

/** @type {import('../services/interfaces/device').Locale} */
export const locale = {
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
  getTimeZone,
  usesMetricSystem,
}
