/**
 * React Native's `fetch` settles through setTimeout, which stops on a locked Android phone.
 * The callbacks and the timeout of XMLHttpRequest are native.
 *
 * @type {import('../services/interfaces/network').Transport}
 */
export const transport = {
  sendRequest({ method, url, timeoutMs, headers = {}, body, form, responseType = 'text' }) {
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest()
      request.open(method, url)
      request.timeout = timeoutMs
      request.responseType = responseType
      request.withCredentials = false
      for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value)
      request.onload = () => resolve({ status: request.status, body: request.response })
      request.onerror = () => reject(new Error(`${method} request failed: network error`))
      request.ontimeout = () => reject(new Error(`${method} request timed out after ${timeoutMs} ms`))
      request.send(form ? buildFormData(form) : body)
    })
  },

  openSocket(url, { onOpen, onMessage, onClose }) {
    const socket = new WebSocket(url)
    socket.onopen = () => onOpen()
    socket.onmessage = ({ data }) => onMessage(data)
    // React Native follows every `error` event with a `close` event.
    socket.onclose = ({ code }) => onClose(code)
    return { send: (text) => socket.send(text), close: () => socket.close() }
  },
}

// React Native's FormData streams a `{ uri, name, type }` value from the file.
function buildFormData(form) {
  const formData = new FormData()
  for (const [field, value] of Object.entries(form)) formData.append(field, value)
  return formData
}
