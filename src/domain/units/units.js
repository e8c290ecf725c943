const METERS_PER_MILE = 1609.344
export const METERS_PER_NAUTICAL_MILE = 1852
export const MS_PER_KNOT = METERS_PER_NAUTICAL_MILE / 3600

// `size` is the unit in meters, or in meters per second. `id` selects its label in the translations.
const METRIC = {
  isImperial: false,
  distance: { id: 'km', size: 1000 },
  height: { id: 'm', size: 1 },
  pace: { id: 'minPerKm', size: 1000 },
  speed: { id: 'kmh', size: 1000 / 3600 },
}
const IMPERIAL = {
  isImperial: true,
  distance: { id: 'mi', size: METERS_PER_MILE },
  height: { id: 'ft', size: 0.3048 },
  pace: { id: 'minPerMi', size: METERS_PER_MILE },
  speed: { id: 'mph', size: METERS_PER_MILE / 3600 },
}

const UNITS_BY_SETTING = {
  kmh: { ...METRIC, showsPace: false },
  knots: { ...METRIC, showsPace: false, speed: { id: 'kn', size: MS_PER_KNOT } },
  ms: { ...METRIC, showsPace: false, speed: { id: 'ms', size: 1 } },
  mph: { ...IMPERIAL, showsPace: false },
  pace_km: { ...METRIC, showsPace: true },
  pace_mi: { ...IMPERIAL, showsPace: true },
}

/** Returns the units in which `user`, who may be null, reads values of `surface` ('water' or 'land_snow'). */
export function getUnits(user, surface) {
  return UNITS_BY_SETTING[surface === 'water' ? (user?.unitsWater ?? 'knots') : (user?.unitsLand ?? 'kmh')]
}
