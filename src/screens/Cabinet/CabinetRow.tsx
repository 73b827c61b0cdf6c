import type { CabinetItem, Day } from '@sklyanka/core'
import { memo } from 'react'
import { ItemCard } from '@/entities/cabinet-item'
import { useAppNavigation } from '@/shared/navigation'

interface CabinetRowProps {
  item: CabinetItem
  runsOutOn: Day | undefined
  /** The next group's title takes the place of its rule. */
  endsGroup: boolean
}

function PlainCabinetRow({ item, runsOutOn, endsGroup }: CabinetRowProps) {
  const navigation = useAppNavigation()
  return (
    <ItemCard
      item={item}
      runsOutOn={runsOutOn}
      unruled={endsGroup}
      onPress={() => navigation.navigate('ItemEdit', { itemId: item.id })}
    />
  )
}

/** Otherwise every letter typed into the search would draw every card again. */
export const CabinetRow = memo(PlainCabinetRow)
