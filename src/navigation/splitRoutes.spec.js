import { splitRoutes } from './splitRoutes'

const getPane = (route) => route.split(' ')[0]

test('details above a list go to the detail pane', () => {
  expect(splitRoutes(['list 1', 'detail 2', 'detail 3'], getPane)).toEqual([
    { primaryRoute: 'list 1', detailRoutes: ['detail 2', 'detail 3'] },
  ])
})

test('a new list leaves the open details with the previous list', () => {
  expect(splitRoutes(['list 1', 'detail 2', 'list 3'], getPane)).toEqual([
    { primaryRoute: 'list 1', detailRoutes: ['detail 2'] },
    { primaryRoute: 'list 3', detailRoutes: [] },
  ])
})

test('a stack of details keeps its first route in the primary pane', () => {
  expect(splitRoutes(['detail 1', 'detail 2'], getPane)).toEqual([
    { primaryRoute: 'detail 1', detailRoutes: ['detail 2'] },
  ])
})
