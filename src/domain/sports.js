import sports from './generated/sports.json'

/** @typedef {import('../store/api/generated/schema').components['schemas']['SportResponse']} Sport */

/** @type {Sport[]} */
export const SPORTS = sports

const SPORTS_BY_ID = new Map(SPORTS.map((sport) => [sport.id, sport]))

/** @returns {Sport} */
export function getSport(sportId) {
  return SPORTS_BY_ID.get(sportId)
}
