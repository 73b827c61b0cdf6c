import { type CabinetItem, canReserveIn, itemName, withdrawalOf } from '@sklyanka/core'
import { compact } from 'es-toolkit'
import { useFormat, useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { useUser } from '@/shared/session'
import { AlertCard, Text } from '@/shared/ui'
import { useItemVerdict } from '../model/known-verdicts'
import { namePack } from '../model/word-news'
import { verdictLooks } from './VerdictBadge'

interface RecallWarningProps {
  item: CabinetItem | undefined
  /** Away from the item's own card or screen: names the pack and links to it. */
  standalone?: boolean
}

/** Draws nothing unless the item's batch is recalled or suspended. */
export function RecallWarning({ item, standalone }: RecallWarningProps) {
  const t = useT()
  const format = useFormat()
  const city = useUser()?.city
  const known = useItemVerdict(item)
  const withdrawal = withdrawalOf(known)
  if (!item || !known || !withdrawal) return null

  const handleReplace = () =>
    item.productId
      ? navigate('Cart', { add: [{ productId: item.productId, packs: 1 }] })
      : navigate('PharmacySearch', { query: itemName(item) })
  // With no city yet, the cart asks for it.
  const mayReserve = !city || canReserveIn(city)
  const actions = compact([
    mayReserve && { label: t('recall.replace'), onPress: handleReplace },
    standalone && { label: t('recall.details'), onPress: () => navigate('ItemEdit', { itemId: item.id }) },
  ])
  const facts = compact([
    known.statusDate && t(`recall.${withdrawal}.since`, { day: format.day(known.statusDate) }),
    known.reason && t('recall.reason', { reason: known.reason.replace(/\.$/, '') }),
    t('recall.advice'),
  ])

  return (
    <AlertCard {...verdictLooks[withdrawal]} title={t(`recall.${withdrawal}.title`)} actions={actions}>
      {standalone && <Text variant='label'>{namePack(itemName(item), item.batch)}</Text>}
      <Text variant='small'>{facts.join('. ')}</Text>
    </AlertCard>
  )
}
