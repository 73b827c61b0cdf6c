import { compositionKeyOf, type Product, type Variant } from '@sklyanka/core'
import { useQuery } from '@tanstack/react-query'
import { sortBy, uniqBy } from 'es-toolkit'
import { describeMedicine, formIcons } from '@/entities/cabinet-item'
import { joinFacts } from '@/entities/dose'
import { LoadState, packInWords, variantsQuery } from '@/entities/pharmacy'
import { useFormat, useT } from '@/shared/i18n'
import { MenuRow, Sheet, Stack, Text } from '@/shared/ui'

interface VariantSheetProps {
  /** The pack that best fits what was typed. */
  product: Product
  onPick: (productId: string) => void
  onClose: () => void
}

/** Asks for the strength and form. Those that can be reserved come first. */
export function VariantSheet({ product: asked, onPick, onClose }: VariantSheetProps) {
  const t = useT()
  const format = useFormat()
  const query = useQuery(variantsQuery(asked.id))
  const variants = sortBy(query.data ?? [], [variant => Number(variant.lowestPrice === undefined)])
  const ingredientsVary = uniqBy(variants, ({ product }) => compositionKeyOf(product.inn)).length > 1

  const renderVariant = ({ product, packCount, lowestPrice }: Variant) => (
    <MenuRow
      key={product.id}
      icon={formIcons[product.form]}
      tone={lowestPrice ? 'green' : 'grey'}
      title={describeMedicine(product) || format.form(product.form)}
      hint={joinFacts(
        lowestPrice ? t('pharmacy.search.from', { price: format.money(lowestPrice) }) : t('pharmacy.offer.soldOut'),
        ingredientsVary && product.inn,
        packCount === 1 && packInWords(product),
      )}
      onPress={() => onPick(product.id)}
    />
  )

  return (
    <Sheet visible title={asked.tradeName} onClose={onClose}>
      {query.data ? (
        <Stack gap='none'>
          <Text tone='secondary'>{t('reference.pick.presentation')}</Text>
          {variants.map(renderVariant)}
        </Stack>
      ) : (
        <LoadState queries={[query]} />
      )}
    </Sheet>
  )
}
