// Separators, and the direction marks that come with a number copied from the phone's contacts.
const IGNORED_CHARACTERS = /[\s()./\-\u2010-\u2015\u200e\u200f\u202a-\u202e\u2066-\u2069]/g

/** Returns the digits of `text` with its leading `+`, or null if it is not a phone number. */
export function parsePhoneNumber(text) {
  // In "+44 (0)20 ...", the zero is dialled only without the country code.
  const phoneNumber = text.replace(/(\+\d+\s*)\(0\)/, '$1').replace(IGNORED_CHARACTERS, '')
  return /^\+?\d{5,17}$/.test(phoneNumber) ? phoneNumber : null
}
