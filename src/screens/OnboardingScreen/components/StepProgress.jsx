import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../ui'

export function StepProgress({ stepIndex, stepCount }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('onboarding.step', { number: stepIndex + 1, total: stepCount })}
      style={styles.bars}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.bar, index <= stepIndex && styles.reachedBar]} />
      ))}
    </View>
  )
}

const createStyles = ({ colors, spacing, radius }) => ({
  bars: { flexDirection: 'row', gap: spacing.xs + 2 },
  bar: { flex: 1, height: 5, borderRadius: radius.chip, backgroundColor: colors.outline },
  reachedBar: { backgroundColor: colors.primary },
})
