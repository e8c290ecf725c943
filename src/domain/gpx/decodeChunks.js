import { TextDecoder } from '@exodus/bytes/encoding.js'
import { getEncoding } from 'encoding-sniffer/sniffer'

import { GpxError } from './GpxError'

const BYTES_PER_CHUNK = 8192

/** Yields the text of `bytes` in chunks. Decoding a large file in one call would block the UI and hold all its text. */
export function* decodeChunks(bytes) {
  const encoding = getEncoding(bytes, { defaultEncoding: 'utf-8' })
  if (encoding === 'replacement') throw new GpxError('gpx_malformed', 'The declared encoding is not supported')
  const decoder = new TextDecoder(encoding)
  for (let index = 0; index < bytes.length; index += BYTES_PER_CHUNK) {
    yield decoder.decode(bytes.subarray(index, index + BYTES_PER_CHUNK), { stream: true })
  }
}
