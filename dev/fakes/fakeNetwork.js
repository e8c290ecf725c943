import { createEmitter } from './createEmitter'

const ABNORMAL_CLOSE_CODE = 1006

export function createFakeNetworkStatus(isInitiallyOnline = true) {
  const changes = createEmitter()
  let isOnline = isInitiallyOnline
  return {
    isOnline: () => isOnline,
    onChange: changes.subscribe,

    setOnline(value) {
      isOnline = value
      changes.emit(value)
    },
  }
}

/** Real HTTP and sockets that obey the fake airplane mode. Without a `WebSocket` class, sockets never open. */
export function createFakeTransport(networkStatus, WebSocket) {
  return {
    async sendRequest({ url, method, headers, body, form, responseType, timeoutMs }) {
      if (!networkStatus.isOnline()) throw new Error('network request failed: airplane mode is on')
      const signal = AbortSignal.timeout(timeoutMs)
      const response = await fetch(url, { method, headers, signal, body: form ? await buildFormData(form) : body })
      return {
        status: response.status,
        body: await (responseType === 'arraybuffer' ? response.arrayBuffer() : response.text()),
      }
    },

    openSocket(url, { onOpen, onMessage, onClose }) {
      if (!WebSocket || !networkStatus.isOnline()) {
        queueMicrotask(() => onClose(ABNORMAL_CLOSE_CODE))
        return { send() {}, close() {} }
      }
      const socket = new WebSocket(url)
      const unsubscribe = networkStatus.onChange((isOnline) => isOnline || socket.close())
      socket.onopen = onOpen
      socket.onmessage = (event) => onMessage(event.data)
      socket.onclose = (event) => {
        unsubscribe()
        onClose(event.code)
      }
      return { send: (text) => socket.send(text), close: () => socket.close() }
    },
  }
}

async function buildFormData(form) {
  const formData = new FormData()
  for (const [field, value] of Object.entries(form)) {
    if (typeof value === 'string') formData.append(field, value)
    else formData.append(field, await (await fetch(value.uri)).blob(), value.name)
  }
  return formData
}
