// Fails a test that calls console.error or console.warn. A test that expects a call mocks that method with jest.spyOn.
import { format } from 'node:util'

const unexpectedCalls = []

beforeEach(() => {
  for (const method of ['error', 'warn']) {
    console[method] = (...args) => unexpectedCalls.push(new Error(`unexpected console.${method}: ${format(...args)}`))
  }
})

afterEach(() => {
  const [firstCall] = unexpectedCalls.splice(0)
  if (firstCall) throw firstCall
})
