import { setPlatform } from '../../dev/test/nativeLibraries'

import { Linking } from 'react-native'

import { linking } from './linking'

it.each([
  ['android', ['+33 6 12', '(0) 7-8'], 'sms:+33612,078?body=SOS%20%26%20%231'],
  ['ios', ['+33 6 12'], 'sms:+33612&body=SOS%20%26%20%231'],
  ['ios', ['+33 6 12', '(0) 7-8'], 'sms:/open?addresses=+33612,078&body=SOS%20%26%20%231'],
])('on %s, opens the SMS composer for %j', async (os, phoneNumbers, expectedUrl) => {
  setPlatform(os)
  await linking.openSmsComposer({ phoneNumbers, body: 'SOS & #1' })
  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl)
})

it('passes on the URL of a link event', () => {
  const listener = jest.fn()
  linking.onUrl(listener)
  Linking.addEventListener.mock.lastCall[1]({ url: 'gustline://safety' })
  expect(listener).toHaveBeenCalledWith('gustline://safety')
})
