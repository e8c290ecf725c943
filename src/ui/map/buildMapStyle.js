const DETAIL_MIN_ZOOM = 7
// The bundled world is too coarse beyond these zooms, so the blank grid replaces it.
const WORLD_FADE_ZOOMS = [10, 11]

const IS_POLYGON = ['==', ['geometry-type'], 'Polygon']
const hasKind = (...kinds) => ['in', ['get', 'kind'], ['literal', kinds]]
const fadeByZoom = (from, to) => [
  'interpolate',
  ['linear'],
  ['zoom'],
  ...[from, to].flatMap((value, index) => [WORLD_FADE_ZOOMS[index], value]),
]

/** Returns the style of the basemap, for tiles in the Protomaps schema: the server's tiles over the bundled world. */
export function buildMapStyle({ colors, worldUrl, glyphsUrl, tileUrl, maxZoom }) {
  const assignSource = (source, layers) => layers.map((layer) => ({ ...layer, id: `${source}-${layer.id}`, source }))
  const labelLayers = buildLabelLayers(colors)
  return {
    version: 8,
    glyphs: glyphsUrl,
    sources: {
      world: { type: 'vector', url: worldUrl },
      detail: { type: 'vector', tiles: [tileUrl], minzoom: DETAIL_MIN_ZOOM, maxzoom: maxZoom },
    },
    layers: [
      { id: 'sea', type: 'background', paint: { 'background-color': colors.mapWater } },
      ...assignSource('world', buildLandLayers(colors)),
      {
        id: 'blank',
        type: 'background',
        paint: { 'background-color': colors.surfaceVariant, 'background-opacity': fadeByZoom(0, 1) },
      },
      ...assignSource('detail', [...buildShoreLayers(colors), ...buildLandLayers(colors)]),
      ...assignSource('world', labelLayers).map((layer) => ({ maxzoom: 9, ...layer })),
      ...assignSource('detail', labelLayers),
    ],
  }
}

/** Returns the layer of the `grid` source. The server's tiles are opaque, and hide it wherever they exist. */
export function buildGridLayer(colors) {
  return {
    id: 'grid',
    type: 'line',
    source: 'grid',
    beforeId: 'detail-ocean',
    paint: { 'line-color': colors.mapCoastline, 'line-opacity': fadeByZoom(0, 0.5) },
  }
}

// The land is drawn over these lines, which leaves their seaward half and hides them along tile edges.
function buildShoreLayers(colors) {
  const shore = { type: 'line', 'source-layer': 'earth', filter: IS_POLYGON, layout: { 'line-join': 'round' } }
  return [
    {
      id: 'ocean',
      type: 'fill',
      'source-layer': 'water',
      filter: hasKind('ocean'),
      paint: { 'fill-color': colors.mapWater, 'fill-antialias': false },
    },
    { ...shore, id: 'shallows', paint: { 'line-color': colors.mapCoastline, 'line-width': 14, 'line-opacity': 0.22 } },
    { ...shore, id: 'shore', paint: { 'line-color': colors.mapCoastline, 'line-width': 2.5 } },
  ]
}

function buildLandLayers(colors) {
  return [
    { id: 'earth', type: 'fill', 'source-layer': 'earth', filter: IS_POLYGON, paint: { 'fill-color': colors.mapLand } },
    {
      id: 'lakes',
      type: 'fill',
      'source-layer': 'water',
      filter: ['all', IS_POLYGON, ['!', hasKind('ocean')]],
      paint: { 'fill-color': colors.mapWater, 'fill-outline-color': colors.mapCoastline },
    },
    {
      id: 'roads',
      type: 'line',
      'source-layer': 'roads',
      filter: hasKind('highway', 'major_road', 'minor_road', 'path'),
      paint: {
        'line-color': colors.textSecondary,
        'line-opacity': 0.25,
        'line-width': ['case', hasKind('highway', 'major_road'), 2, 0.8],
      },
    },
    {
      id: 'borders',
      type: 'line',
      'source-layer': 'boundaries',
      filter: ['<=', ['to-number', ['get', 'kind_detail']], 2],
      paint: { 'line-color': colors.textSecondary, 'line-opacity': 0.35 },
    },
  ]
}

function buildLabelLayers(colors) {
  const buildLayer = ({ font, size, haloColor = colors.mapLand, layout, ...layer }) => ({
    type: 'symbol',
    ...layer,
    layout: {
      'text-field': ['coalesce', ['get', 'name:en'], ['get', 'name']],
      'text-font': [font],
      'text-size': size,
      'text-max-width': 7,
      'text-padding': 10,
      'symbol-sort-key': ['to-number', ['get', 'min_zoom']],
      ...layout,
    },
    paint: { 'text-color': colors.textSecondary, 'text-halo-color': haloColor, 'text-halo-width': 1.2 },
  })
  return [
    {
      id: 'seas',
      'source-layer': 'water',
      filter: ['==', ['geometry-type'], 'Point'],
      font: 'Inter-Italic',
      size: 12,
      haloColor: colors.mapWater,
    },
    { id: 'towns', 'source-layer': 'places', filter: hasKind('locality'), font: 'Inter-Regular', size: 12 },
    {
      id: 'countries',
      'source-layer': 'places',
      maxzoom: 7,
      filter: hasKind('country'),
      font: 'Inter-SemiBold',
      size: 10.5,
      layout: { 'text-transform': 'uppercase', 'text-letter-spacing': 0.1 },
    },
  ].map(buildLayer)
}
