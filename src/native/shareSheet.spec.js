import '../../dev/test/nativeLibraries'

import Share from 'react-native-share'

import { shareSheet } from './shareSheet'

it('shares a file with its type, and does not fail on a cancel', async () => {
  await shareSheet.shareFile({ uri: 'file:///cache/ride.gpx', mimeType: 'application/gpx+xml' })
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/ride.gpx',
    type: 'application/gpx+xml',
    failOnCancel: false,
  })
})
