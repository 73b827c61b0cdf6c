import { useT } from '@/shared/i18n'
import { Picture, Stack, Text } from '@/shared/ui'

export function AllTaken() {
  const t = useT()
  return (
    <Stack gap='xs' align='center'>
      <Picture name='allTaken' width={180} />
      <Text variant='heading' tone='green' centered>
        {t('today.allTaken')}
      </Text>
    </Stack>
  )
}
