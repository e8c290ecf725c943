import { screen } from '@testing-library/react-native'

import { setUpMockApi } from '../../../dev/test/mockApi'
import { pressButton } from '../../../dev/test/pressControls'
import { renderApp } from '../../../dev/test/renderApp'

setUpMockApi()

it('shows the licence of the coastlines without the network', async () => {
  await renderApp({ route: 'About' })

  await pressButton(/^World coastlines/)

  expect(await screen.findByRole('heading', { name: /^GNU LESSER GENERAL PUBLIC LICENSE/ })).toBeOnTheScreen()
})
