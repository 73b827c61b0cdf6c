import { type CabinetItem, photosOf, withdrawalOf } from '@sklyanka/core'
import { verdictLooks } from '@/entities/verdict'
import { useFormat, useT } from '@/shared/i18n'
import { Card, Text } from '@/shared/ui'
import { useStandingOf } from '../model/useStandings'
import { ItemBadges } from './ItemBadges'
import { MedicineLabel } from './MedicineLabel'

interface ItemCardProps {
  item: CabinetItem
  /** A line under the name, such as the day it runs out. */
  remark?: string
  onPress: () => void
}

export function ItemCard({ item, remark, onPress }: ItemCardProps) {
  const t = useT()
  const format = useFormat()
  const standing = useStandingOf()(item)
  const withdrawal = withdrawalOf(standing.known)
  const alarm = withdrawal && verdictLooks[withdrawal].tone

  const footer = (
    <>
      <Text variant='strong'>{format.amount(standing.remaining, item.unit)}</Text>
      <Text variant='small' tone={standing.expiry === 'expired' ? 'red' : 'secondary'}>
        {standing.lastDay
          ? t('cabinet.card.until', { day: format.day(standing.lastDay, 'dd.MM.yyyy') })
          : t('cabinet.card.noExpiry')}
      </Text>
    </>
  )

  return (
    <Card onPress={onPress} tone={alarm} footer={footer}>
      <MedicineLabel
        brief
        medicine={item}
        photo={photosOf('cabinet', item)[0]}
        tone={alarm ?? (standing.expiry === 'expired' ? 'red' : 'green')}
      >
        {remark ? (
          <Text variant='small' tone='secondary'>
            {remark}
          </Text>
        ) : null}
        <ItemBadges standing={standing} />
      </MedicineLabel>
    </Card>
  )
}
