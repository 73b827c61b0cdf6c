import { warningOf } from '@sklyanka/core'
import { optionOfProduct } from '@/entities/cabinet-item'
import { changeCheck, type PackCheck } from '@/entities/pack-check'
import { useT } from '@/shared/i18n'
import { useAccount } from '@/shared/session'
import { ChoiceCards, Stack, Text, trySaving } from '@/shared/ui'

interface ProductChoiceProps {
  check: PackCheck
}

/** Draws nothing unless the barcode names several medicines. */
export function ProductChoice({ check }: ProductChoiceProps) {
  const t = useT()
  const account = useAccount()
  const products = check.answer?.products ?? []
  if (products.length < 2) return null
  const dependsOnPick = new Set(Object.values(check.answer?.byProduct ?? {}).map(warningOf)).size > 1
  return (
    <Stack gap='sm'>
      <Text variant='strong'>{t('scan.result.pick')}</Text>
      {dependsOnPick && !check.productId && <Text variant='small'>{t('scan.result.dependsOnPick')}</Text>}
      <ChoiceCards
        label={t('scan.result.pick')}
        options={products.map(optionOfProduct)}
        value={check.productId}
        onChange={productId => trySaving(() => changeCheck(account, check.id, { productId }))}
      />
    </Stack>
  )
}
