import { act, render, waitFor } from '@testing-library/react-native'
import { View } from 'react-native'

import { App } from '../../src/App'
import { navigationRef } from '../../src/navigation/RootNavigator'
import { startTestRuntime } from './testRuntime'

// Each renders a view that holds its props, so that a test can read them and fire their events.
const COMPONENT_FAKES = {
  MapView: (props) => (
    <View testID="map" {...props}>
      {props.markers.map((marker) => (
        <View key={marker.id}>{marker.element}</View>
      ))}
    </View>
  ),
  VideoPlayer: (props) => <View testID="video-player" {...props} />,
  DateTimePicker: (props) => props.isVisible && <View testID="date-time-picker" {...props} />,
}

/** Renders the whole app on fakes, at the screen `route`. `prepare(runtime)` runs before the first render. */
export async function renderApp({ route, params, prepare, user, services } = {}) {
  const runtime = await startTestRuntime({ user, services: { ...COMPONENT_FAKES, ...services } })
  await prepare?.(runtime)
  render(<App services={runtime.services} />)
  await waitFor(() => expect(navigationRef.isReady()).toBe(true))
  if (route) await act(async () => navigationRef.navigate(route, params))
  return runtime
}
