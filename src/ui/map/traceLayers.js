import { THEMES } from '../../styles/themes'

const LINE_WIDTH = 2.3
const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' }
const IS_GAP = ['get', 'isGap']

/** Returns the layers that draw `source`, a result of `buildTraceGeoJson`. */
export function buildTraceLayers(source, { colors, speedShades }, { width = LINE_WIDTH, opacity = 1 } = {}) {
  const line = { type: 'line', source, filter: ['!', IS_GAP], layout: ROUND_LINE }
  const shadeColor = [
    'match',
    ['get', 'shadeIndex'],
    ...speedShades.flatMap((color, index) => [index, color]),
    colors.text,
  ]
  return [
    {
      id: `${source}-gaps`,
      type: 'line',
      source,
      filter: IS_GAP,
      paint: { 'line-color': colors.textSecondary, 'line-width': 2, 'line-dasharray': [2, 2], 'line-opacity': opacity },
    },
    {
      ...line,
      id: `${source}-casing`,
      paint: { 'line-color': THEMES.light.colors.text, 'line-width': width + 1.4, 'line-opacity': 0.3 * opacity },
    },
    {
      ...line,
      id: `${source}-line`,
      paint: { 'line-color': shadeColor, 'line-width': width, 'line-opacity': opacity },
    },
  ]
}
