import { writeFileSync } from 'node:fs'

import { signInDemoRider } from '../support/accounts'
import { captureScreen } from '../support/captureScreen'
import { expect, getApiUrl, openScreen, test } from '../support/fixtures'

test('linked services and the public session page', async ({ phone }) => {
  const lea = await signInDemoRider(phone)
  await openScreen(phone, 'LinkedServices')
  await expect(phone.getByText('Demo Stride')).toBeVisible()
  await captureScreen(phone, 'linked-services')

  const { items } = await lea.request('GET', `/api/riders/${lea.user.id}/sessions`)
  const session = items.find(({ visibility, jumpCount }) => visibility === 'public' && jumpCount > 0)
  const url = `${await getApiUrl(phone)}/sessions/${session.id}`
  await phone.goto(url)
  await captureScreen(phone, 'web-session')
  const card = await phone.request.get(`${url}/card.png`)
  writeFileSync(`screenshots/${test.info().project.name}/web-session-card.png`, await card.body())
})
