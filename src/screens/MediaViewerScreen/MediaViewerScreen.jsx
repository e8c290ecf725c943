import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StatusBar, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { clamp } from '../../domain/clamp'
import { ThemeProvider } from '../../styles/ThemeProvider'
import { AppText, IconButton, useStyles } from '../../ui'
import { MediaPage } from './components/MediaPage'

export function MediaViewerScreen({ route, navigation }) {
  return (
    <ThemeProvider scheme="dark">
      <StatusBar barStyle="light-content" />
      <MediaViewer {...route.params} onClose={navigation.goBack} />
    </ThemeProvider>
  )
}

function MediaViewer({ mediaIds, initialIndex = 0, onClose }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const [index, setIndex] = useState(initialIndex)
  const lastIndex = mediaIds.length - 1
  const shiftIndex = (step) => setIndex(clamp(index + step, 0, lastIndex))
  const safeArea = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  }
  return (
    <View style={[styles.screen, safeArea]}>
      <View style={styles.header}>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      <MediaPage key={mediaIds[index]} mediaId={mediaIds[index]} onSwipe={shiftIndex} />
      <View style={styles.footer}>
        {lastIndex > 0 && (
          <>
            <IconButton
              icon="chevron-left"
              label={t('media.previous')}
              disabled={index === 0}
              onPress={() => shiftIndex(-1)}
            />
            <AppText variant="figureSmall" aria-live="polite">
              {t('media.position', { number: index + 1, total: mediaIds.length })}
            </AppText>
            <IconButton
              icon="chevron-right"
              label={t('media.next')}
              disabled={index === lastIndex}
              onPress={() => shiftIndex(1)}
            />
          </>
        )}
      </View>
    </View>
  )
}

const createStyles = ({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  footer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xl, minHeight: 68 },
})
