import { useTranslation } from 'react-i18next'
import { Platform, View } from 'react-native'
import { useSelector } from 'react-redux'

import { MINUTE_MS } from '../../domain/durations'
import { useOpenUrl } from '../useOpenUrl'
import { AppText, Banner, Button, Card, Icon, useStyles } from '..'
import { useGetSafetyAlertQuery } from '../../store/api/generated/api'
import { selectUserId } from '../../store/auth/authSlice'
import { useFormatters } from '../useFormatters'
import { PositionText } from './PositionText'

const LATE_AFTER_MS = 2 * MINUTE_MS

/** A message of the kind `sos` or `overdue`. Its details stand in until the server says how the alert stands now. */
export function AlertCard({ message: { kind, details, sender } }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { formatDateTime } = useFormatters()
  const isOwn = useSelector(selectUserId) === sender.id
  const { data: alert = details } = useGetSafetyAlertQuery(
    { alertId: details.alertId },
    { refetchOnMountOrArgChange: true },
  )
  const isOpen = !alert.resolvedAt
  const isLate = kind === 'sos' && Date.parse(alert.receivedAt) - Date.parse(alert.occurredAt) > LATE_AFTER_MS
  const color = isOpen ? 'error' : 'textSecondary'
  const titleKey = isOwn ? 'own' : isOpen ? 'open' : 'ended'
  const timeline = [
    t(`alertCard.${kind}.time`, { time: formatDateTime(alert.occurredAt) }),
    isLate && t('alertCard.late', { time: formatDateTime(alert.receivedAt) }),
    !isOpen && t('alertCard.ended', { time: formatDateTime(alert.resolvedAt) }),
  ]
  return (
    <Card style={[styles.card, isOpen && styles.openCard]}>
      <View style={styles.titleRow}>
        <Icon name={kind === 'sos' ? 'lifebuoy' : 'timer-alert-outline'} color={color} size={26} />
        <AppText variant="heading" color={color} style={styles.title}>
          {t(`alertCard.${kind}.${titleKey}`, { name: sender.displayName })}
        </AppText>
      </View>
      <AppText variant="caption" color="textSecondary">
        {timeline.filter(Boolean).join('\n')}
      </AppText>
      {isOpen && <AlertLocation alert={alert} />}
      {isOpen && !isOwn && (
        <AppText variant="caption" color="textSecondary">
          {t('alertCard.advice')}
        </AppText>
      )}
    </Card>
  )
}

/** A message of the kind `safe` or `checkedIn`. */
export function AlertEndNotice({ message: { kind, details, sender, sentAt } }) {
  const { t } = useTranslation()
  const { formatTime, formatDateTime } = useFormatters()
  const isOwn = useSelector(selectUserId) === sender.id
  return (
    <Banner
      tone="success"
      icon="check-circle-outline"
      title={t(`alertCard.${kind}.${isOwn ? 'own' : 'other'}`, { name: sender.displayName })}
      message={details.dueAt ? t('alertCard.extended', { time: formatDateTime(details.dueAt) }) : formatTime(sentAt)}
    />
  )
}

function AlertLocation({ alert: { position, trackingUrl } }) {
  const { t } = useTranslation()
  const openUrl = useOpenUrl()
  return (
    <>
      {position ? (
        <PositionText position={position} variant="bodyStrong" />
      ) : (
        <AppText variant="bodyStrong">{t('alertCard.noPosition')}</AppText>
      )}
      {trackingUrl && <Button variant="danger" label={t('alertCard.seeLive')} onPress={() => openUrl(trackingUrl)} />}
      {position && (
        <Button
          variant={trackingUrl ? 'secondary' : 'danger'}
          size={trackingUrl ? 'small' : 'medium'}
          label={t('alertCard.openMaps')}
          onPress={() => openUrl(buildMapUrl(position))}
        />
      )}
    </>
  )
}

function buildMapUrl({ lat, lon }) {
  return Platform.select({ ios: `maps://?ll=${lat},${lon}&q=SOS`, default: `geo:0,0?q=${lat},${lon}` })
}

const createStyles = ({ colors, spacing }) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    marginVertical: spacing.xs,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  openCard: { borderColor: colors.error },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
})
