import { Portal, Snackbar } from 'react-native-paper'
import { useDispatch, useSelector } from 'react-redux'

import { selectToastMessage, toastDismissed } from '../store/toast/toastSlice'
import { useStyles } from '../styles/ThemeProvider'

const TOAST_DURATION_MS = 4000

export function ToastHost() {
  const dispatch = useDispatch()
  const styles = useStyles(createStyles)
  const message = useSelector(selectToastMessage)
  if (!message) return null
  return (
    <Portal>
      <Snackbar
        key={message}
        visible
        duration={TOAST_DURATION_MS}
        onDismiss={() => dispatch(toastDismissed())}
        wrapperStyle={styles.wrapper}
        style={styles.toast}
      >
        {message}
      </Snackbar>
    </Portal>
  )
}

const createStyles = ({ spacing, radius }) => ({
  // Clear of the tab bar and of a screen's pinned button.
  wrapper: { bottom: 84, alignItems: 'center', pointerEvents: 'none' },
  toast: { maxWidth: 480, marginHorizontal: spacing.lg, borderRadius: radius.control },
})
