import { act, render, renderHook, screen } from '@testing-library/react-native'
import { ErrorBoundary } from 'react-error-boundary'
import { Text } from 'react-native'

import { useTaskResult } from './useTaskResult'

const STEP_MS = 30

/** A Task whose every step outlasts a time slice. */
function* countSteps(stepCount, onStep) {
  for (let step = 0; step < stepCount; step += 1) {
    onStep?.()
    jest.setSystemTime(Date.now() + STEP_MS)
    yield
  }
  return stepCount
}

const renderTask = (stepCount, onStep) =>
  renderHook((input) => useTaskResult(countSteps, input, onStep), { initialProps: stepCount })
const finishTasks = () => act(() => jest.runAllTimersAsync())

test('a long task lets the component render before it ends', async () => {
  const { result: hook } = renderTask(3)
  await act(async () => {})
  expect(hook.current.result).toBeNull()

  await finishTasks()

  expect(hook.current.result).toBe(3)
})

test('the result of an earlier input is only the latestResult', async () => {
  const { result: hook, rerender } = renderTask(3)
  await finishTasks()

  rerender(5)

  expect(hook.current).toEqual({ result: null, latestResult: 3 })
})

test('a slower task for an earlier input does not replace the result', async () => {
  const { result: hook, rerender } = renderTask(9)

  rerender(2)
  await finishTasks()

  expect(hook.current.result).toBe(2)
})

test('unmounting stops the task', async () => {
  const onStep = jest.fn()
  const { unmount } = renderTask(9, onStep)

  unmount()
  await finishTasks()

  expect(onStep).toHaveBeenCalledTimes(1)
})

test('an error of the task reaches the error boundary', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {})
  const throwError = () => {
    throw new Error('step failed')
  }
  const FailingComponent = () => useTaskResult(countSteps, 1, throwError).result
  render(
    <ErrorBoundary fallbackRender={({ error }) => <Text>{error.message}</Text>}>
      <FailingComponent />
    </ErrorBoundary>,
  )

  await finishTasks()

  expect(screen.getByText('step failed')).toBeOnTheScreen()
  consoleError.mockRestore()
})
