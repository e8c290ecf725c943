import { useEffect, useState } from 'react'
import { Keyboard } from 'react-native'
import { Portal, Snackbar } from 'react-native-paper'
import { useDispatch, useSelector } from 'react-redux'

import { selectToastMessage, toastDismissed } from '../store/toast/toastSlice'
import { useStyles } from '../styles/ThemeProvider'

const TOAST_DURATION_MS = 4000
// Clear of the tab bar and of a screen's pinned button or composer.
const BOTTOM_OFFSET = 84

export function ToastHost() {
  const dispatch = useDispatch()
  const styles = useStyles(createStyles)
  const message = useSelector(selectToastMessage)
  const keyboardHeight = useKeyboardHeight()
  if (!message) return null
  return (
    <Portal>
      <Snackbar
        key={message}
        visible
        duration={TOAST_DURATION_MS}
        onDismiss={() => dispatch(toastDismissed())}
        wrapperStyle={[styles.wrapper, { bottom: BOTTOM_OFFSET + keyboardHeight }]}
        testID="toast"
        style={styles.toast}
      >
        {message}
      </Snackbar>
    </Portal>
  )
}

function useKeyboardHeight() {
  const [height, setHeight] = useState(0)
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', (event) => setHeight(event.endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ]
    return () => subscriptions.forEach((subscription) => subscription.remove())
  }, [])
  return height
}

const createStyles = ({ spacing, radius }) => ({
  wrapper: { alignItems: 'center', pointerEvents: 'none' },
  toast: { maxWidth: 480, marginHorizontal: spacing.lg, borderRadius: radius.control },
})
