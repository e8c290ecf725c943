import { signUpRider } from '../support/accounts'
import { expect, openScreen, test } from '../support/fixtures'
import { pressButton } from '../support/pressButton'

async function pressBell(phone, spotId, spotName) {
  await openScreen(phone, 'SpotDetail', { spotId })
  await expect(phone.getByRole('heading', { name: spotName, exact: true })).toBeVisible()
  await pressButton(phone, 'Alert me')
}

test('acceptance 8: a fourth bell shows a free rider the premium prompt', async ({ phone }) => {
  const rider = await signUpRider(phone)
  const bell = phone.getByRole('button', { name: /^Alert from/ })
  for (const [spotId, spotName] of [
    ['los-lances', 'Los Lances'],
    ['valdevaqueros', 'Valdevaqueros'],
    ['balneario', 'Balneario'],
  ]) {
    await pressBell(phone, spotId, spotName)
    await expect(bell).toBeVisible()
  }

  await pressBell(phone, 'bolonia', 'Bolonia')

  await expect(phone.getByRole('heading', { name: 'Watch more than 3 spots' })).toBeVisible()
  expect((await rider.request('GET', '/api/spot-alerts')).items).toHaveLength(3)

  await test.step('the fourth bell works after a purchase', async () => {
    await pressButton(phone, 'Subscribe')
    await pressButton(phone, 'Done')
    await pressButton(phone, 'Alert me')
    await expect(bell).toBeVisible()
  })
})
