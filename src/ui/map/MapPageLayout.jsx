import { KeyboardAvoidingView, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { BackButton, useStyles } from '..'

/** The height of the map that the content covers. */
export const SHEET_OVERLAP = 20

/** A screen with a fixed `map` at the top, `actions` floating over it, and `children` scrolling beneath it. */
export function MapPageLayout({ map, actions, refreshControl, contentStyle, children }) {
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      {map}
      <View style={[styles.toolbar, { top: insets.top, left: insets.left, right: insets.right }]}>
        <BackButton variant="floating" />
        <View style={styles.actions}>{actions}</View>
      </View>
      <View style={styles.sheet}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
        >
          <View style={[styles.content, contentStyle]}>{children}</View>
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  )
}

const createStyles = ({ colors, spacing, radius }) => ({
  page: { flex: 1, backgroundColor: colors.background },
  toolbar: {
    position: 'absolute',
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: spacing.md,
    pointerEvents: 'box-none',
  },
  actions: { flexDirection: 'row', gap: spacing.sm },
  sheet: {
    flex: 1,
    marginTop: -SHEET_OVERLAP,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
  content: { gap: spacing.md, padding: spacing.lg },
})
