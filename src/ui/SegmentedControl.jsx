import { View } from 'react-native'

import { useStyles } from '../styles/ThemeProvider'
import { AppText } from './AppText'
import { Touchable } from './Touchable'

/** @param {{ label: string, options: { value: unknown, label: string }[] }} props `label` is for screen readers. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const styles = useStyles(createStyles)
  return (
    <View role="radiogroup" aria-label={label} style={[styles.control, style]}>
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText variant="label" color={isSelected ? 'text' : 'textSecondary'} style={styles.label}>
              {option.label}
            </AppText>
          </Touchable>
        )
      })}
    </View>
  )
}

const createStyles = ({ colors, spacing, radius, minTouchSize }) => ({
  control: { flexDirection: 'row', borderRadius: radius.control, backgroundColor: colors.surfaceVariant },
  // The border is the control's inset, and stays part of the touch target.
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 'auto',
    minHeight: minTouchSize,
    paddingHorizontal: spacing.xs,
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 3,
    borderColor: colors.surfaceVariant,
  },
  selected: { backgroundColor: colors.surface },
  label: { fontSize: 14, textAlign: 'center' },
})
