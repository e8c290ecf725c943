import { ScrollView } from 'react-native'

import { useStyles } from '../../../ui'

export function ResultList(props) {
  const styles = useStyles(createStyles)
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      {...props}
    />
  )
}

const createStyles = ({ spacing }) => ({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
})
