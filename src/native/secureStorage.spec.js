import '../../dev/test/nativeLibraries'

import RNFS from 'react-native-fs'
import * as Keychain from 'react-native-keychain'

import { createSecureStorage } from './secureStorage'

beforeEach(() => void RNFS.exists.mockResolvedValue(true))

it.each([
  [{ service: 'tokens', username: 'tokens', password: 'secret' }, 'secret'],
  [false, null],
])('reads %j as %j', async (credentials, expected) => {
  Keychain.getGenericPassword.mockResolvedValue(credentials)
  expect(await createSecureStorage().getItem('tokens')).toBe(expected)
})

it('does not report a failed read as an absent item', async () => {
  Keychain.getGenericPassword.mockRejectedValue(new Error('keystore unavailable'))
  await expect(createSecureStorage().getItem('tokens')).rejects.toThrow('keystore unavailable')
})

it('stores an item that is readable while the phone is locked', async () => {
  Keychain.setGenericPassword.mockResolvedValue({ service: 'tokens', storage: 'keychain' })
  await createSecureStorage().setItem('tokens', 'secret')
  const options = { service: 'tokens', accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly' }
  expect(Keychain.setGenericPassword).toHaveBeenCalledWith('tokens', 'secret', options)
})

it.each([
  ['clears the keychain on a fresh install', false, [[{ service: 'tokens' }]]],
  ['keeps the keychain on a later launch', true, []],
])('%s', async (_description, hasMarker, expectedResets) => {
  RNFS.exists.mockResolvedValue(hasMarker)
  Keychain.getAllGenericPasswordServices.mockResolvedValue(['tokens'])
  await createSecureStorage().getItem('tokens')
  expect(Keychain.resetGenericPassword.mock.calls).toEqual(expectedResets)
})
