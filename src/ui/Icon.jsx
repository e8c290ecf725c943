import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/static'

import { useTheme } from '../styles/ThemeProvider'

/** A decorative Material Design icon. `color` is a key of the theme's colours, or a colour. */
export function Icon({ name, size = 22, color = 'text', style }) {
  const { colors } = useTheme()
  return <MaterialDesignIcons name={name} size={size} color={colors[color] ?? color} style={style} aria-hidden />
}
