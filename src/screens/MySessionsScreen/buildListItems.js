/**
 * Returns `sessions` as list items, with an item of the type `month` before the first session of each month.
 * Its totals come from `monthTotals`, so they include sessions on pages that are not loaded yet.
 */
export function buildListItems(sessions, monthTotals) {
  return sessions.flatMap((session, index) => {
    const sessionItem = { type: 'session', id: session.id, session }
    if (index > 0 && isSameMonth(session, sessions[index - 1])) return [sessionItem]
    const rows = monthTotals.filter((row) => isSameMonth(row, session))
    const sumField = (field) => rows.reduce((sum, row) => sum + row[field], 0)
    const totals = {
      sessionCount: sumField('sessionCount'),
      distanceM: sumField('distanceM'),
      movingSec: sumField('movingSec'),
    }
    return [{ type: 'month', id: `month-${session.id}`, session, totals }, sessionItem]
  })
}

function isSameMonth(first, second) {
  return first.year === second.year && first.month === second.month
}
