import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Animated, View } from 'react-native'

import { DAY_MS } from '../../domain/durations'
import { AppText, Card, Icon, MetricGrid, useStyles } from '..'
import { filterRecordsHeldBy } from '../../domain/records/records'
import { getSport } from '../../domain/sports'
import { useServices } from '../../services/ServicesContext'
import { useListSportRecordsQuery } from '../../store/stats/statsApi'
import { useFormatters } from '../useFormatters'
import { formatRecord } from './formatRecord'

const NEW_RECORD_AGE_MS = 7 * DAY_MS

/** Shows the personal records that the rider's own `session` holds. Renders nothing if it holds none. */
export function HeldRecordsCard({ session }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { clock } = useServices()
  const formatters = useFormatters(getSport(session.sportId))
  const { currentData: sportRecords = [] } = useListSportRecordsQuery(session.sportId)
  const records = filterRecordsHeldBy(sportRecords, session.id)
  if (records.length === 0) return null

  const count = records.length
  const isNew = clock.now() - Date.parse(session.endAt) < NEW_RECORD_AGE_MS
  const metrics = records.map((record) => formatRecord(record, { formatters, t }))
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Trophy />
        <View style={styles.titles}>
          <AppText variant="heading" role="heading">
            {isNew ? t('records.new', { count }) : t('records.held', { count })}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('records.scope', { sport: t(`sports.${session.sportId}`) })}
          </AppText>
        </View>
      </View>
      <MetricGrid metrics={metrics} size="small" />
    </Card>
  )
}

function Trophy() {
  const styles = useStyles(createStyles)
  const [scale] = useState(() => new Animated.Value(0.3))
  useEffect(() => {
    const bounce = Animated.spring(scale, { toValue: 1, friction: 4, useNativeDriver: true })
    bounce.start()
    return () => bounce.stop()
  }, [scale])
  return (
    <Animated.View style={[styles.trophy, { transform: [{ scale }] }]}>
      <Icon name="trophy" size={26} color="onAccent" />
    </Animated.View>
  )
}

const createStyles = ({ colors, spacing, radius }) => ({
  card: { borderWidth: 2, borderColor: colors.accent },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  trophy: {
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.chip,
    backgroundColor: colors.accent,
  },
})
