import { memo, useId } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg'

import { DAY_MS } from '../../domain/durations'
import { AppText, useStyles, useTheme } from '..'
import { useFormatters } from '../useFormatters'
import { ScrubArea } from './ScrubArea'

const SPEED_HEIGHT = 84
const ELEVATION_HEIGHT = 56
const BAR_HEIGHT = 44
// A smaller range is GPS noise, and is not stretched to the height of the chart.
const MIN_ELEVATION_RANGE_M = 30

/** Returns whether the chart of `profile` has an elevation part. */
export function hasElevationChart(profile, sport) {
  return sport.surface !== 'water' && profile.altitudeBinsM.some((altitudeM) => altitudeM !== null)
}

/**
 * Speed and elevation along the timeline of `profile`, a result of `buildTrackProfile`, with a line at each of
 * `cursorTimes`. With `hasHandles` the lines have a grip. Time outside `keptRange` is dimmed. The scrub callbacks
 * receive a time. Other props go to the touch area.
 */
export function TrackChart({
  profile,
  sport,
  timeZone,
  cursorTimes,
  keptRange,
  hasHandles,
  onScrubStart,
  onScrub,
  ...props
}) {
  const styles = useStyles(createStyles)
  const { formatTime, formatWeekday } = useFormatters()
  const { getTime, getRatio } = profile.timeline
  const isLongerThanDay = getTime(1) - getTime(0) > DAY_MS
  const formatPercent = (ratio) => `${ratio * 100}%`
  return (
    <View style={styles.chart}>
      <ScrubArea
        {...props}
        onScrubStart={(ratio) => onScrubStart?.(getTime(ratio))}
        onScrub={(ratio) => onScrub(getTime(ratio))}
        testID="track-chart"
        style={styles.plot}
      >
        {(width) => (
          <>
            <Plot profile={profile} sport={sport} width={width} />
            {keptRange && (
              <View style={[styles.dimmedRange, { left: 0, width: formatPercent(getRatio(keptRange.startT)) }]} />
            )}
            {keptRange && (
              <View style={[styles.dimmedRange, { right: 0, left: formatPercent(getRatio(keptRange.endT)) }]} />
            )}
            {cursorTimes.map((t, index) => (
              <View key={index} style={[styles.cursor, { left: formatPercent(getRatio(t)) }]}>
                {hasHandles && <View style={styles.handle} />}
              </View>
            ))}
          </>
        )}
      </ScrubArea>
      <View style={styles.axis}>
        {[0, 0.5, 1].map((ratio) => (
          <AppText key={ratio} variant="footnote" color="textSecondary">
            {isLongerThanDay && `${formatWeekday(getTime(ratio), timeZone)} `}
            {formatTime(getTime(ratio), timeZone)}
          </AppText>
        ))}
      </View>
    </View>
  )
}

const Plot = memo(function Plot({ profile, sport, width }) {
  const { colors } = useTheme()
  const hasElevation = hasElevationChart(profile, sport)
  const hasSpeed = profile.series.maxSpeedMs !== null
  return (
    <>
      {hasSpeed && <SpeedArea profile={profile} width={width} />}
      {hasElevation && <ElevationArea altitudesM={profile.altitudeBinsM} sport={sport} width={width} />}
      {!hasSpeed && !hasElevation && (
        <Svg width={width} height={BAR_HEIGHT}>
          <Rect y={BAR_HEIGHT / 2 - 4} width={width} height={8} rx={4} fill={colors.primary} />
        </Svg>
      )}
    </>
  )
})

function SpeedArea({ profile: { series, speedBinsMs }, width }) {
  const { speedShades } = useTheme()
  const gradientId = useId()
  const axisMaxMs = Math.max(series.maxSpeedMs, 1)
  const getY = (speedMs) => SPEED_HEIGHT * (1 - speedMs / axisMaxMs)
  const gradientLine = { x1: 0, x2: 0, y1: getY(series.minSpeedMs) + 1, y2: getY(series.maxSpeedMs) }
  return (
    <Svg width={width} height={SPEED_HEIGHT}>
      <Defs>
        <LinearGradient id={gradientId} gradientUnits="userSpaceOnUse" {...gradientLine}>
          {speedShades.map((color, index) => (
            <Stop key={color} offset={(index + 0.5) / speedShades.length} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Path d={buildAreaPath(speedBinsMs, getY, width, SPEED_HEIGHT)} fill={`url(#${gradientId})`} />
    </Svg>
  )
}

function ElevationArea({ altitudesM, sport, width }) {
  const { t } = useTranslation()
  const { formatElevation } = useFormatters(sport)
  const { colors, spacing } = useTheme()
  const knownAltitudesM = altitudesM.filter((altitudeM) => altitudeM !== null)
  const minM = Math.min(...knownAltitudesM)
  const maxM = Math.max(...knownAltitudesM)
  const rangeM = Math.max(maxM - minM, MIN_ELEVATION_RANGE_M)
  const getY = (altitudeM) => ELEVATION_HEIGHT * (0.9 - (0.75 * (altitudeM - minM)) / rangeM)
  const path = buildAreaPath(altitudesM, getY, width, ELEVATION_HEIGHT)
  return (
    <>
      <AppText variant="footnote" color="textSecondary" style={{ marginTop: spacing.sm }}>
        {t('session.elevationRange', { min: formatElevation(minM).value, max: formatElevation(maxM).text })}
      </AppText>
      <Svg width={width} height={ELEVATION_HEIGHT}>
        <Path d={path} fill={colors.primary} fillOpacity={0.35} />
      </Svg>
    </>
  )
}

/** A null among `values` is drawn on the baseline. */
function buildAreaPath(values, getY, width, height) {
  const vertices = values.map((value, index) =>
    [(width * index) / (values.length - 1), value === null ? height : getY(value)].map((number) => number.toFixed(1)),
  )
  return `M0,${height}L${vertices.join('L')}L${width},${height}Z`
}

const createStyles = ({ colors, spacing }) => ({
  chart: { gap: spacing.xs },
  plot: { minHeight: BAR_HEIGHT },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  dimmedRange: { position: 'absolute', top: 0, bottom: 0, backgroundColor: colors.surface, opacity: 0.8 },
  cursor: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    marginLeft: -1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.text,
  },
  handle: {
    width: 16,
    height: 32,
    borderRadius: 8,
    borderWidth: 3,
    borderColor: colors.text,
    backgroundColor: colors.surface,
  },
})
