import { View } from 'react-native'

import { useStyles, useTheme } from '../styles/ThemeProvider'
import { AppText } from './AppText'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

const COLORS_BY_TONE = {
  warning: { background: 'warningContainer', content: 'warning' },
  success: { background: 'successContainer', content: 'success' },
  info: { background: 'primaryContainer', content: 'primary' },
  error: { background: 'surface', content: 'error', border: 'error' },
}

/** A notice inside a screen. With `onPress` the whole banner is a button. */
export function Banner({ icon = 'alert-outline', title, message, tone = 'warning', onPress, style }) {
  const { colors } = useTheme()
  const styles = useStyles(createStyles)
  const { background, content, border = background } = COLORS_BY_TONE[tone]
  const Container = onPress ? Touchable : View
  return (
    <Container
      role={onPress ? 'button' : 'alert'}
      aria-live="polite"
      onPress={onPress}
      style={[styles.banner, { backgroundColor: colors[background], borderColor: colors[border] }, style]}
    >
      <Icon name={icon} color={content} />
      <View style={styles.text}>
        {title && (
          <AppText variant="bodyStrong" color={content}>
            {title}
          </AppText>
        )}
        {message && (
          <AppText color={content} style={styles.message}>
            {message}
          </AppText>
        )}
      </View>
      {onPress && <Icon name="chevron-right" color={content} />}
    </Container>
  )
}

const createStyles = ({ spacing, radius }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.control + 2,
    borderWidth: 1,
  },
  text: { flex: 1 },
  message: { fontSize: 14, lineHeight: 19 },
})
