import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { IconButton, Metric } from '..'
import { useFormatters } from '../useFormatters'

const SMALL_STEP_MS = 5000
const LARGE_STEP_MS = 60_000

/** Moves the time `value` along `timeline` in steps: the precise and accessible alternative to dragging. */
export function TimeStepper({ label, value, timeline, timeZone, onChange }) {
  const { t } = useTranslation()
  const { formatDuration, formatTime } = useFormatters()
  const renderButton = (icon, labelKey, offsetMs) => (
    <IconButton
      variant="plain"
      color="primary"
      icon={icon}
      label={t(labelKey, { label })}
      onPress={() => onChange(timeline.shiftTime(value, offsetMs))}
    />
  )
  const elapsedSec = (timeline.getRatio(value) * timeline.durationMs) / 1000
  return (
    <View style={styles.stepper}>
      {renderButton('chevron-double-left', 'editing.minuteEarlier', -LARGE_STEP_MS)}
      {renderButton('chevron-left', 'editing.secondsEarlier', -SMALL_STEP_MS)}
      <Metric
        size="small"
        label={`${label} ${formatTime(value, timeZone)}`}
        value={`+${formatDuration(elapsedSec).text}`}
        style={styles.time}
      />
      {renderButton('chevron-right', 'editing.secondsLater', SMALL_STEP_MS)}
      {renderButton('chevron-double-right', 'editing.minuteLater', LARGE_STEP_MS)}
    </View>
  )
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -8 },
  time: { flex: 1, alignItems: 'center' },
})
