import { KeyboardAvoidingView, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useStyles } from '../styles/ThemeProvider'
import { AppText } from './AppText'
import { BackButton } from './BackButton'

/**
 * The frame of a screen: safe areas, header, content that stays clear of the keyboard, and a pinned `footer`.
 * `isTab` gives the large title and no back button. Pass `isScrollable={false}` when `children` is a list.
 */
export function Screen({
  title,
  subtitle,
  actions,
  isTab,
  hasBackButton = !isTab,
  isScrollable = true,
  refreshControl,
  footer,
  children,
}) {
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isTab ? 0 : insets.bottom,
  }
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-safeArea.paddingBottom} style={styles.screen}>
      <View style={[styles.screen, safeArea]}>
        <View style={styles.column}>
          <View style={[styles.header, hasBackButton && styles.headerWithBackButton, subtitle && styles.tallHeader]}>
            {hasBackButton && <BackButton />}
            <View style={styles.titles}>
              <AppText
                variant={isTab ? 'display' : 'title'}
                role="heading"
                numberOfLines={isTab ? 1 : 2}
                style={!isTab && styles.stackTitle}
              >
                {title}
              </AppText>
              {subtitle ? (
                <AppText variant="caption" color="textSecondary" numberOfLines={2}>
                  {subtitle}
                </AppText>
              ) : null}
            </View>
            {actions}
          </View>
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              refreshControl={refreshControl}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={styles.body}>{children}</View>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </View>
    </KeyboardAvoidingView>
  )
}

const createStyles = ({ colors, spacing, maxContentWidth }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: maxContentWidth, alignSelf: 'center' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 64,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  headerWithBackButton: { paddingLeft: spacing.sm },
  tallHeader: { paddingBottom: spacing.md },
  titles: { flex: 1 },
  stackTitle: { fontSize: 24, lineHeight: 28 },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.lg },
})
