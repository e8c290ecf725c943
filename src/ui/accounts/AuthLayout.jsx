import { KeyboardAvoidingView, ScrollView, StatusBar, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { ThemeProvider } from '../../styles/ThemeProvider'
import { AppText, BackButton, WindLines, useStyles } from '..'

const PICTURE_HEIGHT_RATIOS = { brand: 0.3, step: 0.19 }

/** The frame of the sign-in screens, which are dark in either appearance. `isBrand` gives the first screen's size. */
export function AuthLayout(props) {
  return (
    <ThemeProvider scheme="dark">
      <StatusBar barStyle="light-content" />
      <AuthContent {...props} />
    </ThemeProvider>
  )
}

function AuthContent({ title, message, isBrand, footer, children }) {
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const { height } = useWindowDimensions()
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingTop: insets.top + 24, paddingBottom: insets.bottom + 12 }]}
      >
        <WindLines height={height * PICTURE_HEIGHT_RATIOS[isBrand ? 'brand' : 'step']} />
        <View style={styles.column}>
          <View style={styles.titles}>
            <AppText variant="display" role="heading" style={isBrand && styles.brand}>
              {title}
            </AppText>
            <AppText color="textSecondary">{message}</AppText>
          </View>
          {children}
          <View style={styles.footer}>{footer}</View>
        </View>
        {!isBrand && (
          <View style={[styles.backButton, { top: insets.top + 10 }]}>
            <BackButton />
          </View>
        )}
      </ScrollView>
    </KeyboardAvoidingView>
  )
}

const createStyles = ({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 460,
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
  },
  titles: { gap: spacing.xs, marginTop: spacing.sm, marginBottom: spacing.md },
  brand: { fontSize: 56, lineHeight: 62 },
  footer: { flexGrow: 1, justifyContent: 'flex-end' },
  backButton: { position: 'absolute', left: spacing.sm },
})
