import { runOnHermes } from '../support/hermes.mjs'

/**
 * Runs hermesProbe.js on standalone Hermes. That version is older than the app's and, unlike Node, has no
 * TextDecoder, Buffer or Intl.PluralRules, so a library that needs one fails here.
 */
export function checkHermes() {
  return runOnHermes('scripts/native/hermesProbe.js').split('\n').filter(Boolean)
}
