const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

/** Returns the props that present a view to screen readers as a slider from 0 to `maxValue`. `onStep` gets 1 or -1. */
export function getSliderProps({ label, value, maxValue, valueText, onStep }) {
  return {
    accessible: true,
    role: 'slider',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': maxValue,
    'aria-valuenow': value,
    'aria-valuetext': valueText,
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  }
}
