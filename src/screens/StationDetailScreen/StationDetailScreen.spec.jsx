import { act, fireEvent, screen } from '@testing-library/react-native'
import { StyleSheet } from 'react-native'

import { setUpMockApi } from '../../../dev/test/mockApi'
import { renderApp } from '../../../dev/test/renderApp'
import { buildTestReading, TEST_STATION } from '../../../dev/test/testSpots'

const api = setUpMockApi()

async function openStation(changes) {
  api.respond('get', '/api/stations/harbour', { ...TEST_STATION, ...changes })
  await renderApp({ route: 'StationDetail', params: { stationId: 'harbour' } })
  await screen.findByText('Source: Harbour office')
}

it('shows the wind, gust, temperature and altitude', async () => {
  await openStation()

  expect(screen.getByText('26 kn')).toBeOnTheScreen()
  for (const label of ['Gusts 33 kn', 'Air temp. 17 °C', 'Altitude 12 m']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen()
  }
})

it('does not call a reading of over 30 minutes the wind now', async () => {
  await openStation({ latest: buildTestReading(31) })

  expect(screen.getByText(/^Last reading 31/)).toBeOnTheScreen()
})

it('greys out the gusts of a stale reading like its wind', async () => {
  await openStation({ latest: buildTestReading(31) })

  const { color } = StyleSheet.flatten(screen.getByText('26 kn').props.style)
  expect(screen.getByText('33 kn')).toHaveStyle({ color })
})

it('shows no data for a silent station', async () => {
  await openStation({ latest: null, history: [] })

  expect(screen.getByText('No data')).toBeOnTheScreen()
})

it('offers premium for the first 24 of the 48 hours', async () => {
  await openStation()

  await act(async () => fireEvent.press(screen.getByText('See all 48 hours with Premium')))

  expect(await screen.findByText('See two full days of wind')).toBeOnTheScreen()
})

it('lets a screen reader step through the history', async () => {
  await openStation()

  fireEvent(screen.getByRole('slider'), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } })

  expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: 'Wed 13:00 · 12 kn E · gusts 33' })
})
