import { View } from 'react-native'

import { useStyles } from '../../../ui'

export function ProgressBar({ label, fraction }) {
  const styles = useStyles(createStyles)
  const percent = Math.round(fraction * 100)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  )
}

const createStyles = ({ colors }) => ({
  track: { height: 8, borderRadius: 4, overflow: 'hidden', backgroundColor: colors.surfaceVariant },
  fill: { height: 8, borderRadius: 4, backgroundColor: colors.primary },
})
