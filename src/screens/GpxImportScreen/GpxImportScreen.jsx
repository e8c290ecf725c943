import { FlashList } from '@shopify/flash-list'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText, Banner, Button, EmptyState, Screen, useIsScreenVisible, useStyles, useToast } from '../../ui'
import { useDiscardPrompt } from '../../ui/useDiscardPrompt'
import { useKeepAwake } from '../../ui/useKeepAwake'
import { FileRow } from './components/FileRow'
import { ImportOptions } from './components/ImportOptions'
import { MissingTimesSheet } from './components/MissingTimesSheet'
import { ProgressBar } from './components/ProgressBar'
import { useGpxImport } from './useGpxImport'

export function GpxImportScreen({ navigation }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { showError } = useToast()
  const gpxImport = useGpxImport()
  const { entries, waitingCount, isBusy } = gpxImport
  const [untimedEntry, setUntimedEntry] = useState(null)
  const isScreenVisible = useIsScreenVisible()
  // Timers stop when the phone locks, which would suspend the import.
  useKeepAwake(isBusy && isScreenVisible)
  const { discardSheet } = useDiscardPrompt(isBusy, {
    title: t('gpx.leavePrompt.title'),
    message: t('gpx.leavePrompt.message'),
    confirmLabel: t('gpx.leavePrompt.confirm'),
    cancelLabel: t('gpx.leavePrompt.cancel'),
  })
  const chooseFiles = () => gpxImport.chooseFiles().catch(showError)

  if (entries.length === 0) {
    return (
      <Screen title={t('gpx.title')}>
        <EmptyState title={t('gpx.introTitle')} message={t('gpx.introMessage')}>
          <Button icon="folder-open-outline" label={t('gpx.chooseFiles')} onPress={chooseFiles} />
        </EmptyState>
      </Screen>
    )
  }

  const importWithTimes = (times) => {
    setUntimedEntry(null)
    gpxImport.importWithTimes(untimedEntry, times)
  }
  const footer = isBusy ? (
    <Button variant="secondary" label={t('common.cancel')} onPress={gpxImport.cancel} />
  ) : (
    <>
      {waitingCount > 0 ? (
        <Button label={t('gpx.importFiles', { count: waitingCount })} onPress={gpxImport.importWaitingFiles} />
      ) : (
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      )}
      <Button variant="text" size="small" label={t('gpx.chooseOtherFiles')} onPress={chooseFiles} />
    </>
  )
  return (
    <Screen title={t('gpx.title')} isScrollable={false} footer={footer}>
      <FlashList
        data={entries}
        extraData={isBusy}
        keyExtractor={(entry) => String(entry.index)}
        renderItem={({ item }) => <FileRow entry={item} isBusy={isBusy} onAddTimes={() => setUntimedEntry(item)} />}
        ListHeaderComponent={
          <View style={styles.header}>
            <ImportHeader {...gpxImport} />
          </View>
        }
        contentContainerStyle={styles.list}
      />
      {untimedEntry && (
        <MissingTimesSheet
          fileName={untimedEntry.file.name}
          onSubmit={importWithTimes}
          onClose={() => setUntimedEntry(null)}
        />
      )}
      {isBusy && discardSheet}
    </Screen>
  )
}

function ImportHeader({ entries, waitingCount, isBusy, options, changeOptions }) {
  const { t } = useTranslation()
  const count = entries.length
  if (isBusy) {
    const workingEntry = entries.find(({ status }) => status === 'working')
    const finishedCount = count - waitingCount - (workingEntry ? 1 : 0)
    return (
      <>
        <AppText variant="heading">
          {t('gpx.progress', { number: Math.min(count, finishedCount + 1), total: count })}
        </AppText>
        <ProgressBar label={t('gpx.title')} fraction={(finishedCount + (workingEntry?.progress ?? 0)) / count} />
        <AppText variant="caption" color="textSecondary">
          {t('gpx.stayOnScreen')}
        </AppText>
      </>
    )
  }
  if (waitingCount > 0) return <ImportOptions options={options} hasManyFiles={count > 1} onChange={changeOptions} />

  const importedCount = entries.filter(({ status }) => status === 'imported').length
  const isComplete = entries.every(({ status }) => status === 'imported' || status === 'duplicate')
  return (
    <Banner
      tone={isComplete ? 'success' : 'warning'}
      icon={isComplete ? 'check-circle-outline' : 'alert-outline'}
      title={t('gpx.summary', { importedCount, count })}
    />
  )
}

const createStyles = ({ spacing }) => ({
  list: { paddingHorizontal: spacing.lg },
  header: { gap: spacing.sm, marginBottom: spacing.md },
})
