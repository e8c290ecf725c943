import { setPlatform } from '../../dev/test/nativeLibraries'

import LiveStatus from 'gustline-live-status'
import { PermissionsAndroid } from 'react-native'

import { liveStatus } from './liveStatus'

it.each([
  ['android', 33, 1],
  ['android', 32, 0],
  ['ios', '18.0', 0],
])('on %s %s, makes %i Android permission requests', async (os, version, expectedCount) => {
  setPlatform(os, version)
  const request = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted')
  LiveStatus.requestPermission.mockResolvedValue(true)
  expect(await liveStatus.requestPermission()).toBe(true)
  expect(request).toHaveBeenCalledTimes(expectedCount)
})

it('passes an alert as positional arguments, with its link as a URL', () => {
  liveStatus.showAlert({ id: 'gps', title: 'GPS lost', body: 'Still recording', link: 'counter' })
  expect(LiveStatus.showAlert).toHaveBeenCalledWith('gps', 'GPS lost', 'Still recording', 'gustline://counter')
})
