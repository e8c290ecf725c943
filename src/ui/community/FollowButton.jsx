import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { useFollowRiderMutation, useUnfollowRiderMutation } from '../../store/api/generated/api'
import { selectUserId } from '../../store/auth/authSlice'
import { Button, ConfirmSheet, useToast } from '..'

/** Follows, withdraws the request or unfollows, by `rider.followStatus`. `variant` applies until the rider follows. */
export function FollowButton({ rider, variant = 'filled', size = 'small', style }) {
  const { t } = useTranslation()
  const { showError } = useToast()
  const userId = useSelector(selectUserId)
  const [followRider, following] = useFollowRiderMutation()
  const [unfollowRider, unfollowing] = useUnfollowRiderMutation()
  const [isConfirming, setIsConfirming] = useState(false)
  if (rider.id === userId) return null

  const canFollow = rider.followStatus === 'none'
  // Following again would need the rider's approval.
  const needsConfirmation = rider.followStatus === 'following' && rider.requiresFollowApproval
  const labels = { none: t('riders.follow'), requested: t('riders.requested'), following: t('riders.following') }
  const toggleFollow = () => (canFollow ? followRider : unfollowRider)({ riderId: rider.id }).unwrap().catch(showError)
  return (
    <>
      <Button
        label={labels[rider.followStatus]}
        variant={canFollow ? variant : 'secondary'}
        size={size}
        disabled={following.isLoading || unfollowing.isLoading}
        onPress={needsConfirmation ? () => setIsConfirming(true) : toggleFollow}
        style={style}
      />
      {needsConfirmation && (
        <ConfirmSheet
          isVisible={isConfirming}
          title={t('riders.unfollowTitle', { name: rider.displayName })}
          message={t('riders.unfollowMessage', { name: rider.displayName })}
          confirmLabel={t('riders.unfollow')}
          isDestructive
          onConfirm={toggleFollow}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
