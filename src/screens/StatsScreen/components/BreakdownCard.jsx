import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText, Card, Icon, Touchable, useStyles } from '../../../ui'
import { ExpandableList } from '../../../ui/session/ExpandableList'
import { useFormatters } from '../../../ui/useFormatters'

/** Compares the session counts of `rows`, each `{ key, label, icon?, totals, sport?, onPress? }`. */
export function BreakdownCard({ title, rows }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  if (rows.length === 0) return null
  const maxCount = Math.max(...rows.map(({ totals }) => totals.sessionCount))
  const columnTitle = (
    <AppText variant="caption" color="textSecondary">
      {t('stats.sessions')}
    </AppText>
  )
  return (
    <Card title={title} accessory={columnTitle} style={styles.card}>
      <ExpandableList
        items={rows}
        renderItem={({ key, ...row }) => <BreakdownRow key={key} maxCount={maxCount} {...row} />}
      />
    </Card>
  )
}

function BreakdownRow({ label, icon, totals, sport, maxCount, onPress }) {
  const styles = useStyles(createStyles)
  const { formatDistance, formatHours, formatNumber } = useFormatters(sport)
  const Container = onPress ? Touchable : View
  return (
    <Container onPress={onPress} style={styles.row}>
      {icon && <Icon name={icon} color="primary" />}
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {label}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {`${formatDistance(totals.distanceM, 0).text} · ${formatHours(totals.movingSec).text}`}
        </AppText>
      </View>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${(100 * totals.sessionCount) / maxCount}%` }]} />
      </View>
      <AppText variant="figureSmall" style={styles.count}>
        {formatNumber(totals.sessionCount)}
      </AppText>
    </Container>
  )
}

const createStyles = ({ colors, spacing, minTouchSize }) => ({
  card: { gap: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: minTouchSize,
    paddingVertical: spacing.xs,
  },
  text: { width: '50%', maxWidth: 220 },
  track: { flex: 1 },
  bar: { height: 8, minWidth: 8, borderRadius: 4, backgroundColor: colors.primary },
  count: { minWidth: 32, textAlign: 'right' },
})
