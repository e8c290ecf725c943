import { flushPromises } from '../../../dev/test/flushPromises'
import { setUpMockApi } from '../../../dev/test/mockApi'
import { startTestRuntime, TEST_USER } from '../../../dev/test/testRuntime'
import { signedIn, tokenRevoked } from '../auth/authSlice'
import { createRetryLoop } from './createRetryLoop'

setUpMockApi()

async function startLoop(runAttempt) {
  const { store, services } = await startTestRuntime()
  const { wake } = store.dispatch(createRetryLoop({ runAttempt }))
  await flushPromises()
  return { store, services, wake }
}

test('the delay doubles after each failure', async () => {
  const runAttempt = jest.fn(async () => false)
  const { services } = await startLoop(runAttempt)
  const attemptSeconds = []

  for (let second = 1; second <= 15; second++) {
    runAttempt.mockClear()
    services.clock.advance(1000)
    await flushPromises()
    if (runAttempt.mock.calls.length > 0) attemptSeconds.push(second)
  }

  expect(attemptSeconds).toEqual([2, 6, 14])
})

test('a reconnection retries at once', async () => {
  const runAttempt = jest.fn(async () => false)
  const { services } = await startLoop(runAttempt)

  services.networkStatus.setOnline(true)
  await flushPromises()

  expect(runAttempt).toHaveBeenCalledTimes(2)
})

test('wakes during an attempt cause one more attempt after it', async () => {
  let finishAttempt
  const runAttempt = jest.fn().mockReturnValueOnce(new Promise((resolve) => (finishAttempt = resolve)))
  const { wake } = await startLoop(runAttempt)

  const wakes = Promise.all([wake(), wake()])
  await flushPromises()
  expect(runAttempt).toHaveBeenCalledTimes(1)
  finishAttempt()
  await wakes

  expect(runAttempt).toHaveBeenCalledTimes(2)
})

test('after a 401 nothing runs until the next sign-in', async () => {
  const runAttempt = jest.fn()
  const { store, wake } = await startLoop(runAttempt)
  runAttempt.mockClear()

  store.dispatch(tokenRevoked())
  expect(await wake()).toBe(false)
  store.dispatch(signedIn(TEST_USER))
  await flushPromises()

  expect(runAttempt.mock.calls).toEqual([[TEST_USER.id]])
})
