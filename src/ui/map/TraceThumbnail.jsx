import { memo, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle, G, Path } from 'react-native-svg'

import { layOutThumbnail } from '../../domain/map/thumbnail'
import { useGetCoastlineQuery } from '../../store/map/mapApi'
import { THEMES } from '../../styles/themes'
import { AppText, Icon, useTheme } from '..'

const SMALL_SIZE = 100

/**
 * A session's `preview` over the coastline, or the icon of its `sport` if it has no trace. `style` gives the size,
 * `markerColor`, a theme colour name, marks the end of the trace, and `children` lie over the picture.
 */
export function TraceThumbnail({ preview, sport, markerColor, style, children }) {
  const { colors } = useTheme()
  const [size, setSize] = useState(null)
  const hasTrace = preview.some((line) => line.length > 0)
  const groundColor = sport.surface === 'water' ? colors.mapWater : colors.mapLand
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && layout.height > 0 && setSize(layout)}
      style={[styles.thumbnail, { backgroundColor: hasTrace ? groundColor : colors.primaryContainer }, style]}
    >
      {hasTrace && size && (
        <TracePicture preview={preview} markerColor={markerColor} width={size.width} height={size.height} />
      )}
      {!hasTrace && <Icon name={sport.icon} color="primary" size={size?.height > SMALL_SIZE ? 56 : 28} />}
      {children}
    </View>
  )
}

const TracePicture = memo(function TracePicture({ preview, markerColor, width, height }) {
  const { t } = useTranslation()
  const { colors, speedShades } = useTheme()
  const layout = useMemo(() => layOutThumbnail(preview, { width, height }), [preview, width, height])
  const { currentData: coastline } = useGetCoastlineQuery(layout.block)
  const isSmall = height <= SMALL_SIZE
  const strokeWidth = isSmall ? 1.2 : 2.2
  const [cx, cy] = layout.endPosition
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height}>
        {coastline?.isCovered && (
          <Coastline
            coastline={coastline}
            layout={layout}
            width={width}
            height={height}
            shoreWidth={isSmall ? 5 : 14}
          />
        )}
        <G fill="none" strokeLinecap="round" strokeWidth={strokeWidth}>
          <Path
            d={layout.shadePaths.join('')}
            stroke={THEMES.light.colors.text}
            strokeOpacity={0.3}
            strokeWidth={strokeWidth * 1.5}
          />
          {layout.shadePaths.map((path, shadeIndex) => (
            <Path key={shadeIndex} d={path} stroke={speedShades[shadeIndex]} />
          ))}
        </G>
        {markerColor && <Circle cx={cx} cy={cy} r={18} fill={colors[markerColor]} opacity={0.25} />}
        {markerColor && (
          <Circle cx={cx} cy={cy} r={7} fill={colors[markerColor]} stroke={colors.onLive} strokeWidth={3} />
        )}
      </Svg>
      {coastline?.isCovered && !isSmall && (
        <AppText variant="footnote" color="textSecondary" allowFontScaling={false} style={styles.attribution}>
          {t('map.attribution')}
        </AppText>
      )}
    </View>
  )
})

function Coastline({ coastline, layout: { blockOrigin, blockScale }, width, height, shoreWidth }) {
  const { colors } = useTheme()
  const land = buildRingPath(coastline.land)
  const shore = { d: land, fill: 'none', stroke: colors.mapCoastline, strokeLinejoin: 'round' }
  return (
    <>
      <Path d={`M0 0H${width}V${height}H0Z`} fill={colors.mapWater} />
      <G transform={`translate(${blockOrigin.join(' ')}) scale(${blockScale})`}>
        <Path {...shore} strokeWidth={shoreWidth / blockScale} strokeOpacity={0.22} />
        <Path {...shore} strokeWidth={2 / blockScale} />
        <Path d={land} fill={colors.mapLand} />
        <Path d={buildRingPath(coastline.lakes)} fill={colors.mapWater} />
      </G>
    </>
  )
}

function buildRingPath(rings) {
  return rings.map((ring) => `M${ring.join(' ')}Z`).join('')
}

const styles = StyleSheet.create({
  thumbnail: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  attribution: { position: 'absolute', right: 8, bottom: 3, fontSize: 9 },
})
