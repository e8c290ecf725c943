import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText, useStyles } from '../../../ui'
import { useFormatters } from '../../../ui/useFormatters'
import { AlertBell } from './AlertBell'

export function SpotHeading({ spot, reviews }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { formatNumber } = useFormatters()
  const rating =
    reviews?.reviewCount > 0 && `★\u00a0${formatNumber(reviews.averageRating, 1)}\u00a0(${reviews.reviewCount})`
  return (
    <View>
      <View style={styles.titleRow}>
        <AppText variant="title" role="heading" style={styles.title}>
          {spot.name}
        </AppText>
        <AlertBell spot={spot} />
      </View>
      <AppText variant="caption" color="textSecondary">
        {[spot.region, spot.countryName, rating, !spot.isOpen && t('spots.closedNow')].filter(Boolean).join(' · ')}
      </AppText>
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: 2 },
  title: { flex: 1 },
})
