import { useState } from 'react'

import { ChoiceSheet, ListRow } from '../../../ui'
import { useAccountSettings } from '../../../ui/settings/useAccountSettings'

/** Shows the user's `field`, and changes it to one of `options` in a sheet. */
export function ChoiceRow({ field, icon, title, options }) {
  const [user, changeSettings] = useAccountSettings()
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const { label } = options.find((option) => option.value === user[field])
  return (
    <>
      <ListRow icon={icon} title={title} value={label} onPress={() => setIsSheetVisible(true)} />
      <ChoiceSheet
        isVisible={isSheetVisible}
        title={title}
        options={options}
        value={user[field]}
        onChange={(value) => changeSettings({ [field]: value })}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  )
}
