import { type CabinetItem, type Day, daysBetween, itemName, photosOf } from '@sklyanka/core'
import { compact } from 'es-toolkit'
import { StyleSheet, View } from 'react-native'
import { useToday } from '@/shared/clock'
import { useFormat, useT } from '@/shared/i18n'
import { CompactRow, ProgressBar, Row, Text } from '@/shared/ui'
import { describeStrength } from '../model/describe'
import { shareLeft, supplyTones, useItemStateOf } from '../model/useItemStates'
import { ItemBadges } from './ItemBadges'
import { MedicineImage } from './MedicineImage'

const IMAGE_SIZE = 44

interface ItemCardProps {
  item: CabinetItem
  /** The day of the first scheduled dose that it cannot cover. */
  runsOutOn?: Day
  onPress: () => void
}

/** A ruled row: its list needs no gap. */
export function ItemCard({ item, runsOutOn, onPress }: ItemCardProps) {
  const t = useT()
  const format = useFormat()
  const today = useToday()
  const itemState = useItemStateOf()(item)
  const { remaining, lastDay, expiry, supply } = itemState
  const daysCovered = daysBetween(today, runsOutOn ?? today)
  const stock = [
    format.amount(remaining, item.unit),
    daysCovered > 0 && t('cabinet.card.lasts', { count: daysCovered }),
  ]

  return (
    <CompactRow
      leading={<MedicineImage medicine={item} photo={photosOf('cabinet', item)[0]} size={IMAGE_SIZE} />}
      title={itemName(item)}
      suffix={describeStrength(item)}
      badges={<ItemBadges brief itemState={itemState} />}
      onPress={onPress}
    >
      <Row wrap gap='none' align='flex-start' justify='space-between' style={styles.facts}>
        <View style={styles.stock}>
          <Text variant='small'>{compact(stock).join(' · ')}</Text>
          <View aria-hidden style={styles.bar}>
            <ProgressBar
              thin
              label={t('cabinet.item.remaining')}
              value={shareLeft(itemState)}
              tone={supplyTones[supply]}
            />
          </View>
        </View>
        <Text variant='small' tone={expiry === 'expired' ? 'red' : 'secondary'}>
          {lastDay
            ? t('cabinet.card.untilBrief', { day: format.day(lastDay, 'dd.MM.yyyy') })
            : t('cabinet.card.noExpiry')}
        </Text>
      </Row>
    </CompactRow>
  )
}

const styles = StyleSheet.create({
  facts: { columnGap: 8 },
  stock: { flexShrink: 1 },
  bar: { width: 88, marginTop: 1, marginBottom: 3 },
})
