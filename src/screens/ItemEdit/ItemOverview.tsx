import { type CabinetItem, itemName, photosOf } from '@sklyanka/core'
import type { ComponentProps } from 'react'
import { describeMedicine, ItemBadges, MedicineImage, purposeInWords, useItemStateOf } from '@/entities/cabinet-item'
import { ForEditors } from '@/entities/household'
import { LimitRows } from '@/entities/limit'
import { ItemSchedules } from '@/features/manage-schedule'
import { WatchStatus } from '@/features/watch-recalls'
import { useT } from '@/shared/i18n'
import { Row, SectionTitle, Stack, Text, useLargeText } from '@/shared/ui'
import { LastDoses } from './LastDoses'
import { StockCard } from './StockCard'
import { TakeNowButton } from './TakeNowButton'

interface ItemOverviewProps extends Pick<ComponentProps<typeof WatchStatus>, 'onAdd'> {
  item: CabinetItem
}

/** What a saved item opens on, above its fields. */
export function ItemOverview({ item, onAdd }: ItemOverviewProps) {
  const t = useT()
  const isLargeText = useLargeText()
  const itemState = useItemStateOf()(item)
  return (
    <>
      <Row gap='md'>
        {!isLargeText && <MedicineImage medicine={item} photo={photosOf('cabinet', item)[0]} size={72} />}
        <Stack grow gap='none'>
          <Text role='heading' variant='heading' numberOfLines={4}>
            {itemName(item)}
          </Text>
          <Text variant='small' tone='secondary' numberOfLines={3}>
            {describeMedicine(item)}
          </Text>
          {item.purposes?.length ? <Text variant='small'>{item.purposes.map(purposeInWords).join(' · ')}</Text> : null}
          <ItemBadges itemState={{ ...itemState, known: undefined }} />
        </Stack>
      </Row>
      <WatchStatus item={item} onAdd={onAdd} />
      <StockCard itemState={itemState} />
      <ForEditors>
        <TakeNowButton item={item} />
      </ForEditors>
      <LastDoses itemId={item.id} />
      <ItemSchedules itemId={item.id} />
      <LimitRows item={item} />
      <SectionTitle title={t('cabinet.overview.fields')} />
    </>
  )
}
