import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Animated, View } from 'react-native'

import { useStyles } from '../styles/ThemeProvider'

const PULSE_DURATION_MS = 700
const MIN_ROW_HEIGHT = 60
const MIN_CARD_HEIGHT = 110
const MIN_PICTURE_CARD_HEIGHT = 200

/** The loading state: one pulsing placeholder for each of `heights`, in the layout of the content to come. */
export function Skeleton({ heights, style }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const [opacity] = useState(() => new Animated.Value(1))
  useEffect(() => {
    const fadeTo = (toValue) =>
      Animated.timing(opacity, { toValue, duration: PULSE_DURATION_MS, useNativeDriver: true })
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.6), fadeTo(1)]))
    pulse.start()
    return () => pulse.stop()
  }, [opacity])

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.blocks, { opacity }, style]}
    >
      {heights.map((height, index) => (
        <Placeholder key={index} height={height} />
      ))}
    </Animated.View>
  )
}

/** A plain block, a list row, a card with figures or a card with a picture, whichever is the largest that fits. */
function Placeholder({ height }) {
  const styles = useStyles(createStyles)
  if (height < MIN_ROW_HEIGHT) return <View style={[styles.block, { height }]} />
  return (
    <View style={[styles.card, height < MIN_CARD_HEIGHT && styles.rowCard, { height }]}>
      <View style={styles.row}>
        <View style={styles.avatar} />
        <View style={styles.lines}>
          <View style={[styles.line, styles.titleLine]} />
          <View style={styles.line} />
        </View>
      </View>
      {height >= MIN_PICTURE_CARD_HEIGHT && <View style={styles.picture} />}
      {height >= MIN_CARD_HEIGHT && (
        <View style={styles.row}>
          <View style={styles.figure} />
          <View style={styles.figure} />
          <View style={styles.figure} />
        </View>
      )}
    </View>
  )
}

const createStyles = ({ colors, spacing, radius }) => ({
  blocks: { gap: spacing.md },
  block: { borderRadius: radius.card, backgroundColor: colors.surfaceVariant },
  card: {
    justifyContent: 'space-between',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  rowCard: { justifyContent: 'center', paddingVertical: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  avatar: { width: 40, height: 40, borderRadius: radius.chip, backgroundColor: colors.surfaceVariant },
  lines: { flex: 1, gap: spacing.sm },
  line: { width: '70%', height: 10, borderRadius: radius.chip, backgroundColor: colors.surfaceVariant },
  titleLine: { width: '45%', height: 12 },
  picture: { flex: 1, borderRadius: radius.control, backgroundColor: colors.surfaceVariant },
  figure: { flex: 1, height: 24, borderRadius: spacing.sm, backgroundColor: colors.surfaceVariant },
})
