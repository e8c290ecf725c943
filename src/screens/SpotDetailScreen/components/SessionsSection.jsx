import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useListSessionsAtSpotQuery } from '../../../store/spots/spotSessionsApi'
import { AppText, SectionHeader } from '../../../ui'
import { ExpandableList } from '../../../ui/session/ExpandableList'
import { SessionRow } from '../../../ui/session/SessionRow'

export function SessionsSection({ spotId }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { data: sessions } = useListSessionsAtSpotQuery(spotId)
  if (!sessions?.length) return null
  const sessionCount = (
    <AppText variant="caption" color="textSecondary">
      {t('spots.sessionCount', { count: sessions.length })}
    </AppText>
  )
  const renderSession = (session) => (
    <SessionRow
      key={session.id}
      session={session}
      onPress={() => navigation.push('SessionDetail', { sessionId: session.id })}
      style={styles.row}
    />
  )
  return (
    <>
      <SectionHeader title={t('spots.mySessions')} accessory={sessionCount} />
      <ExpandableList items={sessions} renderItem={renderSession} />
    </>
  )
}

const styles = StyleSheet.create({ row: { marginBottom: 8 } })
