import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { getSport } from '../../domain/sports'
import { AppText, Card, Touchable, useStyles } from '..'
import { TraceThumbnail } from '../map/TraceThumbnail'
import { useFormatters } from '../useFormatters'
import { SessionMetricGrid } from './SessionMetricGrid'
import { getSessionTitle, listCardMetrics } from './sessionMetrics'
import { SyncBadge } from './SyncBadge'

/** Any rider's session in a feed. `header` and `footer` lie outside the pressable area, so they may hold buttons. */
export function SessionCard({ session, header, windPill, footer, onPress, style }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const sport = getSport(session.sportId)
  const formatters = useFormatters(sport)
  const { preview } = session
  return (
    <Card isFlush style={style}>
      {header}
      <Touchable onPress={onPress}>
        <TraceThumbnail preview={preview} sport={sport} style={preview.length > 0 ? styles.trace : styles.sportIcon}>
          <View style={styles.windPill}>{windPill}</View>
        </TraceThumbnail>
        <View style={styles.body}>
          <View style={styles.titleRow}>
            <AppText variant="heading" numberOfLines={2} style={styles.title}>
              {getSessionTitle(session, t)}
            </AppText>
            <SyncBadge session={session} />
          </View>
          <SessionMetricGrid metrics={listCardMetrics({ session, sport, formatters, t })} />
        </View>
      </Touchable>
      {footer}
    </Card>
  )
}

const createStyles = ({ spacing }) => ({
  trace: { height: 190 },
  sportIcon: { height: 110 },
  windPill: { position: 'absolute', top: spacing.md, left: spacing.md },
  body: { gap: 6, paddingHorizontal: 14, paddingVertical: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
})
