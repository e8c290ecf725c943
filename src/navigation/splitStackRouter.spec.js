import { CommonActions } from '@react-navigation/native'

import { createSplitStackRouter } from './splitStackRouter'

const CONFIG = { routeNames: ['List', 'Counter', 'Session', 'Edit'], routeParamList: {}, routeGetIdList: {} }
const ROUTES = [
  { key: 'list', name: 'List' },
  { key: 'session', name: 'Session', params: { id: 1 } },
  { key: 'edit', name: 'Edit' },
]

/** Returns the routes after the screen with the key `source` has navigated to `name`. */
function navigateFrom(source, name, { params, isSplit = true } = {}) {
  const isDetailRoute = (route) => ['Session', 'Edit'].includes(route.name)
  const router = createSplitStackRouter({ isSplit: () => isSplit, isDetailRoute })
  const state = router.getRehydratedState({ routes: ROUTES }, CONFIG)
  return router.getStateForAction(state, { ...CommonActions.navigate(name, params), source }, CONFIG).routes
}

test('a detail opened from the list replaces the open details', () => {
  expect(navigateFrom('list', 'Session', { params: { id: 2 } })).toMatchObject([ROUTES[0], { params: { id: 2 } }])
})

test('selecting the open row again keeps its screen mounted', () => {
  expect(navigateFrom('list', 'Session', { params: { id: 1 } })).toMatchObject(ROUTES.slice(0, 2))
})

test('a detail opened from a detail is pushed', () => {
  expect(navigateFrom('edit', 'Session')).toMatchObject([...ROUTES, { name: 'Session' }])
})

test('a full-window screen keeps the open details beneath it', () => {
  expect(navigateFrom('list', 'Counter')).toMatchObject([...ROUTES, { name: 'Counter' }])
})

test('a narrow window pushes every screen', () => {
  expect(navigateFrom('list', 'Session', { isSplit: false })).toMatchObject([...ROUTES, { name: 'Session' }])
})
