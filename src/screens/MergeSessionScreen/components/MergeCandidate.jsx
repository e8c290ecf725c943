import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText, Banner, Icon, SectionHeader, useStyles } from '../../../ui'
import { SessionRow } from '../../../ui/session/SessionRow'
import { useFormatters } from '../../../ui/useFormatters'

/** An adjacent session: a choice, or the reason why it is none. `refusal` comes from `findMergeRefusal`. */
export function MergeCandidate({ label, session, refusal, isSelected, onSelect }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { formatTime } = useFormatters()
  const times = [session.startAt, session.endAt].map((time) => formatTime(time, session.timeZone))
  const choiceProps = !refusal && {
    role: 'radio',
    'aria-checked': isSelected,
    onPress: onSelect,
    trailing: <Icon name={isSelected ? 'check-circle' : 'circle-outline'} color="primary" />,
  }
  return (
    <View style={styles.candidate}>
      <SectionHeader
        title={label}
        accessory={
          <AppText variant="caption" color="textSecondary">
            {times.join(' – ')}
          </AppText>
        }
      />
      <SessionRow session={session} {...choiceProps} />
      {refusal && <Banner icon="information-outline" message={t(`errors.merge_${refusal}`)} />}
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  candidate: { gap: spacing.sm, marginTop: spacing.xs },
})
