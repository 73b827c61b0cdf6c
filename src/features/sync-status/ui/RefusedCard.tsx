import { StyleSheet } from 'react-native'
import { useT } from '@/shared/i18n'
import { type RefusedChange, useHousehold } from '@/shared/records'
import { spacing } from '@/shared/theme'
import { Button, Card, Divider, KeyValueRow, RowLabel, Stack, Text, trySaving } from '@/shared/ui'
import { describeChange } from '../model/describe-change'

interface RefusedCardProps {
  change: RefusedChange
}

export function RefusedCard({ change }: RefusedCardProps) {
  const t = useT()
  const household = useHousehold()
  const { title, hint, fields } = describeChange(household, change, change.refusedAt)
  const reason = change.reason === 'invalid' || change.reason === 'missing_parent' ? change.reason : 'other'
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
      {reason !== 'missing_parent' && (
        <Text variant='small' tone='secondary'>
          {t('sync.refused.serverSaid', { message: change.message })}
        </Text>
      )}
      <Button variant='outlined' tone='grey' label={t('common.dismiss')} onPress={handleDismiss} />
    </Card>
  )
}

const styles = StyleSheet.create({ card: { marginVertical: spacing.sm } })
