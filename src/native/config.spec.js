import { setPlatform } from '../../dev/test/nativeLibraries'

import { Platform } from 'react-native'
import Config from 'react-native-config'

import { createConfig, getReleaseApiUrl } from './config'

it.each([undefined, '', 'http://api.test'])('refuses the release API_URL %j', (apiUrl) => {
  Config.API_URL = apiUrl
  expect(getReleaseApiUrl).toThrow('API_URL')
})

it('removes a trailing slash from apiUrl', () => {
  expect(createConfig('https://api.test/').apiUrl).toBe('https://api.test')
})

it.each([
  ['android', { Release: '16', Manufacturer: 'Google', Model: 'Pixel 9' }, 'Android 16, Google Pixel 9'],
  ['ios', { systemName: 'iOS', osVersion: '18.1', interfaceIdiom: 'phone' }, 'iOS 18.1, phone'],
])('describes an %s device', (os, constants, expected) => {
  setPlatform(os)
  jest.spyOn(Platform, 'constants', 'get').mockReturnValueOnce(constants)
  expect(createConfig('https://api.test').deviceDescription).toBe(expected)
})
