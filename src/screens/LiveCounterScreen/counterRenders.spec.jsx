import { act, screen } from '@testing-library/react-native'

import { renderApp } from '../../../dev/test/renderApp'
import { startRideOn } from '../../../dev/test/testRide'
import { AppText } from '../../ui'

// A component that renders again gives its children new props objects.
const listTextProps = () => screen.UNSAFE_getAllByType(AppText).map(({ props }) => props)

test('a tick without a fix renders only the time', async () => {
  let phone
  await renderApp({ route: 'LiveCounter', prepare: async (runtime) => (phone = await startRideOn(runtime)) })
  await act(() => phone.rider.move(5, 10))
  const earlierProps = listTextProps()

  await act(() => phone.rider.wait(1))

  const renderedTexts = listTextProps().filter((props) => !earlierProps.includes(props))
  expect(renderedTexts.map(({ children }) => [children].flat()[0])).toEqual(['Time', '0:06'])
})
