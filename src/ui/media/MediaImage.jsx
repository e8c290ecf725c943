import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Image, StyleSheet, View } from 'react-native'

import { useResolveMediaQuery } from '../../store/media/mediaApi'
import { Icon, useStyles } from '..'
import { useIsOnline } from '../useIsOnline'

/** The thumbnail of a photo or video, cropped to the size in `style`. A queued photo shows from its local file. */
export function MediaImage({ mediaId, style }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { currentData: media, isError } = useResolveMediaQuery(mediaId)
  const uri = media?.thumbnailUri
  // A load that failed is tried again when the network changes.
  const attemptKey = `${useIsOnline()} ${uri}`
  const [failedAttemptKey, setFailedAttemptKey] = useState()
  const isUnavailable = isError || media?.state === 'rejected' || attemptKey === failedAttemptKey
  return (
    <View style={[styles.frame, style]}>
      {isUnavailable && (
        <View accessible role="img" aria-label={t('media.unavailable')}>
          <Icon name="image-off-outline" size={26} color="textSecondary" />
        </View>
      )}
      {uri && !isUnavailable && (
        <Image
          aria-hidden
          source={{ uri }}
          onError={() => setFailedAttemptKey(attemptKey)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {media?.kind === 'video' && !isUnavailable && (
        <View style={styles.playIcon}>
          <Icon name="play" size={30} color="onLive" />
        </View>
      )}
      {media?.state === 'pending' && (
        <View accessible role="img" aria-label={t('media.pending')} style={styles.pendingIcon}>
          <Icon name="cloud-upload-outline" size={15} color="onLive" />
        </View>
      )}
    </View>
  )
}

const createStyles = ({ colors, spacing, radius }) => {
  const disc = { borderRadius: radius.chip, backgroundColor: colors.backdrop }
  return {
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      backgroundColor: colors.surfaceVariant,
    },
    playIcon: { ...disc, padding: spacing.md },
    pendingIcon: { ...disc, position: 'absolute', left: 6, bottom: 6, padding: spacing.xs },
  }
}
