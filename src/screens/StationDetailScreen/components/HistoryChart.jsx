import { memo, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Svg, { Line, Path } from 'react-native-svg'

import { findNearestReading, listAxisTicks, splitAtOutages } from '../../../domain/wind/history'
import { AppText, Pill, useStyles, useTheme } from '../../../ui'
import { getSliderProps } from '../../../ui/getSliderProps'
import { ScrubArea } from '../../../ui/session/ScrubArea'
import { useFormatters } from '../../../ui/useFormatters'
import { useWindText } from '../../../ui/wind/useWindText'
import { WindArrow } from '../../../ui/wind/WindArrow'

const PLOT_HEIGHT = 170
const AXIS_WIDTH = 28
const ARROW_COUNT = 10
const DOT_SIZE = 10

/** The mean wind as a line under a band for the gusts, with a scrubber. `overlay` lies over the plot. */
export function HistoryChart({ readings, startT, endT, overlay }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { formatTime, formatWeekday, formatWind, windUnitKn } = useFormatters()
  const { abbreviateWind } = useWindText()
  const [cursorT, setCursorT] = useState(null)
  const ticks = useMemo(() => listAxisTicks(Math.max(...readings.map(getPeakKn)) / windUnitKn), [readings, windUnitKn])
  const maxKn = ticks.at(-1) * windUnitKn
  const selected = findNearestReading(readings, cursorT ?? endT)
  const selectedIndex = readings.indexOf(selected)

  const formatMoment = (time) => `${formatWeekday(time)} ${formatTime(time)}`
  const gusts = selected.gustKn != null && t('wind.gustSpeed', { speed: formatWind(selected.gustKn).value })
  const description = [formatMoment(selected.t), abbreviateWind(selected), gusts].filter(Boolean).join(' · ')
  const stepCursor = (step) => setCursorT((readings[selectedIndex + step] ?? selected).t)

  return (
    <View style={styles.chart}>
      <Pill tone="inverse" label={description} style={styles.readout} />
      <View>
        <View aria-hidden style={styles.speedAxis}>
          {ticks.map((tick) => (
            <AppText key={tick} variant="footnote" color="textSecondary" allowFontScaling={false}>
              {tick}
            </AppText>
          ))}
        </View>
        <ScrubArea
          {...getSliderProps({
            label: t('stations.chart'),
            value: selectedIndex,
            maxValue: readings.length - 1,
            valueText: description,
            onStep: stepCursor,
          })}
          onScrub={(ratio) => setCursorT(startT + ratio * (endT - startT))}
          style={styles.plot}
        >
          {(width) => (
            <>
              <Plot
                readings={readings}
                startT={startT}
                endT={endT}
                maxKn={maxKn}
                width={width}
                tickCount={ticks.length}
              />
              <View style={[styles.cursor, { left: width * Math.min(1, (selected.t - startT) / (endT - startT)) }]}>
                <View style={[styles.dot, { top: getY(selected.windKn, maxKn) - DOT_SIZE / 2 }]} />
              </View>
            </>
          )}
        </ScrubArea>
        <View style={styles.overlay}>{overlay}</View>
      </View>
      <DirectionRow readings={readings} startT={startT} endT={endT} />
      <View style={styles.timeAxis}>
        {[formatMoment(startT), formatMoment((startT + endT) / 2), t('stations.now')].map((label) => (
          <AppText key={label} variant="footnote" color="textSecondary">
            {label}
          </AppText>
        ))}
      </View>
    </View>
  )
}

const getPeakKn = ({ windKn, gustKn }) => Math.max(windKn, gustKn ?? 0)
const getY = (speedKn, maxKn) => PLOT_HEIGHT * (1 - speedKn / maxKn)

const Plot = memo(function Plot({ readings, startT, endT, maxKn, width, tickCount }) {
  const { colors } = useTheme()
  const projectPoint = (t, speedKn) =>
    [(width * (t - startT)) / (endT - startT), getY(speedKn, maxKn)].map((n) => n.toFixed(1))
  const buildWindLine = (group) => group.map((reading) => projectPoint(reading.t, reading.windKn)).join('L')
  const buildReversedGustLine = (group) =>
    group
      .map((reading) => projectPoint(reading.t, getPeakKn(reading)))
      .reverse()
      .join('L')
  const groups = splitAtOutages(readings)
  const gridYs = Array.from({ length: tickCount }, (_, index) => 0.5 + ((PLOT_HEIGHT - 1) * index) / (tickCount - 1))
  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      {gridYs.map((y) => (
        <Line key={y} x2={width} y1={y} y2={y} stroke={colors.outline} />
      ))}
      <Path
        d={groups.map((group) => `M${buildWindLine(group)}L${buildReversedGustLine(group)}Z`).join('')}
        fill={colors.primary}
        fillOpacity={0.25}
      />
      {/* The zero-length segment makes a lone reading visible as a dot. */}
      <Path
        d={groups.map((group) => `M${buildWindLine(group)}h0`).join('')}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  )
})

const DirectionRow = memo(function DirectionRow({ readings, startT, endT }) {
  const styles = useStyles(createStyles)
  const intervalMs = (endT - startT) / ARROW_COUNT
  return (
    <View style={styles.arrows}>
      {Array.from({ length: ARROW_COUNT }, (_, index) => {
        const centerT = startT + (index + 0.5) * intervalMs
        const { t, dirDeg } = findNearestReading(readings, centerT)
        const hasDirection = dirDeg != null && Math.abs(t - centerT) <= intervalMs / 2
        return (
          <View key={index} style={styles.arrow}>
            {hasDirection && <WindArrow dirDeg={dirDeg} size={15} color="textSecondary" />}
          </View>
        )
      })}
    </View>
  )
})

const createStyles = ({ colors, spacing }) => ({
  chart: { gap: spacing.sm },
  readout: { alignSelf: 'center', marginBottom: spacing.xs },
  speedAxis: {
    position: 'absolute',
    top: -7,
    bottom: -7,
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
  },
  plot: { height: PLOT_HEIGHT, marginLeft: AXIS_WIDTH },
  overlay: { position: 'absolute', top: 0, bottom: 0, left: AXIS_WIDTH, right: 0, pointerEvents: 'box-none' },
  cursor: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.text },
  dot: {
    position: 'absolute',
    left: 0.5 - DOT_SIZE / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    backgroundColor: colors.text,
  },
  arrows: { flexDirection: 'row', marginLeft: AXIS_WIDTH },
  arrow: { flex: 1, alignItems: 'center' },
  timeAxis: { flexDirection: 'row', justifyContent: 'space-between', marginLeft: AXIS_WIDTH },
})
