import { signInDemoRider, signUpRider } from '../support/accounts'
import { expect, restartApp, test } from '../support/fixtures'
import { openMapTab } from '../support/map'

test('finds a misspelled spot and opens it', async ({ phone }) => {
  await signUpRider(phone)
  await openMapTab(phone)
  await phone.getByRole('button', { name: 'Find a spot' }).click()
  await phone.getByRole('searchbox').fill('váldevaqeros')
  await phone.getByRole('button', { name: /^Valdevaqueros.*Tarifa/ }).click()
  await expect(phone.getByRole('heading', { name: 'Valdevaqueros' })).toBeVisible()
})

test('shows the forecast for the home region', async ({ phone }) => {
  await signUpRider(phone)
  await openMapTab(phone)
  await phone.getByRole('button', { name: 'Find a spot' }).click()
  await phone.getByRole('radio', { name: 'Forecast' }).click()
  await expect(phone.getByRole('group', { name: /^\d\d:00, \d+ kn/ }).first()).toBeVisible()
})

test('loads the image of the wind map', async ({ phone }) => {
  await signInDemoRider(phone)
  await openMapTab(phone)
  const imageResponse = phone.waitForResponse((response) => /wind-map.*\.png/.test(response.url()))
  await phone.getByRole('checkbox', { name: 'Wind map' }).click()
  expect((await imageResponse).status()).toBe(200)
})

test('keeps the wind map on after a restart', async ({ phone }) => {
  await signInDemoRider(phone)
  await openMapTab(phone)
  await phone.getByRole('checkbox', { name: 'Wind map' }).click()
  await restartApp(phone)
  await openMapTab(phone)
  await expect(phone.getByRole('slider', { name: 'Forecast time' })).toBeVisible()
})
