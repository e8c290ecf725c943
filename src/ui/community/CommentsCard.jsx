import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useGetSessionReactionsQuery } from '../../store/api/generated/api'
import { useCommentPagesInfiniteQuery } from '../../store/community/communityApi'
import { AppText, Button, Card, Skeleton } from '..'
import { CommentRow } from './CommentRow'
import { ReactionButtons } from './ReactionButtons'

const MAX_SHOWN_COUNT = 3

/** The likes and latest comments of a session that is on the server. */
export function CommentsCard({ sessionId }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { currentData: reactions } = useGetSessionReactionsQuery({ sessionId }, { refetchOnMountOrArgChange: true })
  const { currentData: data, error } = useCommentPagesInfiniteQuery(sessionId, { refetchOnMountOrArgChange: true })
  const comments = data?.pages[0].items.slice(0, MAX_SHOWN_COUNT)
  const label =
    reactions?.commentCount > MAX_SHOWN_COUNT
      ? t('comments.showAll', { count: reactions.commentCount })
      : t('comments.add')
  return (
    <Card
      title={t('comments.title')}
      accessory={reactions && <ReactionButtons sessionId={sessionId} reactions={reactions} />}
    >
      {!comments && !error && <Skeleton heights={[44]} />}
      {!comments && error && <AppText color="textSecondary">{t('comments.unavailable')}</AppText>}
      {comments?.map((comment) => (
        <CommentRow key={comment.id} comment={comment} sessionId={sessionId} />
      ))}
      <Button
        variant="secondary"
        size="small"
        label={label}
        onPress={() => navigation.navigate('Comments', { sessionId })}
      />
    </Card>
  )
}
