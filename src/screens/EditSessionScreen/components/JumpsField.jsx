import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { sortJumpsByHeight } from '../../../domain/jumps/sortJumpsByHeight'
import { Banner, Button, Card, IconButton, ListRow } from '../../../ui'
import { ExpandableList } from '../../../ui/session/ExpandableList'
import { useFormatters } from '../../../ui/useFormatters'

/** Edits the form value `deletedJumpIds`. The highest jumps come first, since a false one is usually among them. */
export function JumpsField({ control, session, sport, isDisabled }) {
  const { t } = useTranslation()
  const { formatHeight, formatAirtime, formatTime } = useFormatters(sport)
  const { value: deletedIds, onChange } = useController({ control, name: 'deletedJumpIds' }).field
  const jumpsByHeight = sortJumpsByHeight(session.jumps)

  const renderJump = ({ id, heightM, airtimeSec, takeoffT }) => {
    const height = formatHeight(heightM, 2).text
    if (deletedIds.includes(id)) {
      const restoreJump = () => onChange(deletedIds.filter((deletedId) => deletedId !== id))
      const undoButton = <Button variant="text" size="small" label={t('common.undo')} onPress={restoreJump} />
      return (
        <ListRow
          key={id}
          isDestructive
          title={height}
          subtitle={t('editing.jumpDeleted')}
          trailing={undoButton}
          style={styles.row}
        />
      )
    }
    const deleteButton = (
      <IconButton
        variant="plain"
        icon="trash-can-outline"
        color="textSecondary"
        label={t('editing.deleteJump', { height })}
        disabled={isDisabled}
        onPress={() => onChange([...deletedIds, id])}
      />
    )
    const subtitle = `${formatTime(takeoffT, session.timeZone)} · ${formatAirtime(airtimeSec).text}`
    return <ListRow key={id} title={height} subtitle={subtitle} trailing={deleteButton} style={styles.row} />
  }

  return (
    <>
      {!session.hasTrack && <Banner tone="info" icon="cloud-download-outline" message={t('editing.jumpsNeedTrack')} />}
      <Card isFlush title={t('session.jumps')}>
        <ExpandableList items={jumpsByHeight} renderItem={renderJump} />
      </Card>
    </>
  )
}

const styles = StyleSheet.create({
  row: { paddingVertical: 4, paddingRight: 8 },
})
