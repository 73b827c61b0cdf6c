import { type CabinetItem, canReserveIn, itemName, warningOf, withdrawalOf } from '@sklyanka/core'
import { compact } from 'es-toolkit'
import { createContext, useContext } from 'react'
import { useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { useUser } from '@/shared/session'
import { AlertCard, Text } from '@/shared/ui'
import { useItemVerdict } from '../model/known-verdicts'
import { namePack } from '../model/word-news'
import { wordWarning } from '../model/word-reason'
import { verdictLooks } from './VerdictBadge'

/** False where the screen has already listed its recalls, so that a replacement is offered once. */
export const OffersReplacementContext = createContext(true)

interface RecallWarningProps {
  item: CabinetItem | undefined
  /** Away from the item's own card or screen: names the pack and links to it. */
  standalone?: boolean
  /** The cabinets that hold this batch. */
  places?: string[]
}

/** Draws nothing unless the item's batch is withdrawn, or has a serious caution. */
export function RecallWarning({ item, standalone, places }: RecallWarningProps) {
  const t = useT()
  const city = useUser()?.city
  const offersReplacement = useContext(OffersReplacementContext)
  const known = useItemVerdict(item)
  const withdrawal = withdrawalOf(known)
  const warning = warningOf(known)
  if (!item || !known || !warning) return null

  const handleReplace = () =>
    item.productId
      ? navigate('Cart', { add: [{ productId: item.productId, packs: 1 }] })
      : navigate('PharmacySearch', { query: itemName(item) })
  // With no city yet, the cart asks for it.
  const mayReserve = !city || canReserveIn(city)
  const actions = compact([
    !!withdrawal && offersReplacement && mayReserve && { label: t('recall.replace'), onPress: handleReplace },
    standalone && { label: t('recall.details'), onPress: () => navigate('ItemEdit', { itemId: item.id }) },
  ])

  return (
    <AlertCard {...verdictLooks[warning]} title={t(`recall.titles.${warning}`)} actions={actions}>
      {standalone && <Text variant='label'>{namePack(itemName(item), item.batch)}</Text>}
      {!!places?.length && <Text variant='label'>{t('recall.keptIn', { places: places.join(', ') })}</Text>}
      <Text variant='small'>{wordWarning(known)}</Text>
    </AlertCard>
  )
}
