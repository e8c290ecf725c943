import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useFormatters } from '../../ui/useFormatters'

// In the rider's distance unit.
const RADII = [25, 50, 100, 250, 500]

/** Holds the search radius, one of RADII or null for anywhere. Without an `origin` it is always null. */
export function useSearchRadius({ origin, initialRadius }) {
  const { t } = useTranslation()
  const { formatDistance, distanceUnitM } = useFormatters()
  const [chosenRadius, setRadius] = useState(initialRadius)
  const radius = origin ? chosenRadius : null
  const formatRadius = (value) => formatDistance(value * distanceUnitM, 0).text
  const widerRadius = RADII.find((value) => value > radius) ?? null

  return {
    maxDistanceKm: radius && (radius * distanceUnitM) / 1000,
    text: radius && formatRadius(radius),
    widerText: widerRadius && formatRadius(widerRadius),
    widenRadius: () => setRadius(widerRadius),
    removeRadius: () => setRadius(null),
    chipProps: {
      title: t('finder.distance'),
      value: radius,
      onChange: setRadius,
      options: [
        { value: null, label: t('finder.anywhere') },
        ...RADII.map((value) => ({ value, label: t('finder.within', { distance: formatRadius(value) }) })),
      ],
    },
  }
}
