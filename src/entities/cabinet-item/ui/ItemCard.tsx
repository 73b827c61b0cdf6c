import { type CabinetItem, type Day, daysBetween, itemName, photosOf } from '@sklyanka/core'
import { compact } from 'es-toolkit'
import { StyleSheet, View } from 'react-native'
import { useToday } from '@/shared/clock'
import { useFormat, useT } from '@/shared/i18n'
import { CompactRow, ProgressBar, Row, Text, useLargeText } from '@/shared/ui'
import { describeStrength } from '../model/describe'
import { shareLeft, stockToneOf, useItemStateOf } from '../model/useItemStates'
import { ItemBadges } from './ItemBadges'
import { MedicineImage } from './MedicineImage'

const IMAGE_SIZE = 40

interface ItemCardProps {
  item: CabinetItem
  /** The day of the first scheduled dose that it cannot cover. */
  runsOutOn?: Day
  unruled?: boolean
  onPress: () => void
}

/** A ruled row: its list needs no gap. */
export function ItemCard({ item, runsOutOn, unruled, onPress }: ItemCardProps) {
  const t = useT()
  const format = useFormat()
  const today = useToday()
  const isLargeText = useLargeText()
  const itemState = useItemStateOf()(item)
  const { remaining, lastDay, expiry } = itemState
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
      style={unruled && styles.unruled}
    >
      <Row wrap gap='none' justify='space-between' style={styles.facts}>
        <Row style={styles.stock}>
          {!isLargeText && (
            <View aria-hidden style={styles.bar}>
              <ProgressBar
                thin
                label={t('cabinet.item.remaining')}
                value={shareLeft(itemState)}
                tone={stockToneOf(itemState)}
              />
            </View>
          )}
          <Text variant='small'>{compact(stock).join(isLargeText ? '\n' : ' · ')}</Text>
        </Row>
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
  unruled: { borderBottomWidth: 0 },
  facts: { columnGap: 8 },
  stock: { flexShrink: 1, gap: 6 },
  bar: { width: 30 },
})
