/**
 * Starter spots whose coast suits `simulateRide`, by slug. `seawardDeg` is the bearing from the launch to open water.
 * Water rides stay within 1.2 km of the launch on that side, and land loops on the other.
 */
export const RIDE_LOCATIONS = {
  valdevaqueros: { lat: 36.0665, lon: -5.686, seawardDeg: 200 },
  'los-lances': { lat: 36.03, lon: -5.6252, seawardDeg: 235 },
  bolonia: { lat: 36.0866, lon: -5.7723, seawardDeg: 205 },
  'los-canos-de-meca': { lat: 36.1864, lon: -6.023, seawardDeg: 175 },
  'sant-pere-pescador': { lat: 42.1749, lon: 3.112, seawardDeg: 90 },
  'el-medano': { lat: 28.0413, lon: -16.5417, seawardDeg: 120 },
  sotavento: { lat: 28.1356, lon: -14.2401, seawardDeg: 115 },
  'praia-do-guincho': { lat: 38.7327, lon: -9.4739, seawardDeg: 285 },
  wissant: { lat: 50.8866, lon: 1.658, seawardDeg: 320 },
  zandvoort: { lat: 52.3858, lon: 4.5317, seawardDeg: 290 },
  'sankt-peter-ording': { lat: 54.3298, lon: 8.5866, seawardDeg: 280 },
  cumbuco: { lat: -3.6241, lon: -38.7303, seawardDeg: 20 },
  'kite-beach-table-view': { lat: -33.8221, lon: 18.4757, seawardDeg: 245 },
}
