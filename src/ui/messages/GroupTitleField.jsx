import { useTranslation } from 'react-i18next'

import { FormTextField } from '..'

export function GroupTitleField(props) {
  const { t } = useTranslation()
  return <FormTextField name="title" schema="GroupRename" label={t('messages.groupName')} isRequired {...props} />
}
