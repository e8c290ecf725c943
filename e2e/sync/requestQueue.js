import { flushPromises } from '../../dev/test/flushPromises'

/** Holds each request until the test sends it, so that the network's timing cannot change the order of events. */
export function createRequestQueue() {
  const pendingRequests = []

  /** Resolves as soon as the oldest request has its response, before the app has handled that. */
  async function sendNext() {
    await pendingRequests.shift()?.()
  }

  return {
    sendNext,
    add: (send) => new Promise((resolve, reject) => pendingRequests.push(() => send().then(resolve, reject))),
    /** Sends requests, one at a time, until `promise` settles, and returns it. */
    async sendUntilSettled(promise) {
      const settlement = Promise.allSettled([promise]).then(() => true)
      while (!(await Promise.race([settlement, flushPromises().then(() => false)]))) await sendNext()
      return promise
    },
  }
}
