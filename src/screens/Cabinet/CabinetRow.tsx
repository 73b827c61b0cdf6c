import type { CabinetItem, Day } from '@sklyanka/core'
import { memo } from 'react'
import { ItemCard } from '@/entities/cabinet-item'
import { useAppNavigation } from '@/shared/navigation'

interface CabinetRowProps {
  item: CabinetItem
  runsOutOn: Day | undefined
}

function PlainCabinetRow({ item, runsOutOn }: CabinetRowProps) {
  const navigation = useAppNavigation()
  return (
    <ItemCard item={item} runsOutOn={runsOutOn} onPress={() => navigation.navigate('ItemEdit', { itemId: item.id })} />
  )
}

/** Otherwise every letter typed into the search would draw every card again. */
export const CabinetRow = memo(PlainCabinetRow)
