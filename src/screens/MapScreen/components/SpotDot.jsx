import { View } from 'react-native'

import { AppText, Icon, useStyles } from '../../../ui'
import { useFormatters } from '../../../ui/useFormatters'

/** The marker of a spot that is not selected or, with `spotCount`, of a cluster. */
export function SpotDot({ spotCount }) {
  const styles = useStyles(createStyles)
  const { formatNumber } = useFormatters()
  return (
    <View style={[styles.dot, spotCount && styles.cluster]}>
      {spotCount ? (
        <AppText variant="figureSmall" color="onPrimary" allowFontScaling={false} style={styles.count}>
          {formatNumber(spotCount)}
        </AppText>
      ) : (
        <Icon name="windsock" size={17} color="onPrimary" />
      )}
    </View>
  )
}

const createStyles = ({ colors, radius, floatingShadow }) => ({
  dot: {
    minWidth: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.chip,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
    ...floatingShadow,
  },
  cluster: { minWidth: 38, height: 38, paddingHorizontal: 6, borderWidth: 3 },
  count: { fontSize: 17, lineHeight: 22 },
})
