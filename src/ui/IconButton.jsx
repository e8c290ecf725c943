import { View } from 'react-native'

import { useStyles, useTheme } from '../styles/ThemeProvider'
import { CountBadge } from './CountBadge'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

/** A round button. `variant` is surface, floating (over a map), filled or plain. `label` is for screen readers. */
export function IconButton({ icon, label, variant = 'surface', color, badgeCount, style, ...props }) {
  const { minTouchSize } = useTheme()
  const styles = useStyles(createStyles)
  return (
    <Touchable aria-label={label} style={[styles.button, styles[variant], style]} {...props}>
      <Icon name={icon} size={minTouchSize / 2} color={color ?? (variant === 'filled' ? 'onPrimary' : 'text')} />
      <View style={styles.badge}>
        <CountBadge count={badgeCount} />
      </View>
    </Touchable>
  )
}

const createStyles = ({ colors, radius, minTouchSize, floatingShadow }) => ({
  button: {
    width: minTouchSize,
    height: minTouchSize,
    borderRadius: radius.chip,
    alignItems: 'center',
    justifyContent: 'center',
  },
  surface: { backgroundColor: colors.surface },
  floating: { backgroundColor: colors.surface, ...floatingShadow },
  filled: { backgroundColor: colors.primary },
  badge: { position: 'absolute', top: -2, right: -2 },
})
