jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)
// Jest has no safe-area or window events, so screens render at the size of a phone.
require('react-native').Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1 } })
