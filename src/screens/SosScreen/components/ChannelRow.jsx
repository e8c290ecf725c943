import { Icon, ListRow } from '../../../ui'

const ICONS_BY_STATE = {
  confirmed: { name: 'check-circle', color: 'success' },
  waiting: { name: 'progress-clock', color: 'warning' },
  needsAction: { name: 'alert-circle', color: 'warning' },
  failed: { name: 'close-circle', color: 'error' },
  unused: { name: 'minus-circle-outline', color: 'textSecondary' },
}

export function ChannelRow({ state, ...props }) {
  return <ListRow aria-live="polite" leading={<Icon size={26} {...ICONS_BY_STATE[state]} />} {...props} />
}
