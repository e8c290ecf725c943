import { Icon } from './Icon'
import { ListRow } from './ListRow'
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
        <ListRow
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          icon={option.icon}
          title={option.label}
          subtitle={option.description}
          trailing={option.value === value && <Icon name="check" color="primary" />}
          onPress={() => selectOption(option)}
        />
      ))}
    </Sheet>
  )
}
