import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { runTaskInSlices } from '../../../domain/tasks'
import { findSpeedRecords } from '../../../domain/track/speedRecords'
import { Metric, Touchable, useStyles } from '../../../ui'
import { useFormatters } from '../../../ui/useFormatters'

const RECORD_KEYS = ['best2s', 'best10s', 'best5x10s', 'best500m', 'bestNauticalMile', 'best1h', 'alpha500']

// A session stores only the speeds. The runs are found at the first tap, which keeps opening a session fast.
const recordsBySamples = new WeakMap()

async function findRuns(speedSamples, recordKey) {
  if (!recordsBySamples.has(speedSamples)) {
    recordsBySamples.set(speedSamples, runTaskInSlices(findSpeedRecords(speedSamples)))
  }
  return (await recordsBySamples.get(speedSamples))[recordKey]?.runs
}

/** A tap selects a record's runs, and a second tap clears them. */
export function SpeedRecords({ speedRecordsMs, sport, profile, selectedKey, onSelect }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { formatSpeed } = useFormatters(sport)

  const toggleRecord = async (recordKey) => {
    const runs = recordKey !== selectedKey && (await findRuns(profile.trace.speedSamples, recordKey))
    onSelect(runs ? { recordKey, runs, cursorT: profile.pointTimes[runs[0].startIndex] } : {})
  }

  return (
    <View style={styles.records}>
      {RECORD_KEYS.filter((key) => speedRecordsMs[key] != null).map((key) => {
        const label = t(`session.records.${key}`)
        const { value, unit, text } = formatSpeed(speedRecordsMs[key])
        return (
          <Touchable
            key={key}
            role="checkbox"
            aria-checked={key === selectedKey}
            aria-label={`${label} ${text}`}
            onPress={() => toggleRecord(key)}
            style={[styles.record, key === selectedKey && styles.selected]}
          >
            <Metric size="small" label={label} value={value} unit={unit} />
          </Touchable>
        )
      })}
    </View>
  )
}

const createStyles = ({ colors, spacing, radius }) => ({
  records: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.sm, marginVertical: -6 },
  record: { width: '25%', minWidth: 82, padding: spacing.sm, paddingRight: 0, borderRadius: radius.control },
  selected: { backgroundColor: colors.primaryContainer },
})
