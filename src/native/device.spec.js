import '../../dev/test/nativeLibraries'

import Clipboard from '@react-native-clipboard/clipboard'
import { activateKeepAwake } from '@sayem314/react-native-keep-awake'
import { Vibration } from 'react-native'
import { getLocales } from 'react-native-localize'

import { clipboard, keepAwake, locale, vibration } from './device'

it('lists language tags in order of preference', () => {
  getLocales.mockReturnValue([
    { languageCode: 'fr', languageTag: 'fr-CH' },
    { languageCode: 'de', languageTag: 'de-CH' },
  ])
  expect(locale.getLanguageTags()).toEqual(['fr-CH', 'de-CH'])
})

it('copies text', () => {
  clipboard.copyText('link')
  expect(Clipboard.setString).toHaveBeenCalledWith('link')
})

it('keeps the screen on', () => {
  keepAwake.activate()
  expect(activateKeepAwake).toHaveBeenCalledTimes(1)
})

it('vibrates for a duration', () => {
  vibration.vibrate(300)
  expect(Vibration.vibrate).toHaveBeenCalledWith(300)
})
