import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectUserId } from '../../store/auth/authSlice'
import { AppText, Pill, Touchable, useStyles } from '..'
import { ReportButton } from '../community/ReportButton'
import { PhotoStrip } from '../media/PhotoStrip'
import { RiderAvatar } from '../media/RiderAvatar'
import { useFormatters } from '../useFormatters'
import { RatingStars } from './RatingStars'

export function ReviewItem({ review, numberOfLines }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  const { formatAge } = useFormatters()
  const { author } = review
  const isOwn = useSelector(selectUserId) === author.id
  return (
    <View style={styles.review}>
      <View style={styles.header}>
        <Touchable onPress={() => navigation.navigate('RiderProfile', { riderId: author.id })} style={styles.author}>
          <RiderAvatar rider={author} size={38} />
          <View style={styles.authorText}>
            <AppText variant="bodyStrong" numberOfLines={1}>
              {author.displayName}
            </AppText>
            <View style={styles.details}>
              <RatingStars rating={review.rating} />
              <AppText variant="caption" color="textSecondary">
                {formatAge(review.createdAt)}
              </AppText>
            </View>
          </View>
        </Touchable>
        {!isOwn && (
          <ReportButton
            key={review.id}
            itemType="review"
            itemId={review.id}
            variant="plain"
            color="textSecondary"
            style={styles.report}
          />
        )}
      </View>
      {review.isHidden && (
        <Pill tone="warning" icon="eye-off-outline" label={t('reviews.hidden')} style={styles.notice} />
      )}
      {review.text ? (
        <AppText numberOfLines={numberOfLines} style={styles.text}>
          {review.text}
        </AppText>
      ) : null}
      <PhotoStrip photoIds={review.photoIds} size={72} />
    </View>
  )
}

const createStyles = ({ spacing, minTouchSize }) => ({
  review: { gap: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center' },
  author: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: minTouchSize },
  authorText: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  report: { marginRight: -spacing.md },
  notice: { alignSelf: 'flex-start' },
  text: { fontSize: 15, lineHeight: 21 },
})
