import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'

import { useStyles, useTheme } from '../styles/ThemeProvider'
import { AppText } from './AppText'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

const COLORS_BY_VARIANT = {
  primary: { background: 'accent', content: 'onAccent' },
  secondary: { background: 'surfaceVariant', content: 'text' },
  filled: { background: 'primary', content: 'onPrimary' },
  danger: { background: 'live', content: 'onLive' },
  text: { content: 'primary' },
  dangerText: { content: 'error' },
}

/** Use the lime `primary` variant for the one main action of a screen. `size` is small, medium or large. */
export function Button({ label, icon, variant = 'primary', size = 'medium', isLoading, disabled, style, ...props }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const styles = useStyles(createStyles)
  const { background, content } = COLORS_BY_VARIANT[variant]
  return (
    <Touchable
      disabled={disabled || isLoading}
      aria-label={label}
      style={[styles.button, styles[size], { backgroundColor: colors[background] }, style]}
      {...props}
    >
      {isLoading && <ActivityIndicator color={colors[content]} aria-label={t('common.loading')} />}
      {icon && !isLoading && <Icon name={icon} color={content} size={size === 'large' ? 28 : 20} />}
      <AppText variant="bodyStrong" color={content} style={[styles.label, styles[`${size}Label`]]}>
        {label}
      </AppText>
    </Touchable>
  )
}

const createStyles = ({ spacing, radius, minTouchSize }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  small: { minHeight: minTouchSize, paddingHorizontal: spacing.md, borderRadius: radius.control },
  medium: { minHeight: 54, paddingHorizontal: spacing.lg, borderRadius: radius.card - 2 },
  large: { minHeight: 64, paddingHorizontal: spacing.lg, borderRadius: radius.card },
  label: { flexShrink: 1, textAlign: 'center' },
  smallLabel: { fontSize: 14 },
  mediumLabel: { fontSize: 16 },
  largeLabel: { fontSize: 20, lineHeight: 26 },
})
