import type { Product } from '@sklyanka/core'
import { useQuery } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { formIcons } from '@/entities/cabinet-item'
import { LoadState, variantsQuery } from '@/entities/pharmacy'
import { useT } from '@/shared/i18n'
import { MenuRow, Sheet, Stack, Text } from '@/shared/ui'
import { describeVariants } from './describe-variants'

/** A sheet that opened at once would only flash where there is nothing to ask. */
const OPENING_DELAY_MS = 300

interface VariantSheetProps {
  /** The pack that best fits what was typed. */
  product: Product
  /** It must unmount the sheet. */
  onPick: (productId: string) => void
  onClose: () => void
}

/** Asks for the strength and form, unless the medicine has only one. */
export function VariantSheet({ product: asked, onPick, onClose }: VariantSheetProps) {
  const t = useT()
  const query = useQuery(variantsQuery(asked.id))
  const rows = query.data && describeVariants(query.data)
  // A single row may stand for barcodes that only read alike, and those are never picked for the person.
  const onlyId = query.data?.length === 1 ? query.data[0]?.product.id : undefined
  const [isSlow, setSlow] = useState(false)

  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), OPENING_DELAY_MS)
    return () => clearTimeout(timer)
  }, [])
  useEffect(() => {
    if (onlyId) onPick(onlyId)
  }, [onlyId, onPick])

  return (
    <Sheet visible={rows ? !onlyId : isSlow} title={asked.tradeName} onClose={onClose}>
      {rows ? (
        <Stack gap='none'>
          <Text tone='secondary'>{t('reference.pick.presentation')}</Text>
          {rows.map(({ product, lowestPrice, title, hint }) => (
            <MenuRow
              key={product.id}
              icon={formIcons[product.form]}
              tone={lowestPrice ? 'green' : 'grey'}
              title={title}
              hint={hint}
              onPress={() => onPick(product.id)}
            />
          ))}
        </Stack>
      ) : (
        <LoadState queries={[query]} />
      )}
    </Sheet>
  )
}
