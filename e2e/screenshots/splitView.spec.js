import { signInDemoRider } from '../support/accounts'
import { captureScreen } from '../support/captureScreen'
import { expect, test } from '../support/fixtures'
import { openMapTab } from '../support/map'
import { pressButton } from '../support/pressButton'

const SMALLEST_SPLIT_VIEWPORT = { width: 768, height: 1024 }

test('lists beside their details on an upright tablet', async ({ phone }) => {
  await phone.setViewportSize(SMALLEST_SPLIT_VIEWPORT)
  await signInDemoRider(phone)
  await expect(phone.getByRole('slider')).toBeVisible()
  await captureScreen(phone, 'portrait-feed')

  await phone.getByRole('tab', { name: 'You' }).click()
  await expect(phone.getByRole('heading', { name: 'By sport' })).toBeVisible()
  await captureScreen(phone, 'portrait-you')
  await pressButton(phone, /My sessions/)
  await expect(phone.getByRole('slider')).toBeVisible()
  await captureScreen(phone, 'portrait-my-sessions')

  await phone.getByRole('button', { name: 'Back' }).first().click()
  await openMapTab(phone)
  await pressButton(phone, 'Valdevaqueros')
  await pressButton(phone, /^Valdevaqueros.+Forecast/)
  await expect(phone.getByRole('heading', { name: 'Tide' })).toBeVisible()
  await captureScreen(phone, 'portrait-map')
})
