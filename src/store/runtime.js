import { addListener, combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit'
import { persistReducer, persistStore } from 'redux-persist'

import { createI18n } from '../i18n/i18n'
import { baseApi } from './api/baseApi'
import { createTokenStore } from './auth/tokenStore'
import { createKeyValueStorage } from './db/keyValueStorage'
import { localApi } from './db/localApi'
import { migrateDatabase } from './db/migrateDatabase'
import { MIGRATIONS } from './db/migrations'
import { PERSISTED_SLICES, TRANSIENT_SLICES } from './slices'
import { STARTUP_TASKS } from './startupTasks'
import { showStorageError } from './toast/showStorageError'

/**
 * The third argument of every thunk. A startup task may add the process that it starts, such as `recorder`.
 *
 * @typedef {{ services: import('../services/interfaces/services').Services, i18n: import('i18next').i18n, tokenStore: object }} ThunkExtra
 */

const runtimesByServices = new WeakMap()

/**
 * Starts the part of the app that needs no screen, once per `services`: `<App>` and Android's headless task share it.
 *
 * @returns {Promise<{ store: object, persistor: object, i18n: import('i18next').i18n }>}
 */
export function startRuntime(services) {
  if (!runtimesByServices.has(services)) {
    const runtime = createRuntime(services)
    runtimesByServices.set(services, runtime)
    runtime.catch(() => runtimesByServices.delete(services))
  }
  return runtimesByServices.get(services)
}

async function createRuntime(services) {
  await migrateDatabase(services.database, MIGRATIONS)
  const i18n = createI18n()
  const store = createStore({ services, i18n, tokenStore: createTokenStore(services) })
  const persistor = await new Promise((resolve) => {
    const loadingPersistor = persistStore(store, null, () => resolve(loadingPersistor))
  })
  store.dispatch(flushOnChange(persistor))
  for (const startupTask of STARTUP_TASKS) {
    try {
      await store.dispatch(startupTask())
    } catch (error) {
      // Rejecting would make the next call start a second runtime, and a second recorder on the same ride.
      console.error(`the startup task ${startupTask.name} failed`, error)
    }
  }
  return { store, persistor, i18n }
}

// redux-persist writes on a JS timer, which does not run while an Android app is in the background.
function flushOnChange(persistor) {
  return addListener({
    predicate: (_action, state, previousState) =>
      PERSISTED_SLICES.some(({ reducerPath }) => state[reducerPath] !== previousState[reducerPath]),
    effect: () => persistor.flush(),
  })
}

function createStore(extra) {
  const onWriteFailure = () => store.dispatch(showStorageError())
  const persistConfig = {
    key: 'root',
    storage: createKeyValueStorage(extra.services, { onWriteFailure }),
    whitelist: PERSISTED_SLICES.map((slice) => slice.reducerPath),
    timeout: 0,
  }
  const store = configureStore({
    reducer: persistReducer(persistConfig, combineSlices(...PERSISTED_SLICES, ...TRANSIENT_SLICES)),
    // The two development checks walk the whole state on every action, which is too slow with a track in it.
    middleware: (getDefaults) =>
      getDefaults({ thunk: { extraArgument: extra }, immutableCheck: false, serializableCheck: false })
        .prepend(createListenerMiddleware({ extra }).middleware)
        .concat(baseApi.middleware, localApi.middleware),
    // The default batching waits for an animation frame, and a locked phone draws none.
    enhancers: (getDefaults) => getDefaults({ autoBatch: { type: 'tick' } }),
  })
  return store
}
