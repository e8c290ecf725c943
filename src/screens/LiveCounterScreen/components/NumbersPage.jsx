import { useState } from 'react'
import { View } from 'react-native'

import { Card, useStyles } from '../../../ui'
import { LiveMetric } from '../../../ui/recording/LiveMetric'
import { useLiveSelector } from '../../../ui/recording/useLiveSelector'
import { useFormatters } from '../../../ui/useFormatters'
import { SpeedDisplay } from './SpeedDisplay'

// Below either size, the tiles take smaller figures so that the speed keeps its room.
const MIN_REGULAR_WIDTH = 340
const MIN_REGULAR_HEIGHT = 440

export function NumbersPage({ sport }) {
  const styles = useStyles(createStyles)
  const { showsPace } = useFormatters(sport)
  const hasJumps = useLiveSelector(({ jumps }) => jumps.length > 0)
  const [isCompact, setIsCompact] = useState(false)
  const handleLayout = ({ nativeEvent: { layout } }) =>
    setIsCompact(layout.width < MIN_REGULAR_WIDTH || layout.height < MIN_REGULAR_HEIGHT)
  return (
    <View style={styles.page} onLayout={handleLayout}>
      <SpeedDisplay sport={sport} />
      {[['time', 'distance'], listFamilyMetrics(sport, showsPace)].map((names, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {names.map((name) => (
            <Card key={name} style={[styles.tile, isCompact && styles.compactTile]}>
              <LiveMetric
                sport={sport}
                name={name}
                size={isCompact ? 'medium' : 'large'}
                color={name === 'lastJump' && hasJumps ? 'accentText' : 'text'}
              />
            </Card>
          ))}
        </View>
      ))}
    </View>
  )
}

function listFamilyMetrics({ family, surface }, showsPace) {
  if (family === 'board') return ['topSpeed', 'lastJump']
  if (family === 'snow') return ['topSpeed', 'elevationGain']
  if (surface === 'water') return ['topSpeed', 'averageSpeed']
  return [showsPace ? 'averagePace' : 'averageSpeed', 'elevationGain']
}

const createStyles = ({ spacing }) => ({
  page: { flex: 1, gap: spacing.md - 2 },
  row: { flexDirection: 'row', gap: spacing.md - 2 },
  tile: { flex: 1, paddingLeft: 14, paddingRight: spacing.xs },
  compactTile: { paddingVertical: spacing.sm },
})
