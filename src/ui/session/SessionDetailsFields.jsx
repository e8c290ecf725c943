import { useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Card, FormTextField, ListRow } from '..'
import { PhotoPicker } from '../media/PhotoPicker'
import { SpotPickerSheet } from '../spots/SpotPickerSheet'
import { VisibilityRow } from './VisibilityRow'

/** Returns the form values that SessionDetailsFields edits. */
export function convertToFormValues({ title = '', spotId, spotName, visibility, photoIds = [] }) {
  return { title, spot: spotId ? { id: spotId, name: spotName } : null, visibility, photoIds }
}

/** Returns the session's fields for those form values. */
export function convertToSessionFields({ title, spot, visibility, photoIds }) {
  return { title: title.trim(), spotId: spot?.id ?? null, spotName: spot?.name ?? null, visibility, photoIds }
}

/** Returns only the fields that the rider has changed, so that saving never undoes an edit from another device. */
export function listChangedFields(values, defaultValues) {
  const getFields = (formValues) => ({ ...convertToSessionFields(formValues), sportId: formValues.sportId })
  const defaultFields = getFields(defaultValues)
  const changes = Object.fromEntries(
    Object.entries(getFields(values)).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(defaultFields[name]),
    ),
  )
  return {
    ...changes,
    ...('spotId' in changes && { spotName: values.spot?.name ?? null }),
    ...('photoIds' in changes && { basePhotoIds: defaultValues.photoIds }),
  }
}

/** A session's title, spot, visibility and photos, in a react-hook-form. Spots near `position` are listed first. */
export function SessionDetailsFields({ control, position, titlePlaceholder, draftId }) {
  const { t } = useTranslation()
  const [isPickingSpot, setIsPickingSpot] = useState(false)
  const spot = useController({ control, name: 'spot' }).field
  const visibility = useController({ control, name: 'visibility' }).field
  const photoIds = useController({ control, name: 'photoIds' }).field
  const chooseSpot = (choice) => {
    spot.onChange(choice && { id: choice.id, name: choice.name })
    // Marks the field as touched, even when the choice is "No spot" again.
    spot.onBlur()
  }
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('sessionDetails.title')}
        placeholder={titlePlaceholder}
        schema="SessionCreateRequest"
        returnKeyType="done"
      />
      <Card isFlush>
        <ListRow
          icon="map-marker-outline"
          title={t('sessionDetails.spot')}
          value={spot.value?.name ?? t('spots.picker.noSpot')}
          onPress={() => setIsPickingSpot(true)}
        />
        <VisibilityRow value={visibility.value} onChange={visibility.onChange} />
      </Card>
      <PhotoPicker photoIds={photoIds.value} onChange={photoIds.onChange} draftId={draftId} />
      <SpotPickerSheet
        isVisible={isPickingSpot}
        position={position}
        value={spot.value?.id}
        onChange={chooseSpot}
        onClose={() => setIsPickingSpot(false)}
      />
    </>
  )
}
