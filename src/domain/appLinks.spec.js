import { resolveAppLink } from './appLinks'

it.each([
  ['gustline://sign-in/a-B_1', { name: 'MagicLink', params: { code: 'a-B_1' } }],
  ['gustline://sessions/', { name: 'MySessions', params: {} }],
  ['gustline://linked-services?result=ok', { name: 'LinkedServices', params: {} }],
  ['spots/valdevaqueros', { name: 'SpotDetail', params: { spotId: 'valdevaqueros' } }],
])('resolves %s', (link, route) => {
  expect(resolveAppLink(link)).toEqual(route)
})

it.each([
  '',
  'gustline://',
  'gustline://spots',
  'gustline://spots/..',
  'gustline://spots/a/b',
  'https://example.com/safety',
])('has no screen for "%s"', (link) => {
  expect(resolveAppLink(link)).toBeNull()
})
