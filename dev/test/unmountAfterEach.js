import { cleanupAsync } from '@testing-library/react-native/pure'

// The library's own cleanup first yields to the event loop, where a pending response would update a screen outside act.
afterEach(cleanupAsync)
