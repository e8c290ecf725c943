import { useTranslation } from 'react-i18next'

import { AppText, Card, ListRow, useStyles } from '../../../ui'
import { WindFieldPicture } from './WindFieldPicture'

const BENEFIT_ICONS = { windMap: 'weather-windy', alerts: 'bell-ring-outline', history: 'chart-line' }

export function BenefitsCard({ headline }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  return (
    <Card isFlush style={styles.card}>
      <WindFieldPicture />
      <AppText variant="title" role="heading" style={styles.headline}>
        {headline}
      </AppText>
      {Object.entries(BENEFIT_ICONS).map(([benefit, icon]) => (
        <ListRow
          key={benefit}
          icon={icon}
          title={t(`premium.benefits.${benefit}`)}
          subtitle={t(`premium.benefitHints.${benefit}`)}
          style={styles.benefit}
        />
      ))}
    </Card>
  )
}

const createStyles = ({ spacing }) => ({
  card: { paddingBottom: spacing.sm },
  headline: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xs },
  benefit: { paddingVertical: spacing.xs + 2 },
})
