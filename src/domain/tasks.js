/**
 * A long computation, written as a generator that yields wherever it may be interrupted. It may yield its
 * progress, from 0 to 1.
 *
 * @template Result
 * @typedef {Generator<number | undefined, Result>} Task
 */

const INDEXES_PER_YIELD = 500
const TIME_SLICE_MS = 20

function visitRange(startIndex, endIndex, visitIndex) {
  for (let index = startIndex; index < endIndex; index += 1) visitIndex(index)
}

/** A Task that calls `visitIndex` for each index below `count`. */
export function* forEachIndex(count, visitIndex) {
  for (let startIndex = 0; startIndex < count; startIndex += INDEXES_PER_YIELD) {
    visitRange(startIndex, Math.min(count, startIndex + INDEXES_PER_YIELD), visitIndex)
    yield
  }
}

/** Runs `task` without interruption and returns its result. */
export function runTask(task) {
  let iteration = task.next()
  while (!iteration.done) iteration = task.next()
  return iteration.value
}

/** Runs `task` in time slices, between which the UI runs. Resolves with its result, or null once `signal` aborts. */
export async function runTaskInSlices(task, { signal, onProgress } = {}) {
  let progress = 0
  while (!signal?.aborted) {
    const sliceEndT = Date.now() + TIME_SLICE_MS
    do {
      const iteration = task.next()
      if (iteration.done) return iteration.value
      progress = iteration.value ?? progress
    } while (Date.now() < sliceEndT)
    onProgress?.(progress)
    await new Promise((resolve) => setTimeout(resolve, 0))
  }
  return null
}
