import { View } from 'react-native'

import { AppText, Metric, Touchable, useStyles } from '..'

/** A row that compares `quantity` with its neighbours. `ratio` is the length of its bar, from 0 to 1. */
export function BarRow({ label, quantity, ratio, detail, isBest, isSelected, onPress }) {
  const styles = useStyles(createStyles)
  const Container = onPress ? Touchable : View
  return (
    <Container onPress={onPress} style={[styles.row, isSelected && styles.selected]}>
      <AppText variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <Metric size="small" value={quantity.value} unit={quantity.unit} style={styles.quantity} />
      <View style={styles.track}>
        <View style={[styles.bar, isBest && styles.bestBar, { width: `${ratio * 100}%` }]} />
      </View>
      <AppText variant="caption" color="textSecondary" style={styles.detail}>
        {detail}
      </AppText>
    </Container>
  )
}

const createStyles = ({ colors, spacing, radius, minTouchSize }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: minTouchSize,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
  },
  selected: { backgroundColor: colors.surfaceVariant },
  label: { minWidth: 38, fontVariant: ['tabular-nums'] },
  quantity: { minWidth: 64 },
  track: { flex: 1 },
  bar: { height: 8, minWidth: 8, borderRadius: 4, backgroundColor: colors.primary },
  bestBar: { backgroundColor: colors.accent },
  detail: { minWidth: 84, textAlign: 'right', fontVariant: ['tabular-nums'] },
})
