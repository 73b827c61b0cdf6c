import type { NearbyOffer } from '@sklyanka/core'
import { packInWords, PharmacyLabel, PriceTag, stockInWords } from '@/entities/pharmacy'
import { useFormat, useT } from '@/shared/i18n'
import { makeStyles } from '@/shared/theme'
import { Text, Touchable } from '@/shared/ui'

interface OfferRowProps {
  best: NearbyOffer
  /** The other packs that its pharmacy has in stock. */
  others: NearbyOffer[]
  /** The trade name that heads the list. */
  listName: string
  isCheapest: boolean
  onPress: () => void
}

/** A pharmacy, with its best offer. */
export function OfferRow({ best, others, listName, isCheapest, onPress }: OfferRowProps) {
  const t = useT()
  const format = useFormat()
  const styles = useStyles()
  const { offer, product, pharmacy, metres } = best
  const isSoldOut = offer.inStock === 0
  const toneInStock = isCheapest ? 'green' : undefined
  const tag = <PriceTag price={offer.price} product={product} tone={isSoldOut ? 'secondary' : toneInStock} />
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <PharmacyLabel pharmacy={pharmacy} metres={metres} trailing={tag}>
        <Text variant='small' tone={isSoldOut ? 'amber' : 'secondary'}>
          {stockInWords(offer)}
        </Text>
      </PharmacyLabel>
      <Text variant='small'>{packInWords(product, listName)}</Text>
      {others.length > 0 && (
        <Text variant='label' tone='green'>
          {t('pharmacy.offers.more', {
            count: others.length,
            price: format.money(Math.min(...others.map(other => other.offer.price))),
          })}
        </Text>
      )}
    </Touchable>
  )
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  row: { gap: spacing.xs, paddingVertical: 12, borderBottomWidth: 1, borderColor: colors.border },
}))
