import { createFakeNetworkStatus, createFakeTransport } from '../../dev/fakes/fakeNetwork'
import { createFakeSecureStorage } from '../../dev/fakes/fakeStorage'
import { createTestDatabase, createTestServices, TEST_START_T } from '../../dev/test/testServices'
import { runSessionMutation, runSessionQuery } from '../../dev/test/testSessions'
import { selectUserId } from '../../src/store/auth/authSlice'
import { completeSignIn } from '../../src/store/auth/authThunks'
import { startRuntime } from '../../src/store/runtime'
import { querySessions } from '../../src/store/sessions/sessionRows'
import { syncNow } from '../../src/store/sync/syncThunks'

/**
 * The real app without its screens, signed in as `rider`. A test can replace `interceptRequest(request, send)` to
 * inject network faults, and `onCommit(statements)` to observe the disk.
 */
export async function startPhone(server, rider) {
  const database = await createTestDatabase()
  const secureStorage = createFakeSecureStorage()
  let app

  const phone = {
    database,
    interceptRequest: (request, send) => send(request),
    onCommit() {},

    getServices: () => app.services,
    getState: () => app.store.getState(),
    dispatch: (action) => app.store.dispatch(action),
    isAlive: () => app.isAlive,
    setOnline: (isOnline) => app.services.networkStatus.setOnline(isOnline),
    /** Resolves when `promise` does, or as soon as the app is killed. */
    waitUnlessKilled: (promise) => Promise.race([promise, app.killed]),
    sync: () => phone.waitUnlessKilled(phone.dispatch(syncNow())),
    getStore: () => app.store,
    mutate: (name, argument) => runSessionMutation(app.store, name, argument),
    query: (name, argument) => runSessionQuery(app.store, name, argument),
    listSessions: () => querySessions({ database, userId: selectUserId(phone.getState()) }, '1 ORDER BY start_at, id'),

    async signIn({ user, tokens }) {
      const { store, persistor } = app
      await phone.waitUnlessKilled(store.dispatch(completeSignIn({ user, tokens })).then(persistor.flush))
    },
    kill: () => app.kill(),
    async launch() {
      app?.kill()
      const startT = app?.services.clock.now() ?? TEST_START_T
      app = createApp()
      await phone.waitUnlessKilled(launchApp(app, phone, { apiUrl: server.url, secureStorage, startT }))
    },
  }
  await phone.launch()
  await phone.signIn(rider)
  await phone.sync()
  return phone
}

function createApp() {
  const app = { isAlive: true }
  app.killed = new Promise((resolve) => {
    app.kill = () => {
      app.isAlive = false
      resolve()
    }
  })
  return app
}

/** Once the app is killed, its calls to the disk, the keychain and the network never happen and never return. */
async function launchApp(app, phone, { apiUrl, secureStorage, startT }) {
  const waitForever = () => new Promise(() => {})
  const guardCall =
    (call) =>
    (...parameters) =>
      app.isAlive ? call(...parameters).finally(() => app.isAlive || waitForever()) : waitForever()
  const guardService = (service) =>
    Object.fromEntries(Object.entries(service).map(([name, call]) => [name, guardCall(call)]))

  const networkStatus = createFakeNetworkStatus()
  const { sendRequest, openSocket } = createFakeTransport(networkStatus)
  app.services = await createTestServices({
    apiUrl,
    startT,
    networkStatus,
    secureStorage: guardService(secureStorage),
    transport: { openSocket, sendRequest: guardCall(async (request) => phone.interceptRequest(request, sendRequest)) },
    database: guardService({
      query: phone.database.query,
      async executeBatch(statements) {
        await phone.database.executeBatch(statements)
        phone.onCommit(statements)
      },
    }),
  })
  Object.assign(app, await startRuntime(app.services))
}
