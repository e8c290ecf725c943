const HOLD_DURATION_MS = 1000

/** Returns the props of a Touchable that runs `action` on a press or, with `isLocked`, only once it has been held. */
export function getPressProps(action, { isLocked }) {
  if (!isLocked) return { onPress: action }
  return {
    delayLongPress: HOLD_DURATION_MS,
    onLongPress: action,
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: action,
  }
}
