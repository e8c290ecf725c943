import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { useDeleteCommentMutation } from '../../store/api/generated/api'
import { selectUserId } from '../../store/auth/authSlice'
import { showReactions } from '../../store/community/reactions'
import { ActionSheet, AppText, ConfirmSheet, IconButton, Touchable, useStyles, useToast } from '..'
import { RiderAvatar } from '../media/RiderAvatar'
import { useFormatters } from '../useFormatters'
import { ReportSheet } from './ReportSheet'

export function CommentRow({ comment, sessionId }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  const { formatAge } = useFormatters()
  const { author } = comment
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={author.displayName}
        onPress={() => navigation.navigate('RiderProfile', { riderId: author.id })}
        style={styles.avatar}
      >
        <RiderAvatar rider={author} size={36} />
      </Touchable>
      <View style={styles.content}>
        <AppText variant="label">
          {author.displayName}
          <AppText variant="caption" color="textSecondary">{` · ${formatAge(comment.createdAt)}`}</AppText>
        </AppText>
        <AppText style={styles.text}>{comment.text}</AppText>
      </View>
      <CommentMenu key={comment.id} comment={comment} sessionId={sessionId} label={t('comments.options')} />
    </View>
  )
}

function CommentMenu({ comment, sessionId, label }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { showError } = useToast()
  const isOwnComment = useSelector(selectUserId) === comment.author.id
  const [deleteComment] = useDeleteCommentMutation()
  const [openSheet, setOpenSheet] = useState(null)
  const closeSheet = () => setOpenSheet(null)
  const confirmDeletion = () =>
    deleteComment({ commentId: comment.id })
      .unwrap()
      .then((reactions) => dispatch(showReactions(sessionId, reactions)), showError)
  const actions = [
    !isOwnComment && { icon: 'flag-outline', title: t('moderation.report'), onPress: () => setOpenSheet('report') },
    comment.canDelete && {
      icon: 'delete-outline',
      title: t('common.delete'),
      isDestructive: true,
      onPress: () => setOpenSheet('delete'),
    },
  ]
  return (
    <>
      <IconButton
        variant="plain"
        icon="dots-horizontal"
        color="textSecondary"
        label={label}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && <ActionSheet isVisible title={label} actions={actions} onClose={closeSheet} />}
      {openSheet === 'report' && <ReportSheet isVisible itemType="comment" itemId={comment.id} onClose={closeSheet} />}
      {openSheet === 'delete' && (
        <ConfirmSheet
          isVisible
          isDestructive
          title={t('comments.deleteTitle')}
          confirmLabel={t('common.delete')}
          onConfirm={confirmDeletion}
          onClose={closeSheet}
        />
      )}
    </>
  )
}

const createStyles = ({ spacing, minTouchSize }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  avatar: { width: minTouchSize, height: minTouchSize, justifyContent: 'center' },
  content: { flex: 1, paddingTop: 3 },
  text: { fontSize: 15, lineHeight: 21 },
})
