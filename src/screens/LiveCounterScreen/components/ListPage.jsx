import { FlatList, View } from 'react-native'

import { AppText, Card, EmptyState, useStyles } from '../../../ui'
import { LiveMetricRow } from '../../../ui/recording/LiveMetric'
import { BarRow } from '../../../ui/session/BarRow'

/** The third page: `metricRows` of LiveMetric names above `rows` of BarRow props, newest first. */
export function ListPage({ sport, metricRows, title, rows, emptyIcon, emptyMessage, footnote }) {
  const styles = useStyles(createStyles)
  return (
    <View style={styles.page}>
      <Card>
        {metricRows.map((names) => (
          <LiveMetricRow key={names[0]} sport={sport} names={names} />
        ))}
      </Card>
      <Card title={title} style={styles.list}>
        <FlatList
          data={[...rows].reverse()}
          keyExtractor={(row) => row.id}
          renderItem={({ item }) => <BarRow {...item} isBest={item.ratio === 1} />}
          contentContainerStyle={styles.listContent}
          ListEmptyComponent={<EmptyState icon={emptyIcon} message={emptyMessage} />}
        />
        {footnote && (
          <AppText variant="footnote" color="textSecondary">
            {footnote}
          </AppText>
        )}
      </Card>
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  page: { flex: 1, gap: spacing.md - 2 },
  list: { flex: 1, gap: spacing.xs },
  listContent: { flexGrow: 1 },
})
