import { getDateTimeFormat } from './intlFormats'

test("a time zone that the phone lacks falls back to the phone's own", () => {
  const format = getDateTimeFormat('en', { year: 'numeric', timeZone: 'America/Unknown_City' })

  expect(format.format(Date.UTC(2026, 6, 15))).toBe('2026')
})
