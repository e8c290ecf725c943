import { normalizeSearchText } from '../../domain/normalizeSearchText'
import { computeDistanceM, RADIANS_PER_DEGREE } from '../../domain/geo'

export const spotsMigration = {
  name: 'spots',
  statements: [
    `CREATE TABLE spots (
      user_id TEXT NOT NULL, id TEXT NOT NULL, x REAL NOT NULL, y REAL NOT NULL, z REAL NOT NULL,
      search_text TEXT NOT NULL, json TEXT NOT NULL, PRIMARY KEY (user_id, id))`,
  ],
}

export function writeSpots({ database, userId }, spots) {
  return database.executeBatch(
    spots.map((spot) => [
      'INSERT OR REPLACE INTO spots VALUES (?, ?, ?, ?, ?, ?, ?)',
      [
        userId,
        spot.id,
        ...computeUnitVector(spot),
        normalizeSearchText(`${spot.name} ${spot.region}`),
        JSON.stringify(spot),
      ],
    ]),
  )
}

/** Returns the cached spots whose name or region contains `text`: nearest to `position` first, else by name. */
export async function readSpots({ database, userId }, { position, text = '', limit }) {
  // The dot product of two unit vectors falls as their distance grows, across the antimeridian too.
  const order = position ? 'x * ? + y * ? + z * ? DESC' : 'search_text'
  const rows = await database.query(
    `SELECT json FROM spots WHERE user_id = ? AND instr(' ' || search_text, ?) > 0 ORDER BY ${order} LIMIT ?`,
    [userId, normalizeSearchText(text) || ' ', ...(position ? computeUnitVector(position) : []), limit],
  )
  return rows
    .map((row) => JSON.parse(row.json))
    .map((spot) => ({ ...spot, distanceM: position ? computeDistanceM(position, spot) : null }))
}

function computeUnitVector({ lat, lon }) {
  const [latRad, lonRad] = [lat * RADIANS_PER_DEGREE, lon * RADIANS_PER_DEGREE]
  return [Math.cos(latRad) * Math.cos(lonRad), Math.cos(latRad) * Math.sin(lonRad), Math.sin(latRad)]
}
