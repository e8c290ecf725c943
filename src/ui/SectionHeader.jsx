import { StyleSheet, View } from 'react-native'

import { AppText } from './AppText'
import { Button } from './Button'

/** To the right of `title` stands either a text button (`actionLabel`, `onAction`) or any `accessory`. */
export function SectionHeader({ title, actionLabel, onAction, accessory, style }) {
  return (
    <View style={[styles.header, style]}>
      <AppText variant="heading" role="heading" style={styles.title}>
        {title}
      </AppText>
      {actionLabel && (
        <Button variant="text" size="small" label={actionLabel} onPress={onAction} style={styles.action} />
      )}
      {accessory}
    </View>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
  title: { flexShrink: 1 },
  // The touch target keeps its size without making the header taller or indenting the label.
  action: { marginVertical: -9, marginRight: -12, flexShrink: 1 },
})
