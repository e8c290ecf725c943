import '../../dev/test/nativeLibraries'

import NetInfo from '@react-native-community/netinfo'

import { createNetworkStatus } from './networkStatus'

it('reports only changes, and treats an unknown state as online', () => {
  const listener = jest.fn()
  createNetworkStatus().onChange(listener)
  const [emitState] = NetInfo.addEventListener.mock.lastCall
  for (const isConnected of [true, false, false, null]) emitState({ isConnected })
  expect(listener.mock.calls).toEqual([[false], [true]])
})

it('disables the reachability probe', () => {
  createNetworkStatus()
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false)
})
