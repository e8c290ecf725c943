import { View } from 'react-native'

import { useStyles } from '../styles/ThemeProvider'
import { AppText } from './AppText'
import { Icon } from './Icon'
import { Touchable } from './Touchable'
import { useIsNarrowWindow } from './useIsNarrowWindow'

/**
 * A row of a flush Card or a Sheet. A row with `onPress` ends in a chevron unless `trailing` is given, null included.
 * `badge` replaces the chevron or, on a narrow phone, stands under the text.
 */
export function ListRow({
  icon,
  leading,
  title,
  subtitle,
  value,
  badge,
  trailing,
  isDestructive,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles(createStyles)
  const isNarrow = useIsNarrowWindow()
  const Container = onPress ? Touchable : View
  const chevron = onPress && <Icon name="chevron-right" size={20} color="textSecondary" />
  return (
    <Container onPress={onPress} style={[styles.row, style]} {...props}>
      {icon ? <Icon name={icon} color={isDestructive ? 'error' : 'primary'} /> : leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={isDestructive ? 'error' : 'text'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
        {isNarrow && badge && <View style={styles.badge}>{badge}</View>}
      </View>
      {value != null && (
        <AppText variant="caption" color="textSecondary" style={styles.value}>
          {value}
        </AppText>
      )}
      {(!isNarrow && badge) || (trailing === undefined ? chevron : trailing)}
    </Container>
  )
}

const createStyles = ({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 54,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + 2,
  },
  text: { flex: 1 },
  badge: { alignItems: 'flex-start', marginTop: spacing.xs },
  value: { maxWidth: '45%', textAlign: 'right' },
})
