import { useTranslation } from 'react-i18next'

import { sortJumpsByHeight } from '../../../domain/jumps/sortJumpsByHeight'
import { AppText, Card } from '../../../ui'
import { useFormatters } from '../../../ui/useFormatters'
import { BarRow } from '../../../ui/session/BarRow'
import { ExpandableList } from '../../../ui/session/ExpandableList'

/** Lists `jumps`, highest first. */
export function JumpsCard({ jumps, sport, timeZone, selectedJump, onSelect }) {
  const { t } = useTranslation()
  const { formatTime, formatHeight, formatAirtime } = useFormatters(sport)
  const jumpsByHeight = sortJumpsByHeight(jumps)
  const renderJump = (jump, index) => (
    <BarRow
      key={jump.id}
      label={formatTime(jump.takeoffT, timeZone)}
      quantity={formatHeight(jump.heightM, 2)}
      ratio={jump.heightM / jumpsByHeight[0].heightM}
      detail={`${formatAirtime(jump.airtimeSec).text} · ${formatHeight(jump.distanceM, 0).text}`}
      isBest={index === 0}
      isSelected={jump.id === selectedJump?.id}
      onPress={() => onSelect(jump)}
    />
  )
  return (
    <Card title={t('session.jumps')}>
      {jumps.length === 0 && <AppText color="textSecondary">{t('session.noJumps')}</AppText>}
      {jumps.length > 0 && <ExpandableList items={jumpsByHeight} renderItem={renderJump} />}
      <AppText variant="caption" color="textSecondary">
        {t('session.freefallNote')}
      </AppText>
    </Card>
  )
}
