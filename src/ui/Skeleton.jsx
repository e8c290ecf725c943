import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Animated, View } from 'react-native'

import { useStyles } from '../styles/ThemeProvider'

const PULSE_DURATION_MS = 700

/** The loading state: one pulsing block for each of `heights`, in the layout of the content to come. */
export function Skeleton({ heights, style }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const [opacity] = useState(() => new Animated.Value(1))
  useEffect(() => {
    const fadeTo = (toValue) =>
      Animated.timing(opacity, { toValue, duration: PULSE_DURATION_MS, useNativeDriver: true })
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.5), fadeTo(1)]))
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
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  )
}

const createStyles = ({ colors, spacing, radius }) => ({
  blocks: { gap: spacing.md },
  block: { borderRadius: radius.card, backgroundColor: colors.surfaceVariant },
})
