import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { AppText, Button, Card, SectionHeader } from '../../../ui'
import { ReviewItem } from '../../../ui/spots/ReviewItem'

const PREVIEW_LINE_COUNT = 4

export function ReviewsCard({ spot, reviews: { own, latest, reviewCount } }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const params = { spotId: spot.id, spotName: spot.name }
  const reviews = own ? [own, ...latest] : latest
  return (
    <Card>
      <SectionHeader
        title={t('reviews.title')}
        actionLabel={own ? t('reviews.edit') : t('reviews.add')}
        onAction={() => navigation.navigate('SpotReview', { ...params, review: own })}
      />
      {reviews.length === 0 && <AppText color="textSecondary">{t('reviews.none')}</AppText>}
      {reviews.map((review) => (
        <ReviewItem key={review.id} review={review} numberOfLines={PREVIEW_LINE_COUNT} />
      ))}
      {reviewCount > 0 && (
        <Button
          variant="secondary"
          size="small"
          label={t('reviews.readAll', { count: reviewCount })}
          onPress={() => navigation.navigate('SpotReviews', params)}
        />
      )}
    </Card>
  )
}
