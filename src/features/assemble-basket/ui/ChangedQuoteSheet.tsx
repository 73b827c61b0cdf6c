import type { ProductsById } from '@sklyanka/core'
import { zip } from 'es-toolkit'
import type { ReactNode } from 'react'
import { useT } from '@/shared/i18n'
import { AlertCard, Sheet, Text } from '@/shared/ui'
import type { ChangedQuote } from '../model/useReserving'
import { changeInWords, lineName } from '../model/wording'

interface ChangedQuoteSheetProps extends ChangedQuote {
  products: ProductsById
  onClose: () => void
  /** The button that accepts the new basket. */
  footer: ReactNode
  children: ReactNode
}

export function ChangedQuoteSheet({ asked, quote, products, onClose, footer, children }: ChangedQuoteSheetProps) {
  const t = useT()
  const changes = zip(asked, quote)
    .map(([line, quoted]) => ({ productId: line.productId, change: changeInWords(line, quoted) }))
    .filter(({ change }) => change)
  return (
    <Sheet visible title={t('orders.changed.title')} footer={footer} onClose={onClose}>
      <AlertCard announce tone='amber' title={t('orders.changed.nothingReserved')}>
        {changes.map(({ productId, change }) => (
          <Text key={productId} variant='small'>
            <Text variant='label'>{lineName(products[productId])}</Text>: {change}
          </Text>
        ))}
      </AlertCard>
      {children}
    </Sheet>
  )
}
