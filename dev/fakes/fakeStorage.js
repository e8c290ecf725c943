/** `entries` is a Map, or anything else with its `get`, `set` and `delete`. */
export function createFakeSecureStorage(entries = new Map()) {
  return {
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, value) => void entries.set(key, value),
    removeItem: async (key) => void entries.delete(key),
  }
}

/** Files are data URIs, kept in `entries` by name. `chooseFiles` stands for the system picker. */
export function createFakeFileSystem({ entries = new Map(), chooseFiles = async () => [] } = {}) {
  return {
    pickFiles: chooseFiles,
    readBytes: async ({ uri }) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
    writeTemporaryFile: async (_name, chunks) =>
      `data:text/plain;charset=utf-8,${encodeURIComponent([...chunks].join(''))}`,
    storeFile: async (sourceUri, name) => void entries.set(name, sourceUri),
    getStoredFileUri: (name) => entries.get(name),
    deleteStoredFile: async (name) => void entries.delete(name),
  }
}
