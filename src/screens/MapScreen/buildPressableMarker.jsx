import { StyleSheet } from 'react-native'

import { Touchable } from '../../ui'

/** Returns an entry of a map's `markers`: `element` in a touch target. `label` is for screen readers. */
export function buildPressableMarker({ lat, lon }, { id, label, element, onPress }) {
  return {
    id,
    position: [lon, lat],
    anchor: 'center',
    onPress,
    element: (
      <Touchable aria-label={label} onPress={onPress} style={styles.target}>
        {element}
      </Touchable>
    ),
  }
}

const styles = StyleSheet.create({
  target: { minWidth: 44, minHeight: 44, alignItems: 'center', justifyContent: 'center' },
})
