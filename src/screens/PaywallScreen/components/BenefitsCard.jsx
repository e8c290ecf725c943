import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { getWindColor } from '../../../domain/wind/wind'
import { AppText, Card, ListRow, useStyles, useTheme } from '../../../ui'
import { WindArrow } from '../../../ui/wind/WindArrow'

const BENEFIT_ICONS = { windMap: 'weather-windy', alerts: 'bell-ring-outline', history: 'chart-line' }
const PICTURE_ROWS = [0, 1, 2]
const PICTURE_COLUMNS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9]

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

/** A decorative gust in the colours of the wind map. */
function WindFieldPicture() {
  const { windScale } = useTheme()
  const styles = useStyles(createStyles)
  return PICTURE_ROWS.map((row) => (
    <View key={row} aria-hidden style={styles.pictureRow}>
      {PICTURE_COLUMNS.map((column) => {
        const windKn = Math.max(8, 32 - 3.3 * Math.hypot(column - 6.2, 2 * (row - 1.3)))
        return (
          <View key={column} style={[styles.pictureCell, { backgroundColor: getWindColor(windScale, windKn) }]}>
            <WindArrow
              dirDeg={265 + 28 * Math.sin(column * 0.7 + row * 0.5)}
              size={8 + windKn / 2.6}
              color="onAccent"
            />
          </View>
        )
      })}
    </View>
  ))
}

const createStyles = ({ spacing }) => ({
  card: { paddingBottom: spacing.sm },
  pictureRow: { flexDirection: 'row' },
  pictureCell: { flex: 1, height: 35, alignItems: 'center', justifyContent: 'center' },
  headline: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xs },
  benefit: { paddingVertical: spacing.xs + 2 },
})
