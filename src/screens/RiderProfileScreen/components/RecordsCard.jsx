import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'

import { getSport } from '../../../domain/sports'
import { Card, Chip, MetricGrid } from '../../../ui'
import { useFormatters } from '../../../ui/useFormatters'

/** `records` holds one entry for each sport, the most ridden first. */
export function RecordsCard({ records }) {
  const { t } = useTranslation()
  const [selectedSportId, setSelectedSportId] = useState(null)
  const selected = records.find(({ sportId }) => sportId === selectedSportId) ?? records[0]
  const sport = getSport(selected.sportId)
  const { formatSpeed, formatDistance, formatHeight } = useFormatters(sport)
  const metrics = [
    { label: t('riders.topSpeed'), ...formatSpeed(selected.maxSpeedMs) },
    { label: t('riders.longest'), ...formatDistance(selected.maxDistanceM) },
    sport.detectsJumps && { label: t('riders.highestJump'), ...formatHeight(selected.bestJumpHeightM) },
  ]
  return (
    <Card title={t('riders.records')} style={styles.card}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.sports}>
        {records.map(({ sportId }) => (
          <Chip
            key={sportId}
            icon={getSport(sportId).icon}
            label={t(`sports.${sportId}`)}
            isSelected={sportId === sport.id}
            onPress={() => setSelectedSportId(sportId)}
          />
        ))}
      </ScrollView>
      <MetricGrid metrics={metrics.filter(Boolean)} />
    </Card>
  )
}

const styles = StyleSheet.create({ card: { gap: 6 }, sports: { gap: 6 } })
