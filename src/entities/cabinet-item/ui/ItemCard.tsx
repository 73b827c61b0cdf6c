import { type CabinetItem, photosOf, withdrawalOf } from '@sklyanka/core'
import { placeIcons } from '@/entities/place'
import { verdictLooks } from '@/entities/verdict'
import { useFormat, useT } from '@/shared/i18n'
import { useRecord } from '@/shared/records'
import { useTheme } from '@/shared/theme'
import { Card, Icon, Row, Text } from '@/shared/ui'
import { useStandingOf } from '../model/use-standings'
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
  const { tints } = useTheme()
  const place = useRecord('places', item.placeId)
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
        {remark ? <Text variant='small'>{remark}</Text> : null}
        {place && (
          <Row gap='xs'>
            <Icon name={placeIcons[place.kind]} size={16} color={tints[place.tint].text} />
            <Text variant='label' numberOfLines={1} style={{ color: tints[place.tint].text }}>
              {place.name}
            </Text>
          </Row>
        )}
      </MedicineLabel>
      <ItemBadges standing={standing} />
    </Card>
  )
}
