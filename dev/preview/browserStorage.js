import initSqlJs from 'sql.js'
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url'

import { createFakeDatabase } from '../fakes/fakeDatabase'

const SAVE_DELAY_MS = 150
const DATABASE_KEY = 'database'
const STORE_NAME = 'entries'

/** Returns the SQLite fake and a Map-like `entries` for the other fakes, both saved in IndexedDB. */
export async function openBrowserStorage() {
  const openRequest = indexedDB.open('gustline')
  openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(STORE_NAME)
  const connection = await waitForRequest(openRequest)
  const openStore = () => connection.transaction(STORE_NAME, 'readwrite').objectStore(STORE_NAME)
  const [keys, values] = await Promise.all([openStore().getAllKeys(), openStore().getAll()].map(waitForRequest))
  const cache = new Map(keys.map((key, index) => [key, values[index]]))
  const entries = {
    get: (key) => cache.get(key),
    set(key, value) {
      cache.set(key, value)
      openStore().put(value, key)
    },
    delete(key) {
      cache.delete(key)
      openStore().delete(key)
    },
  }

  const { Database } = await initSqlJs({ locateFile: () => wasmUrl })
  const sqlite = new Database(entries.get(DATABASE_KEY))
  let saveTimer = null
  // Each save copies the whole database, so commits that follow each other share one.
  const scheduleSave = () => {
    saveTimer ??= setTimeout(() => {
      saveTimer = null
      entries.set(DATABASE_KEY, sqlite.export())
    }, SAVE_DELAY_MS)
  }
  return {
    entries,
    database: createFakeDatabase(sqlite, { onCommit: scheduleSave }),
    isSaved: () => saveTimer === null,
  }
}

function waitForRequest(request) {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result)
    request.onerror = () => reject(request.error)
  })
}
