import { View } from 'react-native'

import { Icon, useStyles } from '..'

export function SpotMarker() {
  const styles = useStyles(createStyles)
  return (
    <View style={styles.marker}>
      <Icon name="windsock" color="background" />
    </View>
  )
}

const createStyles = ({ colors, radius, floatingShadow }) => ({
  marker: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.chip,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.text,
    pointerEvents: 'none',
    ...floatingShadow,
  },
})
