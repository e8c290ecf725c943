import { createFakePush } from '../../dev/fakes/fakeVendors'
import { flushPromises } from '../../dev/test/flushPromises'
import { startTestRuntime } from '../../dev/test/testRuntime'
import { selectIsTokenRevoked, tokenRevoked } from './auth/authSlice'
import { selectToastMessage } from './toast/toastSlice'

test('a change of the persisted state is stored with every JS timer frozen', async () => {
  const { store, services } = await startTestRuntime()

  store.dispatch(tokenRevoked())
  await flushPromises()

  const relaunchedRuntime = await startTestRuntime({ user: null, services: { database: services.database } })
  expect(selectIsTokenRevoked(relaunchedRuntime.store.getState())).toBe(true)
})

describe('a change of the persisted state on a full disk', () => {
  async function changeStateOnFullDisk() {
    const runtime = await startTestRuntime()
    await flushPromises()
    runtime.services.database.setDiskFull(true)
    runtime.store.dispatch(tokenRevoked())
    await flushPromises()
    return runtime
  }

  test('shows an error', async () => {
    const { store } = await changeStateOnFullDisk()

    expect(selectToastMessage(store.getState())).toMatch(/could not save/)
  })

  test('is stored once the disk has free space', async () => {
    const { database, clock } = (await changeStateOnFullDisk()).services

    database.setDiskFull(false)
    clock.advance(1000)
    await flushPromises()

    const relaunchedRuntime = await startTestRuntime({ user: null, services: { database } })
    expect(selectIsTokenRevoked(relaunchedRuntime.store.getState())).toBe(true)
  })
})

test('a startup task that fails is logged, and the runtime starts', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {})
  const push = {
    ...createFakePush(),
    onMessage() {
      throw new Error('push is unavailable')
    },
  }

  await startTestRuntime({ services: { push } })

  expect(logError).toHaveBeenCalledWith('the startup task startNotifications failed', expect.any(Error))
})
