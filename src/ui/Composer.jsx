import { useTranslation } from 'react-i18next'
import { TextInput, View } from 'react-native'

import { useStyles, useTheme } from '../styles/ThemeProvider'
import { IconButton } from './IconButton'

/** A growing text box with a send button, for a Screen's footer. `leading` stands at its left. */
export function Composer({ placeholder, leading, canSend, onSend, ...inputProps }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const styles = useStyles(createStyles)
  return (
    <View style={styles.composer}>
      {leading}
      <TextInput
        multiline
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        style={[styles.input, !inputProps.value && styles.emptyInput]}
        {...inputProps}
      />
      <IconButton variant="filled" icon="send" label={t('common.send')} disabled={!canSend} onPress={onSend} />
    </View>
  )
}

const createStyles = ({ colors, spacing, typography, minTouchSize }) => ({
  composer: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    flex: 1,
    minHeight: minTouchSize,
    maxHeight: 130,
    paddingHorizontal: spacing.lg,
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: minTouchSize / 2,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  emptyInput: { height: minTouchSize },
})
