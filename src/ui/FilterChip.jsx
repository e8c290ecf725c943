import { useState } from 'react'

import { Chip } from './Chip'
import { ChoiceSheet } from './ChoiceSheet'

/** A chip that opens a ChoiceSheet, whose props it takes. The option with the value null means all. */
export function FilterChip(props) {
  const [isOpen, setIsOpen] = useState(false)
  const { label, icon } = props.options.find((option) => option.value === props.value)
  const isSelected = props.value !== null
  return (
    <>
      <Chip
        hasMenu
        tone="surface"
        label={label}
        isSelected={isSelected}
        icon={isSelected && icon}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet {...props} isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  )
}
