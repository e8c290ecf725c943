import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { describeError } from '../../../i18n/describeError'
import { useRenameGroupMutation } from '../../../store/api/generated/api'
import { Button, Sheet } from '../../../ui'
import { GroupTitleField } from '../../../ui/messages/GroupTitleField'

export function RenameGroupSheet({ group, isVisible, onClose }) {
  const { t } = useTranslation()
  const [renameGroup, { isLoading }] = useRenameGroupMutation()
  const { control, handleSubmit, setError } = useForm({ values: { title: group.title } })
  const saveTitle = handleSubmit(async (groupRename) => {
    const { error } = await renameGroup({ conversationId: group.id, groupRename })
    if (error) setError('title', { message: describeError(t, error) })
    else onClose()
  })
  return (
    <Sheet title={t('messages.rename')} isVisible={isVisible} onClose={onClose}>
      <GroupTitleField control={control} autoFocus returnKeyType="done" onSubmitEditing={saveTitle} />
      <Button label={t('common.save')} isLoading={isLoading} onPress={saveTitle} />
    </Sheet>
  )
}
