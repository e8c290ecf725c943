import { Icon } from './Icon'
import { ListRow } from './ListRow'

/** A ListRow that is one option of a single choice. */
export function RadioRow({ isSelected, ...props }) {
  const trailing = isSelected ? <Icon name="check" color="primary" /> : null
  return <ListRow role="radio" aria-checked={isSelected} trailing={trailing} {...props} />
}
