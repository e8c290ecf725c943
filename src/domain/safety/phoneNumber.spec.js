import { parsePhoneNumber } from './phoneNumber'

test.each([
  ['+34 600 11 12 22', '+34600111222'],
  ['06.12.34.56.78', '0612345678'],
  ['(415) 555-0132', '4155550132'],
  ['+44 (0)7700 900123', '+447700900123'],
  ['\u202a+1\u00a0415\u2011555\u20110132\u202c', '+14155550132'],
])('%s is read as %s', (text, expected) => {
  expect(parsePhoneNumber(text)).toBe(expected)
})

test.each(['', 'Mum', '112', '600111222, 600111333', '34+600111222'])('"%s" is refused', (text) => {
  expect(parsePhoneNumber(text)).toBeNull()
})
