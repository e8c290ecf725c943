import { View } from 'react-native'

import { useStyles, useTheme } from '../styles/ThemeProvider'
import { AppText } from './AppText'
import { Icon } from './Icon'

const COLORS_BY_TONE = {
  neutral: { background: 'surfaceVariant', content: 'text' },
  surface: { background: 'surface', content: 'text' },
  inverse: { background: 'text', content: 'background' },
  success: { background: 'successContainer', content: 'success' },
  warning: { background: 'warningContainer', content: 'warning' },
  accent: { background: 'accent', content: 'onAccent' },
  live: { background: 'live', content: 'onLive' },
}

/** A status label that cannot be pressed. */
export function Pill({ label, icon, trailingIcon, iconSize = 15, tone = 'neutral', style }) {
  const { colors } = useTheme()
  const styles = useStyles(createStyles)
  const { background, content } = COLORS_BY_TONE[tone]
  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon name={icon} size={iconSize} color={content} />}
      <AppText variant="label" color={content} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={content} />}
    </View>
  )
}

const createStyles = ({ spacing, radius }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    minHeight: 28,
    maxWidth: '100%',
    paddingHorizontal: spacing.md - 1,
    borderRadius: radius.chip,
  },
  label: { flexShrink: 1 },
})
