import type { Purchase } from '@sklyanka/core'
import { useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { useCanEdit, useHousehold } from '@/shared/records'
import { AlertCard, SectionTitle, Stack } from '@/shared/ui'
import { removeLines } from '../model/changes'

interface BoughtHeadingProps {
  bought: Purchase[]
}

export function BoughtHeading({ bought }: BoughtHeadingProps) {
  const t = useT()
  const household = useHousehold()
  if (!useCanEdit()) return <SectionTitle title={t('shopping.bought')} />
  return (
    <Stack gap='sm'>
      <SectionTitle
        title={t('shopping.bought')}
        action={{ label: t('common.clear'), onPress: () => void removeLines(household, bought) }}
      />
      <AlertCard
        tone='green'
        icon='barcode-scan'
        message={t('shopping.scanBought')}
        onPress={() => navigate('Scanner', { intent: 'add' })}
      />
    </Stack>
  )
}
