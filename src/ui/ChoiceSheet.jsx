import { RadioRow } from './RadioRow'
import { Sheet } from './Sheet'

/** Picks one of `options`, each `{ value, label, description?, icon? }`, and closes. */
export function ChoiceSheet({ options, value, onChange, onClose, ...props }) {
  const selectOption = (option) => {
    onClose()
    onChange(option.value)
  }
  return (
    <Sheet isFlush onClose={onClose} {...props}>
      {options.map((option) => (
        <RadioRow
          key={String(option.value)}
          isSelected={option.value === value}
          icon={option.icon}
          title={option.label}
          subtitle={option.description}
          onPress={() => selectOption(option)}
        />
      ))}
    </Sheet>
  )
}
