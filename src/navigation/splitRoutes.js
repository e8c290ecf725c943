/**
 * Divides a stack between two panes by each route's `pane` option:
 *
 * - `list`: a narrow left pane, with room for a detail kept free on the right.
 * - `main`: the whole window, until a narrow detail opens beside it.
 * - `sidebar`: the whole window, until a wide detail opens beside it.
 * - `detail`: the right pane.
 *
 * Returns one `{ primaryRoute, detailRoutes }` for each route of the left pane, with the details opened above it.
 */
export function splitRoutes(routes, getPane) {
  const groups = []
  for (const route of routes) {
    if (groups.length > 0 && getPane(route) === 'detail') groups.at(-1).detailRoutes.push(route)
    else groups.push({ primaryRoute: route, detailRoutes: [] })
  }
  return groups
}

/**
 * Returns the pane of each detail route by its key: `detail` if it opened in a wide window, else `main`. A detail that
 * opens above another shares its pane. `previousPanes` are retained across a resize, because a screen that changes
 * panes is remounted and loses its input.
 */
export function assignDetailPanes(routes, getPane, { previousPanes, isWide }) {
  const panes = {}
  routes.forEach((route, index) => {
    if (getPane(route) !== 'detail') return
    panes[route.key] = previousPanes[route.key] ?? panes[routes[index - 1]?.key] ?? (isWide ? 'detail' : 'main')
  })
  return panes
}
