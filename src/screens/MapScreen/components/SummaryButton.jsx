import { View } from 'react-native'

import { AppText, Icon, Touchable, useStyles } from '../../../ui'

/** The card of the selected marker, which opens its page. `accessory` stands beside the titles if it fits. */
export function SummaryButton({ title, subtitle, accessory, onPress, children }) {
  const styles = useStyles(createStyles)
  return (
    <Touchable onPress={onPress} style={styles.summary}>
      <View style={styles.header}>
        <View style={styles.heading}>
          <View style={styles.titles}>
            <AppText variant="heading" numberOfLines={1}>
              {title}
            </AppText>
            <AppText variant="caption" color="textSecondary" numberOfLines={2}>
              {subtitle}
            </AppText>
          </View>
          {accessory}
        </View>
        <Icon name="chevron-right" color="textSecondary" />
      </View>
      {children}
    </Touchable>
  )
}

const createStyles = ({ spacing }) => ({
  summary: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md + 2 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  heading: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  titles: { flexGrow: 1, flexShrink: 1 },
})
