import type { CabinetItem, Day } from '@sklyanka/core'
import { memo } from 'react'
import { ItemCard } from '@/entities/cabinet-item'
import { dayInWords } from '@/entities/dose'
import { useToday } from '@/shared/clock'
import { useT } from '@/shared/i18n'
import { useAppNavigation } from '@/shared/navigation'

interface CabinetRowProps {
  item: CabinetItem
  runsOutOn: Day | undefined
}

function PlainCabinetRow({ item, runsOutOn }: CabinetRowProps) {
  const t = useT()
  const today = useToday()
  const navigation = useAppNavigation()
  const remark = runsOutOn && t('safety.runsOut', { day: dayInWords(runsOutOn, today) })
  return <ItemCard item={item} remark={remark} onPress={() => navigation.navigate('ItemEdit', { itemId: item.id })} />
}

/** Otherwise every letter typed into the search would draw every card again. */
export const CabinetRow = memo(PlainCabinetRow)
