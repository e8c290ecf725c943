const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789'
const TOKEN_LENGTH = 22

/** Returns about 131 random bits. It has no punctuation, which SMS apps drop from the end of a link. */
export function createTrackingToken() {
  const values = crypto.getRandomValues(new Uint32Array(TOKEN_LENGTH))
  return Array.from(values, (value) => ALPHABET[value % ALPHABET.length]).join('')
}
