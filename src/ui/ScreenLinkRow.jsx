import { useNavigation } from '@react-navigation/native'

import { useStyles } from '../styles/ThemeProvider'
import { ListRow } from './ListRow'
import { useIsDetailOpen } from './openDetail'

/** A ListRow that opens `screen` with `params`, and is highlighted while that screen is open beside it. */
export function ScreenLinkRow({ screen, params, ...props }) {
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  const isOpen = useIsDetailOpen(screen, params)
  return <ListRow onPress={() => navigation.navigate(screen, params)} style={isOpen && styles.openRow} {...props} />
}

const createStyles = ({ colors }) => ({ openRow: { backgroundColor: colors.primaryContainer } })
