import { render, screen } from '@testing-library/react-native'
import { StyleSheet } from 'react-native'

import { AppText } from './AppText'

test('text that shrinks to fit has no fixed line height', () => {
  render(<AppText adjustsFontSizeToFit>27.4</AppText>)

  expect(StyleSheet.flatten(screen.getByText('27.4').props.style).lineHeight).toBeUndefined()
})
