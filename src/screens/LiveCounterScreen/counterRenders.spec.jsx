import { act, screen } from '@testing-library/react-native'

import { renderApp } from '../../../dev/test/renderApp'
import { startRideOn } from '../../../dev/test/testRide'
import { AppText } from '../../ui'

// A component that renders again gives its children new props objects.
const listTextProps = () => screen.UNSAFE_getAllByType(AppText).map(({ props }) => props)

async function renderMovingCounter() {
  let phone
  await renderApp({ route: 'LiveCounter', prepare: async (runtime) => (phone = await startRideOn(runtime)) })
  await act(() => phone.rider.move(5, 10))
  return phone.rider
}

/** Returns the first child of each text that `action` renders. */
async function listRenderedTexts(action) {
  const earlierProps = listTextProps()
  await act(action)
  return listTextProps()
    .filter((props) => !earlierProps.includes(props))
    .map(({ children }) => [children].flat()[0])
}

test('a tick without a fix renders only the time', async () => {
  const rider = await renderMovingCounter()

  expect(await listRenderedTexts(() => rider.wait(1))).toEqual(['Time', '0:06'])
})

test('a fix at the same speed renders only the time and the distance', async () => {
  const rider = await renderMovingCounter()

  expect(await listRenderedTexts(() => rider.move(1, 10))).toEqual(['Time', '0:06', 'Distance', '0.06', ' km'])
})
