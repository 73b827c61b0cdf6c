import type { Purchase } from '@sklyanka/core'
import { useT } from '@/shared/i18n'
import { useCanEdit, useHousehold } from '@/shared/records'
import { SectionTitle } from '@/shared/ui'
import { removeLines } from '../model/changes'

interface BoughtHeadingProps {
  bought: Purchase[]
}

export function BoughtHeading({ bought }: BoughtHeadingProps) {
  const t = useT()
  const household = useHousehold()
  const clear = { label: t('common.clear'), onPress: () => void removeLines(household, bought) }
  return <SectionTitle title={t('shopping.bought')} action={useCanEdit() ? clear : undefined} />
}
