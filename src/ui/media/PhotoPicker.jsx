import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'

import { useResolveMediaQuery } from '../../store/media/mediaApi'
import { AppText, Icon, Touchable, useStyles, useTheme } from '..'
import { MediaImage } from './MediaImage'
import { usePickMedia } from './usePickMedia'

const TILE_SIZE = 92

/** A form field for up to `maxCount` photos. A picked photo is already stored and queued when `onChange` names it. */
export function PhotoPicker({ photoIds, onChange, maxCount = 10, label, isLibraryOnly, draftId }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const styles = useStyles(createStyles)
  const addLabel = label ?? t('media.addPhotos', { count: maxCount })
  const { pickMedia, isPicking, sourceSheet } = usePickMedia({
    title: addLabel,
    maxCount: maxCount - photoIds.length,
    isLibraryOnly,
    draftId,
    onPicked: (addedIds) => onChange([...photoIds, ...addedIds]),
  })
  return (
    <View style={styles.tiles}>
      {photoIds.map((mediaId, index) => (
        <PhotoTile
          key={mediaId}
          mediaId={mediaId}
          removeLabel={t('media.removePhoto', { number: index + 1 })}
          disabled={isPicking}
          onRemove={() => onChange(photoIds.filter((id) => id !== mediaId))}
        />
      ))}
      {photoIds.length < maxCount && (
        <Touchable aria-label={addLabel} disabled={isPicking} onPress={pickMedia} style={styles.addTile}>
          {isPicking ? (
            <ActivityIndicator color={colors.primary} aria-label={t('common.loading')} />
          ) : (
            <Icon name="camera-plus-outline" size={26} color="primary" />
          )}
          <AppText variant="label" color="primary" style={styles.addLabel}>
            {addLabel}
          </AppText>
        </Touchable>
      )}
      {sourceSheet}
    </View>
  )
}

function PhotoTile({ mediaId, removeLabel, disabled, onRemove }) {
  const styles = useStyles(createStyles)
  const isRejected = useResolveMediaQuery(mediaId).currentData?.state === 'rejected'
  useEffect(() => {
    if (isRejected) onRemove()
  }, [isRejected, onRemove])
  return (
    <View>
      <MediaImage mediaId={mediaId} style={styles.photo} />
      <Touchable aria-label={removeLabel} disabled={disabled} onPress={onRemove} style={styles.removeButton}>
        <View style={styles.removeIcon}>
          <Icon name="close" size={16} color="onLive" />
        </View>
      </Touchable>
    </View>
  )
}

const createStyles = ({ colors, spacing, radius, minTouchSize }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  photo: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radius.control },
  addTile: {
    minWidth: TILE_SIZE,
    minHeight: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
  },
  addLabel: { textAlign: 'center' },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: minTouchSize,
    height: minTouchSize,
    alignItems: 'flex-end',
    padding: 6,
  },
  removeIcon: { padding: spacing.xs, borderRadius: radius.chip, backgroundColor: colors.backdrop },
})
