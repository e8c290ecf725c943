import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Animated, Easing, Keyboard, KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native'
import { Modal, Portal } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useStyles } from '../styles/ThemeProvider'
import { AppText } from './AppText'
import { IconButton } from './IconButton'

const SLIDE_DISTANCE = 48
const SLIDE_DURATION_MS = 220

/** A scrolling bottom sheet. `isFlush` removes the side padding, for list rows. `header` stays above the content. */
export function Sheet({ isVisible, onClose, title, header, isFlush, children }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE))
  useEffect(() => {
    const toValue = isVisible ? 0 : SLIDE_DISTANCE
    const easing = Easing.out(Easing.cubic)
    Animated.timing(translateY, { toValue, easing, duration: SLIDE_DURATION_MS, useNativeDriver: true }).start()
  }, [isVisible, translateY])
  // A keyboard that is already open would cover the sheet: KeyboardAvoidingView reacts only to later events.
  useEffect(() => {
    if (isVisible) Keyboard.dismiss()
  }, [isVisible])

  return (
    <Portal>
      <Modal
        visible={isVisible}
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.cancel')}
        style={styles.wrapper}
        contentContainerStyle={styles.container}
      >
        <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          <Animated.View
            role="dialog"
            aria-label={title}
            style={[styles.sheet, { marginTop: insets.top + 24, transform: [{ translateY }] }]}
          >
            <View style={styles.titleRow}>
              <AppText variant="heading" role="heading" style={styles.title}>
                {title}
              </AppText>
              <IconButton
                variant="plain"
                icon="close"
                color="textSecondary"
                label={t('common.close')}
                onPress={onClose}
              />
            </View>
            {header}
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[!isFlush && styles.padded, { paddingBottom: insets.bottom + 16 }]}
            >
              {children}
            </ScrollView>
          </Animated.View>
        </KeyboardAvoidingView>
      </Modal>
    </Portal>
  )
}

const createStyles = ({ colors, spacing, radius }) => ({
  wrapper: { marginTop: 0, marginBottom: 0 },
  // On iOS, Paper's Surface has an inner view that stretches for `height`, and collapses for `flex`.
  container: { height: '100%' },
  keyboardArea: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  sheet: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    borderTopLeftRadius: radius.card + 4,
    borderTopRightRadius: radius.card + 4,
    backgroundColor: colors.surface,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm, paddingLeft: spacing.lg },
  title: { flex: 1 },
  padded: { paddingHorizontal: spacing.lg, gap: spacing.md },
})
