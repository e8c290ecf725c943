const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/

/** Returns the number in `text`, whose decimal separator is a point or a comma, or null for any other text. */
export function parseDecimal(text) {
  const trimmedText = String(text ?? '').trim()
  return DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : null
}
