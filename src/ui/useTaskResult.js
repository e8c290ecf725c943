import { useEffect, useState } from 'react'

import { runTaskInSlices } from '../domain/tasks'

/**
 * Runs the Task `createTask(input, option)` in time slices, and again when an argument changes. Without `input`,
 * nothing runs. `result` is null until the Task for the current arguments ends, whereas `latestResult` keeps that of
 * earlier arguments meanwhile. An error of the Task is thrown to the error boundary.
 */
export function useTaskResult(createTask, input, option) {
  const [outcome, setOutcome] = useState({ result: null })
  useEffect(() => {
    if (!input) return undefined
    const abortController = new AbortController()
    const { signal } = abortController
    const settle = (fields) => !signal.aborted && setOutcome({ createTask, input, option, ...fields })
    runTaskInSlices(createTask(input, option), { signal }).then(
      (result) => settle({ result }),
      (error) => settle({ error }),
    )
    return () => abortController.abort()
  }, [createTask, input, option])

  if (outcome.error) throw outcome.error
  const isCurrent = outcome.createTask === createTask && outcome.input === input && outcome.option === option
  return { result: isCurrent ? outcome.result : null, latestResult: input ? outcome.result : null }
}
