import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { getWindColor } from '../../domain/wind/wind'
import { AppText, Pill, useStyles, useTheme } from '..'
import { useFormatters } from '../useFormatters'
import { useWindText } from './useWindText'
import { WindArrow } from './WindArrow'

/**
 * An arrow and a speed on the wind scale's colour. `wind` is `{ windKn, dirDeg }`, or null for "No data".
 * `isCompact` leaves out the unit and the compass point; `hasGusts` adds `wind.gustKn`; `isStale` greys it out.
 */
export function WindPill({ wind, hasGusts, isCompact, isStale, style }) {
  const { t } = useTranslation()
  const { colors, windScale } = useTheme()
  const styles = useStyles(createStyles)
  const { formatWind } = useFormatters()
  const { abbreviateWind, describeWind } = useWindText()
  if (wind?.windKn == null) return <Pill label={t('wind.noData')} style={style} />

  const backgroundColor = isStale ? colors.surfaceVariant : getWindColor(windScale, wind.windKn)
  const color = isStale ? 'textSecondary' : 'onAccent'
  const appendGusts = (text) =>
    hasGusts && wind.gustKn != null
      ? t('session.windAndGusts', { wind: text, gust: formatWind(wind.gustKn).value })
      : text
  return (
    <View
      accessible
      role="img"
      aria-label={appendGusts(describeWind(wind))}
      style={[styles.pill, { backgroundColor }, style]}
    >
      {wind.dirDeg != null && <WindArrow dirDeg={wind.dirDeg} color={color} />}
      <AppText variant="figureSmall" color={color} numberOfLines={1} style={styles.text}>
        {isCompact ? formatWind(wind.windKn).value : appendGusts(abbreviateWind(wind))}
      </AppText>
    </View>
  )
}

const createStyles = ({ spacing, radius }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 28,
    paddingHorizontal: spacing.sm + 2,
    borderRadius: radius.chip,
  },
  text: { fontSize: 17, lineHeight: 22 },
})
