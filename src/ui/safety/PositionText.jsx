import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '..'
import { describeFixQuality, formatCoordinates } from '../../i18n/describePosition'
import { useFormatters } from '../useFormatters'

/** Coordinates large enough to read out on a call, with their time and accuracy. */
export function PositionText({ position, variant }) {
  const { t } = useTranslation()
  const formatters = useFormatters()
  return (
    <View>
      <AppText variant={variant} selectable>
        {formatCoordinates(position)}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {describeFixQuality(t, formatters, position)}
      </AppText>
    </View>
  )
}
