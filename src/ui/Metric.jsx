import { StyleSheet, View } from 'react-native'

import { AppText } from './AppText'

const SIZES = {
  small: { variant: 'figureSmall', unitFontSize: 13 },
  medium: { variant: 'figure', unitFontSize: 15 },
  large: { variant: 'figureLarge', unitFontSize: 20 },
}

/** A labelled figure with a small, muted unit. `value` and `unit` arrive formatted. */
export function Metric({ label, value, unit, size = 'medium', color, style }) {
  const { variant, unitFontSize } = SIZES[size]
  return (
    <View
      accessible
      role="group"
      aria-label={[label, value, unit].filter((part) => part != null).join(' ')}
      style={style}
    >
      {label && (
        <AppText variant="caption" color="textSecondary" numberOfLines={1} adjustsFontSizeToFit>
          {label}
        </AppText>
      )}
      <AppText variant={variant} color={color} numberOfLines={1} adjustsFontSizeToFit>
        {value}
        {unit && (
          <AppText variant="heading" color="textSecondary" style={{ fontSize: unitFontSize, lineHeight: undefined }}>
            {` ${unit}`}
          </AppText>
        )}
      </AppText>
    </View>
  )
}

/** Lays out `metrics`, a list of Metric props, in rows of `columnCount`. */
export function MetricGrid({ metrics, columnCount = 3, size }) {
  return (
    <View style={styles.grid}>
      {metrics.map((metric) => (
        <Metric key={metric.label} size={size} {...metric} style={[styles.cell, { width: `${100 / columnCount}%` }]} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 10 },
  cell: { paddingRight: 4 },
})
