import { sumTotals } from '../../domain/records/totals'

/**
 * Returns `sessions` as list items, with an item of the type `month` before the first session of each month.
 * Its totals come from `monthTotals`, so they include sessions on pages that are not loaded yet.
 */
export function buildListItems(sessions, monthTotals) {
  return sessions.flatMap((session, index) => {
    const sessionItem = { type: 'session', id: session.id, session }
    if (index > 0 && isSameMonth(session, sessions[index - 1])) return [sessionItem]
    const totals = sumTotals(monthTotals.filter((row) => isSameMonth(row, session)))
    return [{ type: 'month', id: `month-${session.id}`, session, totals }, sessionItem]
  })
}

function isSameMonth(first, second) {
  return first.year === second.year && first.month === second.month
}
