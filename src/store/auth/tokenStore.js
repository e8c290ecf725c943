/**
 * @typedef {{ accessToken: string, accessTokenExpiresT: number, refreshToken: string }} Tokens
 */

export const TOKENS_KEY_PREFIX = 'tokens.'

// An access token counts as expired this long before the server would refuse it.
const EXPIRY_MARGIN_MS = 60_000

/** Keeps each account's tokens in the keychain under a key of its own, and a copy in memory. */
export function createTokenStore({ secureStorage, clock }) {
  const tokensByUserId = new Map()
  return {
    /** The refresh in flight for each user id, which concurrent requests share. */
    refreshesByUserId: new Map(),

    /** @returns {Promise<Tokens | null>} Rejects if the keychain cannot be read. */
    async readTokens(userId) {
      if (!tokensByUserId.has(userId)) {
        const storedTokens = JSON.parse(await secureStorage.getItem(TOKENS_KEY_PREFIX + userId))
        // A sign-in or sign-out during the read is newer than its result.
        if (!tokensByUserId.has(userId)) tokensByUserId.set(userId, storedTokens)
      }
      return tokensByUserId.get(userId)
    },

    /** The tokens are in use from the call on, even if the keychain then rejects. */
    async saveTokens(userId, { accessToken, accessTokenLifetimeSec, refreshToken }) {
      const accessTokenExpiresT = clock.now() + accessTokenLifetimeSec * 1000 - EXPIRY_MARGIN_MS
      const tokens = { accessToken, accessTokenExpiresT, refreshToken }
      tokensByUserId.set(userId, tokens)
      await secureStorage.setItem(TOKENS_KEY_PREFIX + userId, JSON.stringify(tokens))
    },

    async removeTokens(userId) {
      tokensByUserId.set(userId, null)
      await secureStorage.removeItem(TOKENS_KEY_PREFIX + userId)
    },
  }
}
