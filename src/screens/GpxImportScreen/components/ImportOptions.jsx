import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { getSport } from '../../../domain/sports'
import { Card, ListRow, SwitchRow } from '../../../ui'
import { VisibilityRow } from '../../../ui/session/VisibilityRow'
import { SportPickerSheet } from '../../../ui/sports/SportPickerSheet'

/** The sport and the visibility, asked once for all files. A sport that the rider picks overrides the files' own. */
export function ImportOptions({ options: { sportId, prefersFileSport, visibility }, hasManyFiles, onChange }) {
  const { t } = useTranslation()
  const [isPickingSport, setIsPickingSport] = useState(false)
  return (
    <Card isFlush>
      <ListRow
        icon={getSport(sportId).icon}
        title={t('logbook.sport')}
        value={t(`sports.${sportId}`)}
        onPress={() => setIsPickingSport(true)}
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
      <SportPickerSheet
        isVisible={isPickingSport}
        value={sportId}
        onChange={(value) => onChange({ sportId: value, prefersFileSport: false })}
        onClose={() => setIsPickingSport(false)}
      />
    </Card>
  )
}
