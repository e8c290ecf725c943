/** @typedef {{ sessionCount: number, distanceM: number, movingSec: number }} Totals */

const MONTHS_PER_YEAR = 12

/** @returns {Totals} The sum of `rows`, each a Totals. */
export function sumTotals(rows) {
  const totals = { sessionCount: 0, distanceM: 0, movingSec: 0 }
  for (const row of rows) {
    totals.sessionCount += row.sessionCount
    totals.distanceM += row.distanceM
    totals.movingSec += row.movingSec
  }
  return totals
}

/** Returns one row for each value of `field`, with that value's Totals, most sessions first. Null values are left out. */
export function groupTotals(rows, field) {
  const rowsByValue = new Map()
  for (const row of rows) {
    if (row[field] === null) continue
    if (!rowsByValue.has(row[field])) rowsByValue.set(row[field], [])
    rowsByValue.get(row[field]).push(row)
  }
  return [...rowsByValue.values()]
    .map((group) => ({ ...group[0], ...sumTotals(group) }))
    .sort((first, second) => second.sessionCount - first.sessionCount || second.movingSec - first.movingSec)
}

/** Returns the Totals of each month of `year`. If `year` is null, of the twelve months up to the latest of `rows`. */
export function buildMonthSeries(rows, year) {
  const getMonthNumber = (row) => row.year * MONTHS_PER_YEAR + row.month - 1
  const lastMonthNumber =
    year === null
      ? rows.reduce((latest, row) => Math.max(latest, getMonthNumber(row)), 0)
      : getMonthNumber({ year, month: 12 })
  return Array.from({ length: MONTHS_PER_YEAR }, (_, index) => {
    const monthNumber = lastMonthNumber - (MONTHS_PER_YEAR - 1) + index
    return {
      year: Math.floor(monthNumber / MONTHS_PER_YEAR),
      month: (monthNumber % MONTHS_PER_YEAR) + 1,
      ...sumTotals(rows.filter((row) => getMonthNumber(row) === monthNumber)),
    }
  })
}
