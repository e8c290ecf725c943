import { useSelector } from 'react-redux'

import { selectUser } from '../../../store/auth/authSlice'
import { Avatar, Card, ListRow } from '../../../ui'

export function ProfileHeader() {
  const user = useSelector(selectUser)
  if (!user) return null
  return (
    <Card isFlush>
      <ListRow
        leading={<Avatar id={user.id} name={user.displayName} />}
        title={user.displayName}
        subtitle={user.homeName}
      />
    </Card>
  )
}
