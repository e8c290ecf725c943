import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText, Icon, Touchable, useStyles } from '../../../ui'

export function PlanPicker({ plans, selectedId, onChange }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  return (
    <View role="radiogroup" aria-label={t('premium.plan')} style={styles.plans}>
      {plans.map(({ id, priceText }) => {
        const isSelected = id === selectedId
        return (
          <Touchable
            key={id}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(id)}
            style={[styles.plan, isSelected && styles.selected]}
          >
            <View style={styles.nameRow}>
              <AppText variant="bodyStrong" style={styles.name}>
                {t(`premium.plans.${id}`)}
              </AppText>
              <Icon
                name={isSelected ? 'check-circle' : 'circle-outline'}
                color={isSelected ? 'primary' : 'textSecondary'}
              />
            </View>
            <AppText variant="figure" numberOfLines={1} adjustsFontSizeToFit>
              {priceText}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {t(`premium.periods.${id}`)}
            </AppText>
          </Touchable>
        )
      })}
    </View>
  )
}

const createStyles = ({ colors, spacing, radius }) => ({
  plans: { flexDirection: 'row', gap: spacing.md },
  plan: {
    flex: 1,
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary },
  nameRow: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
})
