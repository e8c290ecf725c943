import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { v4 as generateUuid } from 'uuid'

import { useAddCommentMutation } from '../../store/api/generated/api'
import fieldLimits from '../../store/api/generated/fieldLimits.json'
import { useCommentPagesInfiniteQuery } from '../../store/community/communityApi'
import { Composer, EmptyState, PagedList, Screen, useToast } from '../../ui'
import { CommentRow } from '../../ui/community/CommentRow'
import { useDiscardPrompt } from '../../ui/useDiscardPrompt'

export function CommentsScreen({ route }) {
  const { sessionId } = route.params
  const { t } = useTranslation()
  const query = useCommentPagesInfiniteQuery(sessionId, { refetchOnMountOrArgChange: true })
  return (
    <Screen
      title={t('comments.title')}
      isScrollable={false}
      footer={<CommentComposer key={sessionId} sessionId={sessionId} />}
    >
      <PagedList
        query={query}
        renderItem={(comment) => <CommentRow comment={comment} sessionId={sessionId} />}
        emptyState={
          <EmptyState icon="comment-outline" title={t('comments.emptyTitle')} message={t('comments.emptyMessage')} />
        }
      />
    </Screen>
  )
}

function CommentComposer({ sessionId }) {
  const { t } = useTranslation()
  const { showError } = useToast()
  const [addComment, { isLoading }] = useAddCommentMutation()
  const [text, setText] = useState('')
  const hasText = text.trim() !== ''
  const { discardSheet } = useDiscardPrompt(hasText && !isLoading)
  // Sending the same text again after a lost response reuses the id, so that the comment is not posted twice.
  const commentIdRef = useRef(null)

  const changeText = (newText) => {
    commentIdRef.current = null
    setText(newText)
  }

  const sendComment = async () => {
    commentIdRef.current ??= generateUuid()
    const { error } = await addComment({
      sessionId,
      commentRequest: { id: commentIdRef.current, text },
    })
    if (error) return showError(error)
    commentIdRef.current = null
    // Text that was typed during the request stays.
    setText((currentText) => currentText.replace(text, '').trimStart())
  }

  return (
    <>
      <Composer
        placeholder={t('comments.add')}
        value={text}
        onChangeText={changeText}
        maxLength={fieldLimits.CommentRequest.text.maxLength}
        canSend={hasText && !isLoading}
        onSend={sendComment}
      />
      {discardSheet}
    </>
  )
}
