import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '..'

const INITIAL_ITEM_COUNT = 5
const PAGE_SIZE = 50

/** Shows the first few `items`, and more on request. `renderItem` sets the key. */
export function ExpandableList({ items, renderItem }) {
  const { t } = useTranslation()
  const [visibleCount, setVisibleCount] = useState(INITIAL_ITEM_COUNT)
  const hiddenCount = items.length - visibleCount
  return (
    <View>
      {items.slice(0, visibleCount).map(renderItem)}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          size="small"
          label={t('session.showMore', { count: Math.min(hiddenCount, PAGE_SIZE) })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </View>
  )
}
