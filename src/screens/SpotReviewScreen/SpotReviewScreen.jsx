import { useState } from 'react'
import { useController, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import fieldLimits from '../../store/api/generated/fieldLimits.json'
import { useDeleteReviewMutation, useSaveReviewMutation } from '../../store/spots/spotsApi'
import { AppText, Button, Card, ConfirmSheet, FormTextField, IconButton, Screen, useToast } from '../../ui'
import { FormError, setFormError } from '../../ui/FormError'
import { PhotoPicker } from '../../ui/media/PhotoPicker'
import { RatingInput } from '../../ui/spots/RatingStars'
import { useDiscardPrompt } from '../../ui/useDiscardPrompt'

const MAX_PHOTO_COUNT = fieldLimits.ReviewRequest.photoIds.maxItems

/** Adds the rider's review of a spot, or edits `review`, their existing one. */
export function SpotReviewScreen({ navigation, route }) {
  const { spotId, spotName, review } = route.params
  const { t } = useTranslation()
  const { showMessage } = useToast()
  const form = useForm({
    defaultValues: { rating: review?.rating ?? null, text: review?.text ?? '', photoIds: review?.photoIds ?? [] },
  })
  const { control, formState } = form
  const rating = useController({ control, name: 'rating', rules: { required: t('reviews.ratingRequired') } })
  const photos = useController({ control, name: 'photoIds' })
  const { discardSheet, allowLeaving } = useDiscardPrompt(formState.isDirty)
  const [saveReview] = useSaveReviewMutation()
  const [deleteReview] = useDeleteReviewMutation()
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false)

  const closeOnSuccess = async (request, successMessage) => {
    const { error } = await request
    if (error) return setFormError(t, form, error)
    showMessage(successMessage)
    allowLeaving()
    navigation.goBack()
  }
  const submitForm = form.handleSubmit((reviewRequest) =>
    closeOnSuccess(saveReview({ spotId, reviewRequest }), t('reviews.saved')),
  )

  const footer = (
    <>
      <FormError control={control} />
      <Button
        label={review ? t('common.save') : t('reviews.post')}
        isLoading={formState.isSubmitting}
        onPress={submitForm}
      />
    </>
  )
  const deleteButton = review && (
    <IconButton
      icon="trash-can-outline"
      color="error"
      label={t('reviews.delete')}
      onPress={() => setIsConfirmingDeletion(true)}
    />
  )
  return (
    <Screen
      title={review ? t('reviews.edit') : t('reviews.add')}
      subtitle={spotName}
      actions={deleteButton}
      footer={footer}
    >
      <Card style={styles.ratingCard}>
        <AppText variant="heading">{t('reviews.yourRating')}</AppText>
        <RatingInput rating={rating.field.value} onChange={rating.field.onChange} />
        {rating.fieldState.error && (
          <AppText role="alert" variant="caption" color="error">
            {rating.fieldState.error.message}
          </AppText>
        )}
      </Card>
      <FormTextField
        multiline
        control={control}
        name="text"
        schema="ReviewRequest"
        label={t('reviews.text')}
        hint={t('reviews.textHint')}
      />
      <PhotoPicker photoIds={photos.field.value} onChange={photos.field.onChange} maxCount={MAX_PHOTO_COUNT} />
      <ConfirmSheet
        isDestructive
        isVisible={isConfirmingDeletion}
        title={t('reviews.deleteQuestion')}
        confirmLabel={t('common.delete')}
        onConfirm={() => closeOnSuccess(deleteReview({ spotId }), t('reviews.deleted'))}
        onClose={() => setIsConfirmingDeletion(false)}
      />
      {discardSheet}
    </Screen>
  )
}

const styles = StyleSheet.create({ ratingCard: { alignItems: 'center', gap: 4 } })
