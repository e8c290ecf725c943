import { memo } from 'react'

import { useIsScreenVisible } from '..'

/** Returns `Component` such that new props do not render it while its screen is hidden. */
export function freezeWhileHidden(Component) {
  const FreezableComponent = memo(Component, (_previousProps, { isHidden }) => isHidden)
  return function FrozenWhileHidden(props) {
    return <FreezableComponent {...props} isHidden={!useIsScreenVisible()} />
  }
}
