import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { clamp } from '../../../domain/clamp'
import { MISSING_VALUE } from '../../../i18n/createDateFormatters'
import { AppText, useStyles, useTheme } from '../../../ui'
import { useLiveSelector } from '../../../ui/recording/useLiveSelector'
import { useFormatters } from '../../../ui/useFormatters'

// The height that the label, the unit and the gauge take, and the width of a digit as a share of the font size.
const RESERVED_HEIGHT = 96
const DIGIT_WIDTH_RATIO = 0.52
const MIN_FONT_SIZE = 36
const MAX_FONT_SIZE = 240
// A single dash at the figure's size looks like a solid block.
const MISSING_FIGURE = `${MISSING_VALUE} ${MISSING_VALUE}`
// Until the rider is faster, a full gauge is this share of the sport's highest plausible speed.
const INITIAL_GAUGE_SHARE = 0.3

/** The current speed or pace, as large as the free space allows. */
export function SpeedDisplay({ sport }) {
  const styles = useStyles(createStyles)
  const [size, setSize] = useState({ width: 0, height: 0 })
  return (
    <View style={styles.display} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <SpeedFigure sport={sport} width={size.width} height={size.height} />
      <SpeedGauge sport={sport} />
    </View>
  )
}

function SpeedFigure({ sport, width, height }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { showsPace, showsSpeedBeneathPace, formatSpeedOrPace, formatSpeed } = useFormatters(sport)
  const { value, unit, speedText } = useLiveSelector(({ speedMs }) => ({
    ...formatSpeedOrPace(speedMs),
    speedText: showsSpeedBeneathPace ? formatSpeed(speedMs).text : null,
  }))
  const label = showsPace ? t('counter.metrics.pace') : t('counter.metrics.speed')
  const fittingSize = Math.min(
    width / (Math.max(4, value.length) * DIGIT_WIDTH_RATIO),
    (height - RESERVED_HEIGHT) / 1.1,
  )
  const fontSize = clamp(Math.floor(fittingSize), MIN_FONT_SIZE, MAX_FONT_SIZE)
  const isMissing = value === MISSING_VALUE
  return (
    <View
      accessible
      role="group"
      aria-label={[label, value, unit, speedText].filter(Boolean).join(' ')}
      style={styles.figure}
    >
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2} style={styles.label}>
        {label}
      </AppText>
      <AppText
        variant="figureLarge"
        color={isMissing ? 'textSecondary' : 'text'}
        allowFontScaling={false}
        style={{ fontSize: isMissing ? fontSize / 2 : fontSize, lineHeight: fontSize * 1.1 }}
      >
        {isMissing ? MISSING_FIGURE : value}
      </AppText>
      <AppText variant="title" color="textSecondary" allowFontScaling={false}>
        {speedText ? `${unit} · ${speedText}` : unit}
      </AppText>
    </View>
  )
}

/** Fills the speed shades up to the current speed; all of them at the ride's top speed. */
function SpeedGauge({ sport }) {
  const styles = useStyles(createStyles)
  const { speedShades } = useTheme()
  const filledCellCount = useLiveSelector(({ speedMs, totals }) => {
    const fullSpeedMs = Math.max(totals.maxSpeedMs ?? 0, sport.maxPlausibleSpeedMs * INITIAL_GAUGE_SHARE)
    return Math.round(((speedMs ?? 0) / fullSpeedMs) * speedShades.length)
  })
  return (
    <View aria-hidden style={styles.gauge}>
      {speedShades.map((color, index) => (
        <View key={color} style={[styles.gaugeCell, index < filledCellCount && { backgroundColor: color }]} />
      ))}
    </View>
  )
}

const createStyles = ({ colors, spacing }) => ({
  display: { flex: 1, justifyContent: 'center', gap: spacing.md, overflow: 'hidden' },
  figure: { alignItems: 'center' },
  label: { fontSize: 15 },
  gauge: { flexDirection: 'row', gap: 3, paddingHorizontal: spacing.lg },
  gaugeCell: { flex: 1, height: 12, borderRadius: 4, backgroundColor: colors.surfaceVariant },
})
