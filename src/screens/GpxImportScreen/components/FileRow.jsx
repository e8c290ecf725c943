import { useNavigation } from '@react-navigation/native'
import { skipToken } from '@reduxjs/toolkit/query'
import { useTranslation } from 'react-i18next'

import { getSport } from '../../../domain/sports'
import { describeError } from '../../../i18n/describeError'
import { useGetLocalSessionQuery } from '../../../store/sessions/sessionsApi'
import { Button, Card, Icon, ListRow, useStyles } from '../../../ui'
import { useFormatters } from '../../../ui/useFormatters'

const ICONS_BY_STATUS = {
  waiting: { name: 'file-outline', color: 'textSecondary' },
  working: { name: 'progress-clock', color: 'primary' },
  imported: { name: 'check-circle', color: 'success' },
  duplicate: { name: 'content-duplicate', color: 'textSecondary' },
  missingTimes: { name: 'clock-alert-outline', color: 'warning' },
  failed: { name: 'alert-circle-outline', color: 'error' },
}

/** One picked file and its result. Pressing an imported or duplicate file opens its session. */
export function FileRow({ entry, isBusy, onAddTimes }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const navigation = useNavigation()
  const { file, status, sessionId, error, skippedPointCount, hasPartialTimes } = entry
  const { currentData: session } = useGetLocalSessionQuery(sessionId ?? skipToken)
  const { formatDate, formatDistance } = useFormatters(getSport(session?.sportId))

  function describeResult() {
    if (status === 'failed') return describeError(t, { code: error.code ?? 'storage' })
    if (status !== 'imported' || !session) return t(`gpx.statuses.${status}`)
    const facts = [
      t(`sports.${session.sportId}`),
      formatDate(session.startAt, session.timeZone),
      formatDistance(session.distanceM).text,
    ]
    const notes = [
      skippedPointCount > 0 && t('gpx.skippedPoints', { count: skippedPointCount }),
      hasPartialTimes && t('gpx.partialTimes'),
    ]
    return [facts.join(' · '), ...notes.filter(Boolean)].join('\n')
  }

  return (
    <Card isFlush style={styles.card}>
      <ListRow
        leading={<Icon {...ICONS_BY_STATUS[status]} />}
        title={file.name}
        subtitle={describeResult()}
        onPress={session && !isBusy ? () => navigation.navigate('SessionDetail', { sessionId }) : undefined}
      />
      {status === 'missingTimes' && (
        <Button
          variant="secondary"
          size="small"
          label={t('gpx.addTimes')}
          disabled={isBusy}
          onPress={onAddTimes}
          style={styles.action}
        />
      )}
    </Card>
  )
}

const createStyles = ({ spacing }) => ({
  card: { marginBottom: spacing.sm },
  action: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
})
