import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { getSport } from '../../domain/sports'
import { AppText, Card, Icon, Metric, useStyles } from '..'
import { TraceThumbnail } from '../map/TraceThumbnail'
import { useIsDetailOpen } from '../openDetail'
import { useFormatters } from '../useFormatters'
import { getSessionTitle, listRowMetrics } from './sessionMetrics'
import { SyncBadge } from './SyncBadge'

/** A session in a dense list. Other props go to its Card. */
export function SessionRow({ session, trailing, style, ...props }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const sport = getSport(session.sportId)
  const formatters = useFormatters(sport)
  const isOpen = useIsDetailOpen('SessionDetail', { sessionId: session.id })
  const details = [formatters.formatDay(session.startAt, session.timeZone), session.spotName]
  return (
    <Card isFlush style={[styles.row, isOpen && styles.openRow, style]} {...props}>
      <TraceThumbnail preview={session.preview} sport={sport} style={styles.thumbnail} />
      <View style={styles.text}>
        <View style={styles.line}>
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.fill}>
            {getSessionTitle(session, t)}
          </AppText>
          <SyncBadge session={session} />
        </View>
        <View style={styles.line}>
          <Icon name={sport.icon} size={15} color="textSecondary" />
          <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.fill}>
            {details.filter(Boolean).join(' · ')}
          </AppText>
        </View>
        <View style={styles.metrics}>
          {listRowMetrics({ session, sport, formatters, t }).map(({ label, value, unit }) => (
            <Metric key={label} size="small" value={value} unit={unit} />
          ))}
        </View>
      </View>
      {trailing}
    </Card>
  )
}

const createStyles = ({ colors, spacing, radius }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.sm, paddingRight: spacing.md },
  openRow: { backgroundColor: colors.primaryContainer },
  thumbnail: { width: 76, height: 76, borderRadius: radius.control },
  text: { flex: 1, gap: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  fill: { flex: 1 },
  metrics: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, marginTop: 3 },
})
