import { useTranslation } from 'react-i18next'

import { Button, EmptyState } from '../../../ui'

/** `radius` is the result of useSearchRadius. `children` are further actions. */
export function WidenSearchState({ radius, children }) {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon="map-marker-radius-outline"
      title={t('finder.noneNearbyTitle')}
      message={t('finder.noneNearby', { distance: radius.text })}
    >
      {radius.widerText && (
        <Button label={t('finder.widen', { distance: radius.widerText })} onPress={radius.widenRadius} />
      )}
      <Button
        variant={radius.widerText ? 'secondary' : 'primary'}
        label={t('finder.searchAnywhere')}
        onPress={radius.removeRadius}
      />
      {children}
    </EmptyState>
  )
}
