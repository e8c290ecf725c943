import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch } from 'react-redux'

import { setSessionLiked } from '../../store/community/reactions'
import { AppText, Icon, Touchable, useStyles, useToast } from '..'

export function ReactionButtons({ sessionId, reactions }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const { showError } = useToast()
  const styles = useStyles(createStyles)
  const { isLiked, likeCount, commentCount } = reactions
  const toggleLike = () => dispatch(setSessionLiked({ sessionId, reactions, isLiked: !isLiked })).catch(showError)
  return (
    <View style={styles.buttons}>
      <Touchable
        role="checkbox"
        aria-checked={isLiked}
        aria-label={t('comments.likeCount', { count: likeCount })}
        onPress={toggleLike}
        style={styles.button}
      >
        <Icon name={isLiked ? 'heart' : 'heart-outline'} color={isLiked ? 'primary' : 'textSecondary'} />
        <AppText variant="caption" color="textSecondary">
          {likeCount}
        </AppText>
      </Touchable>
      <Touchable
        aria-label={t('comments.commentCount', { count: commentCount })}
        onPress={() => navigation.navigate('Comments', { sessionId })}
        style={styles.button}
      >
        <Icon name="comment-outline" size={21} color="textSecondary" />
        <AppText variant="caption" color="textSecondary">
          {commentCount}
        </AppText>
      </Touchable>
    </View>
  )
}

const createStyles = ({ spacing, minTouchSize }) => ({
  buttons: { flexDirection: 'row', marginRight: -spacing.sm },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: minTouchSize,
    minHeight: minTouchSize,
    paddingHorizontal: spacing.sm,
  },
})
