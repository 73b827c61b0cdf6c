import { StyleSheet } from 'react-native'
import { describeChange } from '@/entities/record'
import { useT } from '@/shared/i18n'
import { type RefusedChange, useHousehold } from '@/shared/records'
import { spacing } from '@/shared/theme'
import { Button, Card, Divider, KeyValueRow, RowLabel, Stack, Text, trySaving } from '@/shared/ui'

const WORDED_REASONS = ['invalid', 'missing_parent', 'deleted', 'read_only', 'is_member'] as const

interface RefusedCardProps {
  change: RefusedChange
}

export function RefusedCard({ change }: RefusedCardProps) {
  const t = useT()
  const household = useHousehold()
  const { title, hint, fields } = describeChange(household, change, change.refusedAt)
  const reason = WORDED_REASONS.find(worded => worded === change.reason) ?? 'other'
  const handleDismiss = () => trySaving(() => household.dismissRefusals([change.key]))

  return (
    <Card tone='red' style={styles.card}>
      <RowLabel title={title} hint={hint} />
      <Stack gap='none'>
        {fields.map(([label, value]) => (
          <KeyValueRow key={label} label={label} value={value} />
        ))}
      </Stack>
      <Divider />
      <Text tone='red'>{t(`sync.refused.${reason}`)}</Text>
      {(reason === 'invalid' || reason === 'other') && (
        <Text variant='small' tone='secondary'>
          {t('sync.refused.serverSaid', { message: change.message })}
        </Text>
      )}
      <Button variant='outlined' tone='grey' label={t('common.dismiss')} onPress={handleDismiss} />
    </Card>
  )
}

const styles = StyleSheet.create({ card: { marginVertical: spacing.sm } })
