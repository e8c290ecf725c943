import { useTranslation } from 'react-i18next'

import { useListReviewPagesInfiniteQuery } from '../../store/spots/spotsApi'
import { Button, Card, EmptyState, PagedList, Screen } from '../../ui'
import { ReviewItem } from '../../ui/spots/ReviewItem'

export function SpotReviewsScreen({ route: { params }, navigation }) {
  const { t } = useTranslation()
  const query = useListReviewPagesInfiniteQuery(params.spotId, { refetchOnMountOrArgChange: true })
  return (
    <Screen title={t('reviews.title')} subtitle={params.spotName} isScrollable={false}>
      <PagedList
        query={query}
        itemHeight={110}
        emptyState={
          <EmptyState icon="star-outline" message={t('reviews.none')}>
            <Button label={t('reviews.add')} onPress={() => navigation.navigate('SpotReview', params)} />
          </EmptyState>
        }
        renderItem={(review) => (
          <Card>
            <ReviewItem review={review} />
          </Card>
        )}
      />
    </Screen>
  )
}
