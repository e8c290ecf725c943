/** Returns a function that runs `load` once and shares its promise. After a rejection, the next call runs it again. */
export function memoizeSuccess(load) {
  let promise = null
  return () =>
    (promise ??= load().catch((error) => {
      promise = null
      throw error
    }))
}
