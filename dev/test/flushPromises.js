/** Lets pending promises, such as database writes, settle. No JS timer runs. */
export function flushPromises() {
  return new Promise(setImmediate)
}
