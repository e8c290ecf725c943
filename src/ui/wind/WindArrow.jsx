import Svg, { Path } from 'react-native-svg'

import { useTheme } from '..'

/** Points north from the centre of a square of 24 units around the origin. */
export const ARROW_PATH = 'M0 -10.5L7.5 9.5L0 5L-7.5 9.5Z'

/** Points where a wind from `dirDeg` goes. `color` is a key of the theme's colours. */
export function WindArrow({ dirDeg, size = 16, color = 'text' }) {
  const { colors } = useTheme()
  return (
    <Svg width={size} height={size} viewBox="-12 -12 24 24" aria-hidden>
      <Path d={ARROW_PATH} fill={colors[color]} transform={`rotate(${dirDeg + 180})`} />
    </Svg>
  )
}
