import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { TextInput, View } from 'react-native'

import { useStyles, useTheme } from '../styles/ThemeProvider'
import { AppText } from './AppText'
import { IconButton } from './IconButton'

/** A labelled input with its `error` or `hint` beneath it. Other props go to the TextInput. */
export function TextField({ label, error, hint, suffix, isPassword, onBlur, style, ...props }) {
  const { t } = useTranslation()
  const { colors, isDark } = useTheme()
  const styles = useStyles(createStyles)
  const [isFocused, setIsFocused] = useState(false)
  const [isRevealed, setIsRevealed] = useState(false)
  const handleBlur = (event) => {
    setIsFocused(false)
    onBlur?.(event)
  }
  return (
    <View style={[styles.field, style]}>
      <View style={[styles.box, isFocused && styles.focused, error && styles.invalid]}>
        <View style={styles.inputColumn}>
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.15}
            style={styles.label}
            aria-hidden
          >
            {label}
          </AppText>
          <TextInput
            aria-label={label}
            secureTextEntry={isPassword && !isRevealed}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            placeholderTextColor={colors.textSecondary}
            maxFontSizeMultiplier={1.3}
            onFocus={() => setIsFocused(true)}
            onBlur={handleBlur}
            style={[styles.input, props.multiline && styles.multiline]}
            {...props}
          />
        </View>
        {suffix && (
          <AppText variant="caption" color="textSecondary" style={styles.suffix}>
            {suffix}
          </AppText>
        )}
        {isPassword && (
          <IconButton
            variant="plain"
            color="textSecondary"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? t('common.hidePassword') : t('common.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {(error || hint) && (
        <AppText
          variant="caption"
          color={error ? 'error' : 'textSecondary'}
          role={error ? 'alert' : undefined}
          style={styles.note}
        >
          {error || hint}
        </AppText>
      )}
    </View>
  )
}

const createStyles = ({ colors, spacing, radius, typography }) => ({
  field: { gap: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  inputColumn: { flex: 1 },
  // The input lies under the label, so that a press anywhere in the box focuses it.
  label: { position: 'absolute', top: spacing.sm, left: spacing.lg, right: 0, fontSize: 12, pointerEvents: 'none' },
  input: {
    minHeight: 58,
    paddingTop: 27,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
  suffix: { paddingTop: spacing.lg + 2, paddingRight: spacing.md },
  note: { paddingHorizontal: spacing.xs },
})
