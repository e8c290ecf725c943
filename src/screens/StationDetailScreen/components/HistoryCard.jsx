import { useNavigation } from '@react-navigation/native'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { HOUR_MS } from '../../../domain/durations'
import { AppText, Card, Icon, SegmentedControl, Touchable, useStyles } from '../../../ui'
import { useNow } from '../../../ui/useNow'
import { HistoryChart } from './HistoryChart'

const HOUR_COUNTS = [6, 24, 48]

export function HistoryCard({ station: { history, historyHours } }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  const [hourCount, setHourCount] = useState(HOUR_COUNTS.at(-1))
  const endT = useNow()
  const startT = endT - hourCount * HOUR_MS
  const readings = useMemo(
    () => history.map((reading) => ({ ...reading, t: Date.parse(reading.measuredAt) })).filter(({ t }) => t >= startT),
    [history, startT],
  )

  const premiumPrompt = hourCount > historyHours && (
    <Touchable
      onPress={() => navigation.navigate('Paywall', { reason: 'history' })}
      style={[styles.prompt, { width: `${100 * (1 - historyHours / hourCount)}%` }]}
    >
      <Icon name="lock-outline" color="primary" />
      <AppText variant="label" color="primary" style={styles.centered}>
        {t('stations.unlockHistory')}
      </AppText>
    </Touchable>
  )
  return (
    <Card>
      <SegmentedControl
        label={t('stations.period')}
        options={HOUR_COUNTS.map((value) => ({ value, label: t('stations.hours', { hours: value }) }))}
        value={hourCount}
        onChange={setHourCount}
      />
      {readings.length > 0 ? (
        <HistoryChart key={hourCount} readings={readings} startT={startT} endT={endT} overlay={premiumPrompt} />
      ) : (
        <View style={styles.empty}>
          <AppText color="textSecondary" style={styles.centered}>
            {t('stations.noHistory')}
          </AppText>
        </View>
      )}
    </Card>
  )
}

const createStyles = ({ colors, spacing, radius }) => ({
  prompt: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderTopLeftRadius: radius.control,
    borderBottomLeftRadius: radius.control,
    backgroundColor: colors.primaryContainer,
  },
  centered: { textAlign: 'center' },
  empty: { minHeight: 120, justifyContent: 'center' },
})
