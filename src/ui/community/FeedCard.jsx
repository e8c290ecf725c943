import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Pill, useStyles } from '..'
import { PhotoStrip } from '../media/PhotoStrip'
import { RiderAvatar } from '../media/RiderAvatar'
import { SessionCard } from '../session/SessionCard'
import { SessionCardHeader } from '../session/SessionCardHeader'
import { WindPill } from '../wind/WindPill'
import { ReactionButtons } from './ReactionButtons'

/** A feed item. A session that is not on the server yet has no `reactions`. */
export function FeedCard({ session }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  const { id: sessionId, owner, photoIds, reactions, wind } = session
  const header = (
    <SessionCardHeader
      session={session}
      riderName={owner.displayName}
      avatar={<RiderAvatar rider={owner} />}
      onPress={() => navigation.navigate('RiderProfile', { riderId: owner.id })}
    />
  )
  const footer = (
    <>
      <PhotoStrip photoIds={photoIds} size={84} style={styles.photos} />
      {reactions && (
        <View style={styles.reactions}>
          <View style={styles.record}>
            {session.hasRecordJump && <Pill tone="accent" icon="trophy" label={t('feed.highestJump')} />}
          </View>
          <ReactionButtons sessionId={sessionId} reactions={reactions} />
        </View>
      )}
    </>
  )
  return (
    <SessionCard
      session={session}
      header={header}
      footer={footer}
      windPill={wind && <WindPill wind={wind} />}
      onPress={() => navigation.navigate('SessionDetail', { sessionId })}
    />
  )
}

const createStyles = ({ spacing }) => ({
  photos: { paddingHorizontal: 14, paddingBottom: spacing.md },
  reactions: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.md,
    paddingHorizontal: 14,
    paddingBottom: spacing.xs,
  },
  record: { flex: 1, alignItems: 'flex-start' },
})
