import { SPORTS } from '../sports'

// The `type` values of other apps, in lowercase letters and digits. The numbers are those of old Strava exports.
const TYPES_BY_SPORT_ID = {
  kitesurf: ['kitesurfing', 'kiteboarding', 'kiteboardingv2', 'kiting'],
  windsurf: ['windsurfing', 'windsurfingv2', 'speedsurfing'],
  wingfoil: ['wingfoiling', 'wingsurfing'],
  surf: ['surfing', 'surfingv2'],
  sup: ['standuppaddling', 'standuppaddleboarding'],
  wakeboard: ['wakeboarding'],
  snowboard: ['snowboarding'],
  skateboard: ['skateboarding'],
  cycling: ['1', 'ride', 'bike', 'biking', 'roadbiking', 'roadcycling'],
  gravel: ['gravelride', 'gravelcycling'],
  mountain_bike: ['mountainbiking', 'mountainbikeride', 'mtb'],
  ebike: ['ebikeride', 'ebiking'],
  inline_skating: ['inlineskate'],
  skiing: ['ski', 'alpineski', 'alpineskiing', 'resortskiing'],
  ski_touring: ['backcountryski', 'backcountryskiing'],
  cross_country_skiing: ['nordicski', 'nordicskiing'],
  running: ['9', 'run', 'jogging'],
  walking: ['10', 'walk'],
  hiking: ['4', 'hike', 'trekking'],
  sailing: ['sail'],
  kayak: ['kayaking', 'canoeing'],
  open_water_swimming: ['swim', 'swimming'],
}

const normalizeType = (text) => text.toLowerCase().replace(/[^a-z0-9]/g, '')

/** Returns the id of the sport that the `type` of a GPX track names, or null. */
export function findSportId(activityType) {
  const type = normalizeType(activityType)
  const isNamed = ({ id, name }) =>
    [normalizeType(id), normalizeType(name), ...(TYPES_BY_SPORT_ID[id] ?? [])].includes(type)
  return SPORTS.find(isNamed)?.id ?? null
}
