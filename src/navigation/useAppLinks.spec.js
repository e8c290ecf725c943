import { act } from '@testing-library/react-native'

import { setUpMockApi } from '../../dev/test/mockApi'
import { renderApp } from '../../dev/test/renderApp'
import { startRideOn } from '../../dev/test/testRide'
import { startSosCountdown } from '../store/safety/sosThunks'
import { navigationRef } from './RootNavigator'

setUpMockApi()

const openUrl = ({ services }, url) => act(async () => services.linking.emitUrl(url))

test('a link to the counter returns to the one that is open', async () => {
  const phone = await renderApp({ route: 'LiveCounter', prepare: startRideOn })
  await act(async () => navigationRef.navigate('Safety'))

  await openUrl(phone, 'gustline://counter')

  expect(navigationRef.getRootState().routes.map(({ name }) => name)).toEqual(['Tabs', 'LiveCounter'])
})

test('a link opens the status of an SOS', async () => {
  const phone = await renderApp({ prepare: ({ store }) => store.dispatch(startSosCountdown()) })
  await act(async () => phone.services.clock.advance(5000))

  await openUrl(phone, 'gustline://sos')

  expect(navigationRef.getCurrentRoute().name).toBe('Sos')
})

test('a link keeps the SOS screen locked', async () => {
  const phone = await renderApp({ prepare: ({ store }) => store.dispatch(startSosCountdown()) })
  await act(async () => navigationRef.navigate('Sos', { isLocked: true }))

  await openUrl(phone, 'gustline://sos')

  expect(navigationRef.getCurrentRoute().params).toEqual({ isLocked: true })
})
