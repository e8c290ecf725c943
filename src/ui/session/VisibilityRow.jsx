import { useTranslation } from 'react-i18next'

import { ChoiceRow } from '..'

const ICONS_BY_VISIBILITY = { public: 'earth', followers: 'account-multiple-outline', private: 'lock-outline' }

/** A row of a flush Card that chooses who can see a session. */
export function VisibilityRow({ title: customTitle, value, onChange }) {
  const { t } = useTranslation()
  const title = customTitle ?? t('sessionDetails.visibility')
  const options = Object.entries(ICONS_BY_VISIBILITY).map(([visibility, icon]) => ({
    value: visibility,
    icon,
    label: t(`sessionDetails.visibilities.${visibility}.label`),
    description: t(`sessionDetails.visibilities.${visibility}.description`),
  }))
  return (
    <ChoiceRow icon={ICONS_BY_VISIBILITY[value]} title={title} options={options} value={value} onChange={onChange} />
  )
}
