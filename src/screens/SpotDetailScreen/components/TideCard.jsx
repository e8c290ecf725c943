import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle, Path } from 'react-native-svg'

import { HOUR_MS } from '../../../domain/durations'
import { computeDistanceM } from '../../../domain/geo'
import { predictTide } from '../../../domain/tides/predictTide'
import { AppText, Card, Touchable, useTheme } from '../../../ui'
import { useFormatters } from '../../../ui/useFormatters'
import { useNow } from '../../../ui/useNow'

const PAST_HOUR_COUNT = 4
const FUTURE_HOUR_COUNT = 24
const MAX_LISTED_EXTREME_COUNT = 4
const CURVE_HEIGHT = 68
const DOT_RADIUS = 5
const PARENTHESIZED_URL = / \(https?:[^)]+\)/g
const WATER_UNITS = { surface: 'water' }

export function TideCard({ spot }) {
  const { t } = useTranslation()
  if (spot.tideStation) return <TidePrediction spot={spot} />
  return (
    <Card title={t('tides.title')}>
      <AppText color="textSecondary">{t('tides.noGauge')}</AppText>
    </Card>
  )
}

function TidePrediction({ spot }) {
  const { t } = useTranslation()
  const { formatDistance, formatHeight, formatTime } = useFormatters(WATER_UNITS)
  const [isCreditExpanded, setIsCreditExpanded] = useState(false)
  const { tideStation, timeZone } = spot
  const nowT = useNow()
  const startT = nowT - (nowT % HOUR_MS) - PAST_HOUR_COUNT * HOUR_MS
  const { curve, extremes } = useMemo(
    () => predictTide(tideStation, startT, startT + (PAST_HOUR_COUNT + FUTURE_HOUR_COUNT) * HOUR_MS),
    [tideStation, startT],
  )
  const currentPoint = curve.findLast((point) => point.t <= nowT)
  const nextExtremes = extremes.filter((extreme) => extreme.t > nowT).slice(0, MAX_LISTED_EXTREME_COUNT)
  const level = formatHeight(currentPoint.levelM).text
  const distance = formatDistance(computeDistanceM(spot, tideStation), 0).text

  const trend = (
    <AppText variant="caption" color="textSecondary">
      {nextExtremes[0]?.isHigh ? t('tides.rising', { level }) : t('tides.falling', { level })}
    </AppText>
  )
  return (
    <Card title={t('tides.title')} accessory={trend} style={styles.card}>
      <TideCurve curve={curve} currentPoint={currentPoint} />
      <View style={styles.extremes}>
        {nextExtremes.map((extreme) => (
          <View key={extreme.t} accessible style={styles.extreme}>
            <AppText variant="footnote" color="textSecondary">
              {extreme.isHigh ? t('tides.high') : t('tides.low')}
            </AppText>
            <AppText variant="figureSmall">{formatTime(extreme.t, timeZone)}</AppText>
            <AppText variant="caption" color="textSecondary">
              {formatHeight(extreme.levelM).text}
            </AppText>
          </View>
        ))}
      </View>
      <Touchable
        aria-expanded={isCreditExpanded}
        onPress={() => setIsCreditExpanded(!isCreditExpanded)}
        style={styles.credit}
      >
        <AppText variant="footnote" color="textSecondary">
          {t('tides.gauge', { name: tideStation.name, distance, datum: tideStation.chartDatum })}
        </AppText>
        <AppText variant="footnote" color="textSecondary" numberOfLines={isCreditExpanded ? undefined : 1}>
          {isCreditExpanded ? tideStation.attribution : tideStation.attribution.replace(PARENTHESIZED_URL, '')}
        </AppText>
      </Touchable>
    </Card>
  )
}

function TideCurve({ curve, currentPoint }) {
  const { colors } = useTheme()
  const [width, setWidth] = useState(0)
  const levelsM = curve.map((point) => point.levelM)
  const [minM, maxM] = [Math.min(...levelsM), Math.max(...levelsM)]
  const projectPoint = ({ t, levelM }) => [
    (width * (t - curve[0].t)) / (curve.at(-1).t - curve[0].t),
    DOT_RADIUS + ((CURVE_HEIGHT - 3 * DOT_RADIUS) * (maxM - levelM)) / (maxM - minM || 1),
  ]
  const line = `M${curve.map(projectPoint).join('L')}`
  const [dotX, dotY] = projectPoint(currentPoint)
  return (
    <View aria-hidden onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <Svg width="100%" height={CURVE_HEIGHT}>
        <Path d={`${line}V${CURVE_HEIGHT}H0Z`} fill={colors.primaryContainer} />
        <Path d={line} fill="none" stroke={colors.primary} strokeWidth={2} />
        <Circle cx={dotX} cy={dotY} r={DOT_RADIUS} fill={colors.text} />
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingBottom: 8 },
  extremes: { flexDirection: 'row' },
  extreme: { flex: 1 },
  credit: { minHeight: 44, justifyContent: 'center' },
})
