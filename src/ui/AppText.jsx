import { Text } from 'react-native'

import { useTheme } from '../styles/ThemeProvider'

const MAX_FONT_SCALE = 1.6

/** `variant` is a key of the theme's typography, and `color` a key of its colours. */
export function AppText({ variant = 'body', color = 'text', style, ...props }) {
  const { typography, colors } = useTheme()
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color] }, style]}
      {...props}
    />
  )
}
