import { StackActions } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSelector } from 'react-redux'

import { AppText, CountBadge, Icon, Touchable, useStyles } from '../ui'

export function TabBar({ state, descriptors, navigation }) {
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const openTab = (route) => {
    if (navigation.getParent().getState().index > 0) navigation.dispatch(StackActions.popToTop())
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true })
    navigation.navigate(route.name)
  }
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          tab={descriptors[route.key].options.tab}
          isSelected={index === state.index}
          onPress={() => openTab(route)}
        />
      ))}
    </View>
  )
}

function Tab({ tab, isSelected, onPress }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const badgeCount = useSelector((state) => tab.selectBadgeCount?.(state) ?? 0)
  const isRecordTab = tab.name === 'Record'
  const color = isSelected ? 'primary' : 'textSecondary'
  return (
    <Touchable role="tab" aria-selected={isSelected} aria-label={t(tab.labelKey)} onPress={onPress} style={styles.tab}>
      <View style={[styles.icon, isRecordTab && styles.recordIcon]}>
        <Icon
          name={isSelected || isRecordTab ? tab.icon : `${tab.icon}-outline`}
          size={24}
          color={isRecordTab ? 'onAccent' : color}
        />
        <View style={styles.badge}>
          <CountBadge count={badgeCount} />
        </View>
      </View>
      <AppText variant="footnote" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15} style={styles.label}>
        {t(tab.labelKey)}
      </AppText>
    </Touchable>
  )
}

const createStyles = ({ colors, spacing, radius, typography }) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.surface,
  },
  tab: { flexGrow: 1, flexBasis: 'auto', maxWidth: 120, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  icon: { width: 52, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: radius.chip },
  recordIcon: { backgroundColor: colors.accent },
  badge: { position: 'absolute', top: -2, right: 2 },
  label: { fontFamily: typography.label.fontFamily },
})
