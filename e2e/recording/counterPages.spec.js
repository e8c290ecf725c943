import { signUpRider } from '../support/accounts'
import { expect, test } from '../support/fixtures'
import { pressButton } from '../support/pressButton'
import { advanceTime, startRide, stopClock } from '../support/rides'

const getPageTab = (phone, name) => phone.getByRole('tab', { name, exact: true }).last()

async function swipeLeft(phone) {
  const { width, height } = phone.viewportSize()
  await phone.mouse.move(width * 0.9, height * 0.4)
  await phone.mouse.down()
  await phone.mouse.move(width * 0.1, height * 0.4, { steps: 10 })
  await phone.mouse.up()
}

test.beforeEach(async ({ phone }) => {
  await signUpRider(phone)
  await stopClock(phone)
  await startRide(phone)
  await advanceTime(phone, 60)
})

test('swipes lead from the numbers over the map to the jumps', async ({ phone }) => {
  await swipeLeft(phone)
  await expect(phone.getByRole('button', { name: 'Move and zoom the map' })).toBeInViewport({ ratio: 1 })

  await swipeLeft(phone)

  await expect(getPageTab(phone, 'Jumps')).toHaveAttribute('aria-selected', 'true')
})

test('a locked counter ignores a swipe', async ({ phone }) => {
  await pressButton(phone, 'Lock the screen')

  await swipeLeft(phone)

  await expect(getPageTab(phone, 'Numbers')).toHaveAttribute('aria-selected', 'true')
})
