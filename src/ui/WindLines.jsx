import { useId } from 'react'
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg'

import { useTheme } from '../styles/ThemeProvider'

const LINE_PATH = 'M-10 132 C70 172 130 104 190 58 C250 12 285 34 330 52 C365 66 385 66 400 44'
const ECHO_OPACITIES = [0.6, 0.45, 0.32, 0.2, 0.1]
const ECHO_SPACING = 26

/** The brand's picture: a gust drawn in the speed shades. */
export function WindLines({ height }) {
  const { speedShades } = useTheme()
  const gradientId = useId()
  const stroke = `url(#${gradientId})`
  return (
    <Svg width="100%" height={height} viewBox="0 0 390 280" preserveAspectRatio="none" aria-hidden>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
          {speedShades.map((color, index) => (
            <Stop key={color} offset={index / (speedShades.length - 1)} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Path d={LINE_PATH} stroke={stroke} strokeWidth={7} fill="none" />
      {ECHO_OPACITIES.map((opacity, index) => (
        <Path
          key={opacity}
          d={LINE_PATH}
          stroke={stroke}
          strokeWidth={2}
          opacity={opacity}
          fill="none"
          transform={`translate(0 ${(index + 1) * ECHO_SPACING})`}
        />
      ))}
    </Svg>
  )
}
