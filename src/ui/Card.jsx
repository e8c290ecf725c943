import { View } from 'react-native'

import { useStyles } from '../styles/ThemeProvider'
import { SectionHeader } from './SectionHeader'
import { Touchable } from './Touchable'

/** `isFlush` removes the padding, for list rows or a picture. `accessory` stands to the right of `title`. */
export function Card({ title, accessory, isFlush, onPress, style, children, ...props }) {
  const styles = useStyles(createStyles)
  const Container = onPress ? Touchable : View
  return (
    <Container style={[styles.card, !isFlush && styles.padded, style]} onPress={onPress} {...props}>
      {title && <SectionHeader title={title} accessory={accessory} style={isFlush && styles.flushHeader} />}
      {children}
    </Container>
  )
}

const createStyles = ({ colors, spacing, radius }) => ({
  card: { backgroundColor: colors.surface, borderRadius: radius.card, overflow: 'hidden' },
  padded: { padding: spacing.lg, gap: spacing.md },
  flushHeader: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xs },
})
