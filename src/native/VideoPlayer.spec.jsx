import '../../dev/test/nativeLibraries'

import { render, screen } from '@testing-library/react-native'

import { VideoPlayer } from './VideoPlayer'

it('sends the headers with the source', () => {
  const source = { uri: 'https://api.test/media/1', headers: { Authorization: 'Bearer a' } }
  render(<VideoPlayer {...source} onError={() => {}} />)
  expect(screen.root.props).toMatchObject({ source, controls: true })
})
