import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { useUpdateContactRoleMutation } from '../../../store/api/generated/api'
import { selectContactsEntry } from '../../../store/safety/contactsSlice'
import { refreshContacts } from '../../../store/safety/contactSync'
import { Button, Card, ListRow, SectionHeader, useToast } from '../../../ui'
import { RiderAvatar } from '../../../ui/media/RiderAvatar'

/** The riders who have the user as an emergency contact. */
export function ContactRoles() {
  const { t } = useTranslation()
  const { roles } = useSelector(selectContactsEntry)
  if (roles.length === 0) return null
  return (
    <>
      <SectionHeader title={t('safety.roles.title')} />
      <Card isFlush>
        {roles.map((role) => (
          <RoleRow key={role.rider.id} {...role} />
        ))}
      </Card>
    </>
  )
}

function RoleRow({ rider, isDeclined }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { showError } = useToast()
  const [updateRole, { isLoading }] = useUpdateContactRoleMutation()
  const toggleRefusal = async () => {
    const { error } = await updateRole({ riderId: rider.id, contactRoleUpdate: { isDeclined: !isDeclined } })
    if (error) showError(error)
    else dispatch(refreshContacts())
  }
  return (
    <ListRow
      leading={<RiderAvatar rider={rider} />}
      title={rider.displayName}
      subtitle={isDeclined ? t('safety.roles.declined') : t('safety.roles.active')}
      trailing={
        <Button
          variant="secondary"
          size="small"
          label={isDeclined ? t('safety.roles.accept') : t('safety.roles.decline')}
          isLoading={isLoading}
          onPress={toggleRefusal}
        />
      }
    />
  )
}
