import { useTranslation } from 'react-i18next'
import { TextInput, View } from 'react-native'

import { useStyles, useTheme } from '../styles/ThemeProvider'
import { Icon } from './Icon'
import { IconButton } from './IconButton'

export function SearchField({ placeholder, value, onChangeText, style, ...props }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const styles = useStyles(createStyles)
  return (
    <View style={[styles.field, style]}>
      <Icon name="magnify" color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        returnKeyType="search"
        maxLength={100}
        style={styles.input}
        {...props}
      />
      {value ? (
        <IconButton
          variant="plain"
          icon="close"
          color="textSecondary"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      ) : null}
    </View>
  )
}

const createStyles = ({ colors, spacing, radius, typography }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
})
