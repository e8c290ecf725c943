import { View } from 'react-native'

import { useStyles } from '../styles/ThemeProvider'
import { ListRow } from './ListRow'

/** A ListRow that is a switch as a whole. */
export function SwitchRow({ isOn, onChange, ...props }) {
  const styles = useStyles(createStyles)
  const track = (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={[styles.thumb, isOn && styles.thumbOn]} />
    </View>
  )
  return <ListRow role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)} trailing={track} {...props} />
}

const createStyles = ({ colors, radius }) => ({
  track: { width: 50, height: 30, padding: 3, borderRadius: radius.chip, backgroundColor: colors.outline },
  trackOn: { backgroundColor: colors.primary, alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: radius.chip, backgroundColor: colors.textSecondary },
  thumbOn: { backgroundColor: colors.onPrimary },
})
