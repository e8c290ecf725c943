import { signInDemoRider } from '../support/accounts'
import { captureScreen } from '../support/captureScreen'
import { expect, getApiUrl, openScreen, test } from '../support/fixtures'
import { saveShareCard } from '../support/saveShareCard'

test('linked services and the public session page', async ({ phone }) => {
  const lea = await signInDemoRider(phone)
  await openScreen(phone, 'LinkedServices')
  await expect(phone.getByText('Demo Stride')).toBeVisible()
  await captureScreen(phone, 'linked-services')

  const { items } = await lea.request('GET', `/api/riders/${lea.user.id}/sessions`)
  const session = items.find(({ visibility, jumpCount }) => visibility === 'public' && jumpCount > 0)
  await phone.goto(`${await getApiUrl(phone)}/sessions/${session.id}`)
  await captureScreen(phone, 'web-session')
  await saveShareCard(phone, 'session')
})
