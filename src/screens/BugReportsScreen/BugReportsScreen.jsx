import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useListBugReportPagesInfiniteQuery } from '../../store/bugReports/bugReportsApi'
import { AppText, Card, EmptyState, ListRow, PagedList, Screen } from '../../ui'
import { PhotoStrip } from '../../ui/media/PhotoStrip'
import { RiderAvatar } from '../../ui/media/RiderAvatar'
import { useFormatters } from '../../ui/useFormatters'

/** For moderators. */
export function BugReportsScreen() {
  const { t } = useTranslation()
  const query = useListBugReportPagesInfiniteQuery(undefined, { refetchOnMountOrArgChange: true })
  return (
    <Screen title={t('bugReport.listTitle')} isScrollable={false}>
      <PagedList
        query={query}
        itemHeight={140}
        renderItem={(report) => <BugReportCard report={report} />}
        emptyState={
          <EmptyState
            icon="bug-check-outline"
            title={t('bugReport.emptyTitle')}
            message={t('bugReport.emptyMessage')}
          />
        }
      />
    </Screen>
  )
}

function BugReportCard({ report }) {
  const { formatDateTime } = useFormatters()
  return (
    <Card>
      <ListRow
        leading={<RiderAvatar rider={report.reporter} />}
        title={report.reporter.displayName}
        subtitle={formatDateTime(Date.parse(report.createdAt))}
        value={`#${report.number}`}
        style={styles.reporter}
      />
      <AppText selectable>{report.text}</AppText>
      {report.screenshotIds.length > 0 && <PhotoStrip photoIds={report.screenshotIds} />}
      <AppText variant="caption" color="textSecondary" selectable>
        {`Gustline ${report.appVersion} · ${report.deviceDescription}`}
      </AppText>
    </Card>
  )
}

const styles = StyleSheet.create({ reporter: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 } })
