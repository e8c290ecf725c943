import { View } from 'react-native'

import { useStyles } from '../styles/ThemeProvider'
import { AppText } from './AppText'
import { Icon } from './Icon'
import { WindLines } from './WindLines'

/** A picture, a sentence and, as `children`, what to do next. An `icon` replaces the large picture. */
export function EmptyState({ icon, title, message, messageStyle, children }) {
  const styles = useStyles(createStyles)
  return (
    <View style={styles.state}>
      {icon ? (
        <View style={styles.iconCircle}>
          <Icon name={icon} size={40} color="primary" />
        </View>
      ) : (
        <View style={styles.picture}>
          <WindLines height={200} />
        </View>
      )}
      {title && (
        <AppText variant="title" role="heading" style={styles.text}>
          {title}
        </AppText>
      )}
      <AppText color="textSecondary" style={[styles.text, messageStyle]}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  )
}

const createStyles = ({ colors, spacing, radius }) => ({
  state: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    padding: spacing.lg,
    gap: spacing.sm,
  },
  picture: {
    marginBottom: spacing.lg,
    paddingTop: spacing.md,
    borderRadius: radius.card + 4,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  iconCircle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 88,
    height: 88,
    marginBottom: spacing.sm,
    borderRadius: radius.chip,
    backgroundColor: colors.primaryContainer,
  },
  text: { textAlign: 'center' },
  actions: { marginTop: spacing.md, gap: spacing.sm },
})
