import { View } from 'react-native'

import { useStyles } from '../styles/ThemeProvider'
import { AppText } from './AppText'

const MAX_COUNT = 99

/** Renders nothing for a `count` of zero. */
export function CountBadge({ count }) {
  const styles = useStyles(createStyles)
  if (!count) return null
  return (
    <View style={styles.badge}>
      <AppText variant="footnote" color="onPrimary" maxFontSizeMultiplier={1.2}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </AppText>
    </View>
  )
}

const createStyles = ({ colors, radius }) => ({
  badge: {
    minWidth: 19,
    minHeight: 19,
    paddingHorizontal: 5,
    borderRadius: radius.chip,
    backgroundColor: colors.primary,
    alignItems: 'center',
    justifyContent: 'center',
  },
})
