import { useTranslation } from 'react-i18next'

import { Card, SwitchRow } from '../../../ui'
import { VisibilityRow } from '../../../ui/session/VisibilityRow'
import { SportPickerRow } from '../../../ui/sports/SportPickerRow'

/** The sport and the visibility, asked once for all files. A sport that the rider picks overrides the files' own. */
export function ImportOptions({ options: { sportId, prefersFileSport, visibility }, hasManyFiles, onChange }) {
  const { t } = useTranslation()
  return (
    <Card isFlush>
      <SportPickerRow
        title={t('logbook.sport')}
        value={sportId}
        onChange={(value) => onChange({ sportId: value, prefersFileSport: false })}
      />
      {hasManyFiles && (
        <SwitchRow
          icon="file-check-outline"
          title={t('gpx.prefersFileSport')}
          isOn={prefersFileSport}
          onChange={(isOn) => onChange({ prefersFileSport: isOn })}
        />
      )}
      <VisibilityRow value={visibility} onChange={(value) => onChange({ visibility: value })} />
    </Card>
  )
}
