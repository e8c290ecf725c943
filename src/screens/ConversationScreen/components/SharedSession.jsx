import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { getSport } from '../../../domain/sports'
import { useGetSessionQuery } from '../../../store/api/generated/api'
import { useGetLocalSessionQuery } from '../../../store/sessions/sessionsApi'
import { AppText, Icon, useStyles } from '../../../ui'
import { TraceThumbnail } from '../../../ui/map/TraceThumbnail'
import { getSessionTitle, listCardMetrics } from '../../../ui/session/sessionMetrics'
import { useFormatters } from '../../../ui/useFormatters'

/** A message holds only the session's id, so the server decides for each viewer whether it is shown. */
export function SharedSession({ sessionId }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { currentData: localSession } = useGetLocalSessionQuery(sessionId)
  const { currentData: sharedSession, error } = useGetSessionQuery({ sessionId }, { skip: localSession !== null })
  const isWithheld = error?.status === 404
  const session = localSession ?? (isWithheld ? null : sharedSession)
  if (session) return <SessionSummary session={session} />
  return (
    <>
      <View style={[styles.picture, styles.placeholder]}>
        {error && <Icon name={isWithheld ? 'eye-off-outline' : 'cloud-off-outline'} size={32} color="textSecondary" />}
      </View>
      <View style={styles.caption}>
        <AppText variant="bodyStrong">{t('messages.kinds.session')}</AppText>
        <AppText variant="caption" color="textSecondary">
          {error ? t(isWithheld ? 'messages.sessionWithheld' : 'common.loadFailed') : t('common.loading')}
        </AppText>
      </View>
    </>
  )
}

function SessionSummary({ session }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const sport = getSport(session.sportId)
  const metrics = listCardMetrics({ session, sport, formatters: useFormatters(sport), t })
  const describeMetric = ({ label, value, unit }) => {
    const text = [value, unit].join(' ').trim()
    return label === t('session.bestJump') ? t('messages.jumpHeight', { height: text }) : text
  }
  return (
    <>
      <TraceThumbnail preview={session.preview} sport={sport} style={styles.picture} />
      <View style={styles.caption}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {getSessionTitle(session, t)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {metrics.map(describeMetric).join(' · ')}
        </AppText>
      </View>
    </>
  )
}

const createStyles = ({ colors, spacing }) => ({
  picture: { height: 128 },
  placeholder: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surfaceVariant },
  caption: { paddingHorizontal: spacing.md + 1, paddingTop: spacing.sm + 2 },
})
