import { View } from 'react-native'

import { useStyles } from '../styles/ThemeProvider'
import { AppText } from './AppText'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

/** A row of a flush Card or a Sheet. A row with `onPress` ends in a chevron unless `trailing` is given, null included. */
export function ListRow({ icon, leading, title, subtitle, value, trailing, isDestructive, onPress, style, ...props }) {
  const styles = useStyles(createStyles)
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
      </View>
      {value != null && (
        <AppText variant="caption" color="textSecondary" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing === undefined ? chevron : trailing}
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
  value: { maxWidth: '45%', textAlign: 'right' },
})
