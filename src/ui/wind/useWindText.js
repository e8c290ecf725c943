import { useTranslation } from 'react-i18next'

import { getCompassPoint } from '../../domain/wind/wind'
import { useFormatters } from '../useFormatters'

export function useWindText() {
  const { t } = useTranslation()
  const { formatWind } = useFormatters()
  const abbreviateDirection = (dirDeg) => (dirDeg == null ? '' : t(`wind.compass.${getCompassPoint(dirDeg)}`))
  const getDirectionName = (dirDeg) => t(`wind.compassNames.${getCompassPoint(dirDeg)}`)
  return {
    abbreviateDirection,
    getDirectionName,
    /** "24 kn E" */
    abbreviateWind: ({ windKn, dirDeg }) => `${formatWind(windKn).text} ${abbreviateDirection(dirDeg)}`.trim(),
    /** "24 kn, East", for screen readers. */
    describeWind: ({ windKn, dirDeg }) =>
      dirDeg == null
        ? formatWind(windKn).text
        : t('wind.speedAndDirection', { speed: formatWind(windKn).text, direction: getDirectionName(dirDeg) }),
  }
}
