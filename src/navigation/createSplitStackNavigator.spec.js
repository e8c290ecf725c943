import { act, fireEvent, screen } from '@testing-library/react-native'
import { Dimensions } from 'react-native'

import { renderApp } from '../../dev/test/renderApp'
import { setUpMockApi } from '../../dev/test/mockApi'
import { navigationRef } from './RootNavigator'

setUpMockApi()

const listRouteNames = () => navigationRef.getRootState().routes.map(({ name }) => name)

const setWindowWidth = (width) => Dimensions.set({ window: { ...Dimensions.get('window'), width } })

function renderSettings(width) {
  setWindowWidth(width)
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

test('an empty detail pane describes the items of its list', async () => {
  setWindowWidth(768)
  await renderApp({ route: 'Tabs', params: { screen: 'Messages' } })
  expect(screen.getByText('Choose a conversation, or start a new one.')).toBeVisible()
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

test('a detail keeps its input when the window becomes narrow', async () => {
  await renderSettings(960)
  fireEvent.changeText(screen.getByLabelText('Name'), 'Ana')
  await act(async () => setWindowWidth(600))
  expect(screen.getByDisplayValue('Ana')).toBeVisible()
})

test('a detail keeps its input when the window becomes wide', async () => {
  await renderSettings(600)
  await act(async () => navigationRef.navigate('EditProfile'))
  fireEvent.changeText(screen.getByLabelText('Name'), 'Ana')
  await act(async () => setWindowWidth(960))
  expect(screen.getByDisplayValue('Ana')).toBeVisible()
})

test('a detail covers its list when the window becomes narrow', async () => {
  await renderSettings(960)
  await act(async () => setWindowWidth(600))
  expect(screen.queryByText('Units')).toBeNull()
})

test('closing a detail in a window that became narrow shows its list', async () => {
  await renderSettings(960)
  await act(async () => setWindowWidth(600))
  await act(async () => navigationRef.goBack())
  expect(screen.getByText('Units')).toBeVisible()
})

test('a screen opened from a detail in a window that became narrow keeps the input below it', async () => {
  await renderSettings(960)
  fireEvent.changeText(screen.getByLabelText('Name'), 'Ana')
  await act(async () => setWindowWidth(600))
  await act(async () => navigationRef.navigate('About'))
  await act(async () => navigationRef.goBack())
  expect(screen.getByDisplayValue('Ana')).toBeVisible()
})
