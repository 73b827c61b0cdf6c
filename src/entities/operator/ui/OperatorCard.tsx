import { useT } from '@/shared/i18n'
import { AlertCard, Card, Stack, Text } from '@/shared/ui'
import { useOperator } from '../api/useOperator'

/** Who answers for the data on the server. */
export function OperatorCard() {
  const t = useT()
  const { data, isError, refetch } = useOperator()
  if (isError && !data) {
    const retry = { label: t('common.retry'), onPress: () => void refetch() }
    return <AlertCard tone='grey' icon='wifi-off' message={t('account.about.operator.unreachable')} actions={[retry]} />
  }
  return (
    <Card>
      <Stack gap='xs'>
        <Text variant='small' tone='secondary'>
          {t('account.about.operator.title')}
        </Text>
        <Text variant='strong'>{data ? (data.name ?? t('account.about.operator.unnamed')) : t('common.loading')}</Text>
        {data?.contact ? <Text selectable>{data.contact}</Text> : null}
      </Stack>
    </Card>
  )
}
