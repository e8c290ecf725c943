import { ListRow } from './ListRow'
import { Sheet } from './Sheet'

/** A menu of `actions`, each ListRow props with `onPress`. Falsy entries are left out. It closes on a choice. */
export function ActionSheet({ actions, onClose, ...props }) {
  const runAction = (action) => {
    onClose()
    action.onPress()
  }
  return (
    <Sheet isFlush onClose={onClose} {...props}>
      {actions.filter(Boolean).map((action) => (
        <ListRow key={action.id ?? action.title} trailing={null} {...action} onPress={() => runAction(action)} />
      ))}
    </Sheet>
  )
}
