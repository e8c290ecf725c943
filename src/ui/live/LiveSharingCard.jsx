import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectUser } from '../../store/auth/authSlice'
import { selectDeliveryError } from '../../store/live/liveDeliverySlice'
import {
  replaceTrackingLink,
  selectHasDelayedChange,
  selectIsLinkOn,
  setShowsInFeed,
} from '../../store/live/liveSharing'
import { selectIsShownInFeed } from '../../store/live/liveSharingSlice'
import { AppText, Banner, Button, Card, ConfirmSheet, SwitchRow, useStyles } from '..'
import { LiveSharingRow } from './LiveSharingRow'
import { useTrackingLink } from './useTrackingLink'

/** Both switches of live sharing, and the buttons that copy, share and replace the tracking link. */
export function LiveSharingCard() {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const isLinkOn = useSelector(selectIsLinkOn)
  return (
    <Card isFlush>
      <LiveSharingRow />
      {isLinkOn ? (
        <>
          <FeedSwitch />
          <LinkActions />
        </>
      ) : (
        <AppText variant="caption" color="textSecondary" style={styles.section}>
          {t('live.sharing.introduction')}
        </AppText>
      )}
    </Card>
  )
}

function FeedSwitch() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isOn = useSelector(selectIsShownInFeed)
  const defaultVisibility = useSelector((state) => selectUser(state)?.defaultVisibility)
  return (
    <SwitchRow
      icon="account-group-outline"
      title={t('live.audience.title')}
      subtitle={t(`live.audience.${isOn ? defaultVisibility : 'off'}`)}
      isOn={isOn}
      onChange={(isShown) => dispatch(setShowsInFeed(isShown))}
    />
  )
}

function LinkActions() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const styles = useStyles(createStyles)
  const { copyLink, shareLink } = useTrackingLink()
  const hasDelayedChange = useSelector(selectHasDelayedChange)
  const isLinkTaken = useSelector(selectDeliveryError)?.code === 'live_link_taken'
  const [isConfirming, setIsConfirming] = useState(false)
  const [isReplaced, setIsReplaced] = useState(false)

  function replaceLink() {
    dispatch(replaceTrackingLink())
    setIsReplaced(true)
  }

  const buttonProps = { variant: 'secondary', size: 'small', style: styles.button }
  return (
    <View style={styles.section}>
      {hasDelayedChange && (
        <Banner icon="cloud-off-outline" message={t(isLinkTaken ? 'errors.live_link_taken' : 'live.sharing.delayed')} />
      )}
      {isReplaced && <Banner tone="success" icon="link-variant" message={t('live.link.replaced')} />}
      <View style={styles.buttons}>
        <Button {...buttonProps} icon="content-copy" label={t('live.link.copy')} onPress={copyLink} />
        <Button {...buttonProps} icon="share-variant" label={t('live.link.share')} onPress={shareLink} />
      </View>
      <AppText variant="caption" color="textSecondary">
        {t('live.link.explanation')}
      </AppText>
      <Button variant="text" size="small" label={t('live.link.replace')} onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        title={t('live.link.replaceTitle')}
        message={t('live.link.replaceMessage')}
        confirmLabel={t('live.link.replaceConfirm')}
        onConfirm={replaceLink}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  section: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
})
