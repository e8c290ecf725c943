import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { useFollowRiderMutation, useUnfollowRiderMutation } from '../../store/api/generated/api'
import { selectUserId } from '../../store/auth/authSlice'
import { Button, useToast } from '..'

/** Follows, withdraws the request or unfollows, by `rider.followStatus`. `variant` applies until the rider follows. */
export function FollowButton({ rider, variant = 'filled', size = 'small', style }) {
  const { t } = useTranslation()
  const { showError } = useToast()
  const userId = useSelector(selectUserId)
  const [followRider, following] = useFollowRiderMutation()
  const [unfollowRider, unfollowing] = useUnfollowRiderMutation()
  if (rider.id === userId) return null

  const canFollow = rider.followStatus === 'none'
  const labels = { none: t('riders.follow'), requested: t('riders.requested'), following: t('riders.following') }
  const toggleFollow = () => (canFollow ? followRider : unfollowRider)({ riderId: rider.id }).unwrap().catch(showError)
  return (
    <Button
      label={labels[rider.followStatus]}
      variant={canFollow ? variant : 'secondary'}
      size={size}
      disabled={following.isLoading || unfollowing.isLoading}
      onPress={toggleFollow}
      style={style}
    />
  )
}
