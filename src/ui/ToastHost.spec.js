import { act, screen } from '@testing-library/react-native'
import { DeviceEventEmitter } from 'react-native'
import { Snackbar } from 'react-native-paper'

import { setUpMockApi } from '../../dev/test/mockApi'
import { renderApp } from '../../dev/test/renderApp'
import { navigationRef } from '../navigation/RootNavigator'
import { toastShown } from '../store/toast/toastSlice'

setUpMockApi()

async function showToast() {
  const { store } = await renderApp({ route: 'About' })
  await act(async () => store.dispatch(toastShown('Saved')))
}

it('dismisses the toast when another screen opens', async () => {
  await showToast()

  await act(async () => navigationRef.navigate('Paywall'))

  expect(screen.queryByText('Saved')).not.toBeOnTheScreen()
})

it('keeps the toast when its screen closes', async () => {
  await showToast()

  await act(async () => navigationRef.goBack())

  expect(screen.getByText('Saved')).toBeOnTheScreen()
})

it('moves the toast above the keyboard', async () => {
  await showToast()

  await act(async () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300, screenY: 544 } }))

  expect(screen.UNSAFE_getByType(Snackbar).props.wrapperStyle).toContainEqual({ bottom: 384 })
})
