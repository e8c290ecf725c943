import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'

import { Touchable, useStyles } from '..'
import { MediaImage } from './MediaImage'

/** A scrolling row of square photos that open the viewer. Renders nothing without photos. */
export function PhotoStrip({ photoIds, size = 112, style }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  if (photoIds.length === 0) return null
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={[styles.photos, style]}
    >
      {photoIds.map((mediaId, index) => (
        <Touchable
          key={mediaId}
          aria-label={t('media.openPhoto', { number: index + 1, total: photoIds.length })}
          onPress={() => navigation.navigate('MediaViewer', { mediaIds: photoIds, initialIndex: index })}
        >
          <MediaImage mediaId={mediaId} style={[styles.photo, { width: size, height: size }]} />
        </Touchable>
      ))}
    </ScrollView>
  )
}

const createStyles = ({ spacing, radius }) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  photos: { gap: spacing.sm },
  photo: { borderRadius: radius.control },
})
