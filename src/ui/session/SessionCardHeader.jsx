import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { getSport } from '../../domain/sports'
import { AppText, Icon, Touchable, useStyles } from '..'
import { useFormatters } from '../useFormatters'

/**
 * Who rode what, where and when. `accessory` stands at the right, and `onPress` usually opens the rider.
 * `timeText` replaces the age of the session.
 */
export function SessionCardHeader({ session, timeText, riderName, avatar, accessory, onPress }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { formatAge } = useFormatters()
  const Container = onPress ? Touchable : View
  const details = [t(`sports.${session.sportId}`), session.spotName, timeText ?? formatAge(session.startAt)]
  return (
    <View style={styles.header}>
      <Container onPress={onPress} style={styles.rider}>
        {avatar}
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {riderName}
          </AppText>
          <View style={styles.details}>
            <Icon name={getSport(session.sportId).icon} size={15} color="textSecondary" />
            <AppText variant="caption" color="textSecondary" numberOfLines={2} style={styles.text}>
              {details.filter(Boolean).join(' · ')}
            </AppText>
          </View>
        </View>
      </Container>
      {accessory}
    </View>
  )
}

const createStyles = ({ spacing, minTouchSize }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  // An accessory that would leave the text less than `minWidth` moves to its own line.
  rider: { flex: 1, minWidth: 160, flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: minTouchSize },
  text: { flex: 1 },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
})
