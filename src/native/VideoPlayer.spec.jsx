import '../../dev/test/nativeLibraries'

import { render, screen } from '@testing-library/react-native'

import { VideoPlayer } from './VideoPlayer'

it('plays the URI with the system controls', () => {
  const source = { uri: 'https://api.test/media/1' }
  render(<VideoPlayer {...source} onError={() => {}} />)
  expect(screen.root.props).toMatchObject({ source, controls: true })
})
