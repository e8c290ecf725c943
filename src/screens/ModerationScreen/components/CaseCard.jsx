import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useDecideCaseMutation } from '../../../store/api/generated/api'
import { AppText, Button, Card, Pill, useStyles, useToast } from '../../../ui'
import { PhotoStrip } from '../../../ui/media/PhotoStrip'
import { RiderAvatar } from '../../../ui/media/RiderAvatar'
import { useFormatters } from '../../../ui/useFormatters'

export function CaseCard({ moderationCase }) {
  const { id, itemType, author, text, mediaIds, reasons, reportCount, isHidden, status, createdAt } = moderationCase
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { showError } = useToast()
  const { formatAge } = useFormatters()
  const [decideCase, { isLoading }] = useDecideCaseMutation()
  const sendDecision = (newStatus) =>
    decideCase({ caseId: id, caseDecision: { status: newStatus } })
      .unwrap()
      .catch(showError)
  return (
    <Card>
      <View style={styles.row}>
        <RiderAvatar rider={author} size={40} />
        <View style={styles.fill}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {author.displayName}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
          >{`${t(`moderation.itemTypes.${itemType}`)} · ${formatAge(createdAt)}`}</AppText>
        </View>
        {isHidden && <Pill icon="eye-off-outline" label={t('moderation.hidden')} />}
      </View>
      {text ? <AppText style={styles.quote}>{text}</AppText> : null}
      {mediaIds.length > 0 && <PhotoStrip photoIds={mediaIds} />}
      <View style={styles.reasons}>
        <Pill tone="warning" icon="flag-outline" label={t('moderation.reportCount', { count: reportCount })} />
        {reasons.map((reason) => (
          <Pill key={reason} label={t(`moderation.reasons.${reason}`)} />
        ))}
      </View>
      <View style={styles.row}>
        <Button
          variant="secondary"
          size="small"
          label={isHidden ? t('moderation.restore') : t('moderation.keepVisible')}
          disabled={isLoading}
          onPress={() => sendDecision('restored')}
          style={styles.fill}
        />
        {status === 'open' && (
          <Button
            variant="danger"
            size="small"
            label={isHidden ? t('moderation.keepHidden') : t('moderation.hide')}
            disabled={isLoading}
            onPress={() => sendDecision('hidden')}
            style={styles.fill}
          />
        )}
      </View>
    </Card>
  )
}

const createStyles = ({ colors, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  quote: { paddingLeft: spacing.md, borderLeftWidth: 3, borderLeftColor: colors.outline },
  reasons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
})
