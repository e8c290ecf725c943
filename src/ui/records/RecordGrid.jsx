import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText, Button, Card, Icon, Metric, useStyles } from '..'
import { useFormatters } from '../useFormatters'
import { formatRecord } from './formatRecord'

const COLLAPSED_COUNT = 4
const ICONS_BY_QUANTITY = {
  speed: 'lightning-bolt',
  speedOrPace: 'speedometer',
  height: 'arrow-up-bold',
  airtime: 'timer-outline',
  distance: 'map-marker-distance',
  time: 'clock-outline',
  elevation: 'image-filter-hdr',
}

/** Shows the `records` of `sport`, from `findRecords`. Each opens its session. */
export function RecordGrid({ records, sport }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const [isExpanded, setIsExpanded] = useState(false)
  const visibleRecords = isExpanded ? records : records.slice(0, COLLAPSED_COUNT)
  return (
    <View>
      <View style={styles.grid}>
        {visibleRecords.map((record) => (
          <RecordTile key={record.id} record={record} sport={sport} />
        ))}
      </View>
      {visibleRecords.length < records.length && (
        <Button
          variant="text"
          size="small"
          label={t('records.showAll', { count: records.length })}
          onPress={() => setIsExpanded(true)}
          style={styles.showAll}
        />
      )}
    </View>
  )
}

function RecordTile({ record, sport }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const navigation = useNavigation()
  const formatters = useFormatters(sport)
  const { label, value, unit, text } = formatRecord(record, { formatters, t })
  const { id: sessionId, spotName, startAt, timeZone } = record.session
  const details = [formatters.formatDate(startAt, timeZone), spotName].filter(Boolean)
  return (
    <Card
      aria-label={[label, text, ...details].join(', ')}
      onPress={() => navigation.push('SessionDetail', { sessionId })}
      style={styles.tile}
    >
      <View style={styles.labelRow}>
        <Icon name={ICONS_BY_QUANTITY[record.quantity]} size={17} color="primary" />
        <AppText variant="caption" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
      </View>
      <Metric value={value} unit={unit} />
      {details.map((detail) => (
        <AppText key={detail} variant="caption" color="textSecondary" numberOfLines={1}>
          {detail}
        </AppText>
      ))}
    </Card>
  )
}

const createStyles = ({ spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { flexBasis: '40%', flexGrow: 1, gap: 0, paddingVertical: spacing.md + 2 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: 2 },
  label: { flex: 1 },
  showAll: { marginTop: spacing.xs, marginBottom: -spacing.sm },
})
