import { useId } from 'react'
import Svg, { Defs, Path, RadialGradient, Rect, Stop } from 'react-native-svg'

import { useTheme } from '../../../ui'
import { ARROW_PATH } from '../../../ui/wind/WindArrow'

const WIDTH = 360
const HEIGHT = 150
const CORE = { x: 235, y: 85, radiusX: 270, radiusY: 150 }
const ARROW_SPACING = 30
const COLUMN_COUNT = WIDTH / ARROW_SPACING

const ARROW_TRANSFORMS = Array.from({ length: COLUMN_COUNT * (HEIGHT / ARROW_SPACING) }, (_, index) => {
  const x = ((index % COLUMN_COUNT) + 0.5) * ARROW_SPACING
  const y = (Math.floor(index / COLUMN_COUNT) + 0.5) * ARROW_SPACING
  const distanceRatio = Math.hypot((x - CORE.x) / CORE.radiusX, (y - CORE.y) / CORE.radiusY)
  const angleDeg = 85 + 28 * Math.sin(x / 55 + y / 80)
  return `translate(${x} ${y}) rotate(${angleDeg}) scale(${0.75 - 0.4 * distanceRatio})`
})

/** A decorative gust in the colours of the wind map. */
export function WindFieldPicture() {
  const { colors, windScale } = useTheme()
  const gradientId = useId()
  const strongestFirstBands = windScale.slice(1, -1).reverse()
  return (
    <Svg
      aria-hidden
      width="100%"
      height={HEIGHT}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="xMidYMid slice"
    >
      <Defs>
        <RadialGradient id={gradientId} cx={CORE.x / WIDTH} cy={CORE.y / HEIGHT} r={0.85}>
          {strongestFirstBands.map(({ color }, index) => (
            <Stop key={color} offset={index / strongestFirstBands.length} stopColor={color} />
          ))}
        </RadialGradient>
      </Defs>
      <Rect width={WIDTH} height={HEIGHT} fill={`url(#${gradientId})`} />
      {ARROW_TRANSFORMS.map((transform) => (
        <Path key={transform} d={ARROW_PATH} transform={transform} fill={colors.onAccent} fillOpacity={0.7} />
      ))}
    </Svg>
  )
}
