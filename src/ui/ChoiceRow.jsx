import { useState } from 'react'

import { ChoiceSheet } from './ChoiceSheet'
import { ListRow } from './ListRow'

/** A ListRow that shows the label of `value`, and opens a ChoiceSheet of `options`. */
export function ChoiceRow({ icon, title, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false)
  const { label } = options.find((option) => option.value === value)
  return (
    <>
      <ListRow icon={icon} title={title} value={label} onPress={() => setIsOpen(true)} />
      <ChoiceSheet
        isVisible={isOpen}
        title={title}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  )
}
