/**
 * Divides a stack between two panes by each route's `pane` option:
 *
 * - `list`: a narrow left pane, with room for a detail kept free on the right.
 * - `main`: the whole window, until a detail opens beside it.
 * - `detail`: the right pane.
 *
 * Details that were open before the topmost list or main route stay hidden beneath it.
 */
export function splitRoutes(routes, getPane) {
  const primaryIndex = Math.max(
    0,
    routes.findLastIndex((route) => getPane(route) !== 'detail'),
  )
  return { primaryRoutes: routes.slice(0, primaryIndex + 1), detailRoutes: routes.slice(primaryIndex + 1) }
}
