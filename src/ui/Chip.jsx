import { StyleSheet } from 'react-native'

import { Pill } from './Pill'
import { Touchable } from './Touchable'

/** A filter or toggle. With `hasMenu` it is a button that opens a choice; otherwise it is a checkbox. */
export function Chip({ label, icon, isSelected = false, hasMenu, tone = 'neutral', onPress }) {
  const accessibility = hasMenu ? { role: 'button' } : { role: 'checkbox', 'aria-checked': isSelected }
  return (
    <Touchable {...accessibility} aria-label={label} onPress={onPress} style={styles.target}>
      <Pill
        label={label}
        icon={icon}
        iconSize={17}
        trailingIcon={hasMenu && 'chevron-down'}
        tone={isSelected ? 'inverse' : tone}
        style={styles.pill}
      />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  target: { minHeight: 44, maxWidth: '100%', justifyContent: 'center' },
  pill: { minHeight: 34, paddingHorizontal: 13 },
})
