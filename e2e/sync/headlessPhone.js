import { createFakeNetworkStatus, createFakeTransport } from '../../dev/fakes/fakeNetwork'
import { createFakeLocation } from '../../dev/fakes/fakePositioning'
import { createFakeSecureStorage } from '../../dev/fakes/fakeStorage'
import { flushPromises } from '../../dev/test/flushPromises'
import { createTestDatabase, createTestServices, TEST_START_T } from '../../dev/test/testServices'
import { runSessionMutation, runSessionQuery } from '../../dev/test/testSessions'
import { selectUserId } from '../../src/store/auth/authSlice'
import { completeSignIn } from '../../src/store/auth/authThunks'
import { startRuntime } from '../../src/store/runtime'
import { querySessions } from '../../src/store/sessions/sessionRows'
import { syncNow } from '../../src/store/sync/syncThunks'

/**
 * The real app without its screens, signed in as `rider`. A test can replace `interceptRequest(request, send)` to
 * inject network faults, `waitForDatabase()` to delay a call to the disk, and `onCommit(statements)` to observe it.
 */
export async function startPhone(server, rider) {
  const database = await createTestDatabase()
  const secureStorage = createFakeSecureStorage()
  let app

  const phone = {
    database,
    interceptRequest: (request, send) => send(request),
    async waitForDatabase() {},
    onCommit() {},
    requestsInFlight: new Set(),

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
    async waitUntilIdle() {
      do await Promise.allSettled(phone.requestsInFlight).then(flushPromises)
      while (phone.requestsInFlight.size > 0)
    },
    kill: () => app.kill(),
    async launch() {
      app?.kill()
      const startT = app?.services.clock.now() ?? TEST_START_T
      // The location library's state outlives the process.
      const location = createFakeLocation()
      if (app) Object.assign(location.state, structuredClone(app.services.location.state))
      app = createApp()
      await phone.waitUnlessKilled(launchApp(app, phone, { apiUrl: server.url, secureStorage, location, startT }))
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
async function launchApp(app, phone, { apiUrl, secureStorage, location, startT }) {
  const waitForever = () => new Promise(() => {})
  const guardCall =
    (call) =>
    (...parameters) =>
      app.isAlive ? call(...parameters).finally(() => app.isAlive || waitForever()) : waitForever()
  const guardService = (service) =>
    Object.fromEntries(Object.entries(service).map(([name, call]) => [name, guardCall(call)]))

  // Like the phone's SQLite connection, it runs the calls in order.
  let lastDatabaseCall = Promise.resolve()
  const queueDatabaseCall =
    (call) =>
    (...parameters) => {
      const result = lastDatabaseCall.then(phone.waitForDatabase).then(() => guardCall(call)(...parameters))
      lastDatabaseCall = result.catch(() => {})
      return result
    }

  const networkStatus = createFakeNetworkStatus()
  const transport = createFakeTransport(networkStatus)
  async function sendRequest(request) {
    const response = phone.interceptRequest(request, transport.sendRequest)
    phone.requestsInFlight.add(response)
    try {
      return await response
    } finally {
      phone.requestsInFlight.delete(response)
    }
  }

  app.services = await createTestServices({
    apiUrl,
    startT,
    location,
    networkStatus,
    secureStorage: guardService(secureStorage),
    transport: { ...transport, sendRequest: guardCall(sendRequest) },
    database: {
      query: queueDatabaseCall(phone.database.query),
      executeBatch: queueDatabaseCall(async (statements) => {
        await phone.database.executeBatch(statements)
        phone.onCommit(statements)
      }),
    },
  })
  Object.assign(app, await startRuntime(app.services))
}
