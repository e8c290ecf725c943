import { act, fireEvent, screen } from '@testing-library/react-native'
import { Dimensions } from 'react-native'

import { renderApp } from '../../dev/test/renderApp'
import { setUpMockApi } from '../../dev/test/mockApi'
import { navigationRef } from './RootNavigator'

setUpMockApi()

const listRouteNames = () => navigationRef.getRootState().routes.map(({ name }) => name)

function renderSettings(width) {
  Dimensions.set({ window: { ...Dimensions.get('window'), width } })
  return renderApp({ route: 'Settings' })
}

test('a wide window opens a list with its initial detail', async () => {
  await renderSettings(768)
  expect(listRouteNames()).toEqual(['Tabs', 'Settings', 'EditProfile'])
})

test('a narrow window opens a list alone', async () => {
  await renderSettings(767)
  expect(listRouteNames()).toEqual(['Tabs', 'Settings'])
})

test('a closed initial detail stays closed', async () => {
  await renderSettings(768)
  await act(async () => navigationRef.goBack())
  expect(listRouteNames()).toEqual(['Tabs', 'Settings'])
})

test('selecting a row replaces the open detail', async () => {
  await renderSettings(768)
  await act(async () => fireEvent.press(screen.getByText('Units')))
  expect(listRouteNames()).toEqual(['Tabs', 'Settings', 'UnitSettings'])
})

test('a detail keeps its input while a full-window screen covers it', async () => {
  await renderSettings(768)
  fireEvent.changeText(screen.getByLabelText('Name'), 'Ana')
  await act(async () => navigationRef.navigate('LiveCounter'))
  await act(async () => navigationRef.goBack())
  expect(screen.getByDisplayValue('Ana')).toBeOnTheScreen()
})
