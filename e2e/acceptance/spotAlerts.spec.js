import { signUpRider } from '../support/accounts'
import { expect, openScreen, test } from '../support/fixtures'
import { pressButton } from '../support/pressButton'

const FREE_SPOTS = [
  ['los-lances', 'Los Lances'],
  ['valdevaqueros', 'Valdevaqueros'],
  ['balneario', 'Balneario'],
]

const getActiveBell = (phone) => phone.getByRole('button', { name: /^Alert from/ })

async function pressBell(phone, spotId, spotName) {
  await openScreen(phone, 'SpotDetail', { spotId })
  await expect(phone.getByRole('heading', { name: spotName, exact: true })).toBeVisible()
  await pressButton(phone, 'Alert me')
}

test('acceptance 8: a fourth bell shows a free rider the premium prompt', async ({ phone }) => {
  const rider = await signUpRider(phone)
  for (const [spotId, spotName] of FREE_SPOTS) {
    await pressBell(phone, spotId, spotName)
    await expect(getActiveBell(phone)).toBeVisible()
  }

  await pressBell(phone, 'bolonia', 'Bolonia')

  await expect(phone.getByRole('heading', { name: 'Watch more than 3 spots' })).toBeVisible()
  expect((await rider.request('GET', '/api/spot-alerts')).items).toHaveLength(3)
})

test('the fourth bell works after a purchase', async ({ phone }) => {
  const rider = await signUpRider(phone)
  for (const [spotId] of FREE_SPOTS) await rider.request('PUT', `/api/spot-alerts/${spotId}`, {})
  await pressBell(phone, 'bolonia', 'Bolonia')

  await pressButton(phone, 'Subscribe')
  await pressButton(phone, 'Done')
  await pressButton(phone, 'Alert me')

  await expect(getActiveBell(phone)).toBeVisible()
})
