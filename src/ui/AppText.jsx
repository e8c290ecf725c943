import { Text } from 'react-native'

import { useTheme } from '../styles/ThemeProvider'

const MAX_FONT_SCALE = 1.6
// iOS does not scale `lineHeight` with the font, so a line that rounding makes too tall would shrink to 4 pt.
const FONT_LINE_HEIGHT = { lineHeight: undefined, includeFontPadding: false }

/** `variant` is a key of the theme's typography, and `color` a key of its colours. */
export function AppText({ variant = 'body', color = 'text', style, ...props }) {
  const { typography, colors } = useTheme()
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color] }, style, props.adjustsFontSizeToFit && FONT_LINE_HEIGHT]}
      {...props}
    />
  )
}
