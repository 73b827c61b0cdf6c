import { allowsAnyMaker, MAX_PURCHASE_PACKS, type Purchase } from '@sklyanka/core'
import { useQuery } from '@tanstack/react-query'
import { productQuery } from '@/entities/pharmacy'
import { useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { useHousehold } from '@/shared/records'
import { MenuRow, Sheet, Stack, Stepper, SwitchRow, Text } from '@/shared/ui'
import { changeLine, removeLines } from '../model/changes'

interface PurchaseSheetProps {
  line: Purchase
  /** Looks a typed line up in the catalogue. */
  onMatch: () => void
  onClose: () => void
}

export function PurchaseSheet({ line, onMatch, onClose }: PurchaseSheetProps) {
  const t = useT()
  const household = useHousehold()
  const { productId } = line
  const product = useQuery({ ...productQuery(productId ?? ''), enabled: !!productId }).data
  const action = (run: () => unknown) => ({
    ruled: false,
    chevron: false as const,
    onPress() {
      onClose()
      run()
    },
  })
  return (
    <Sheet visible title={line.name} onClose={onClose}>
      {line.details ? <Text tone='secondary'>{line.details}</Text> : null}
      <Stepper
        label={t('shopping.howMany')}
        value={line.packs}
        max={MAX_PURCHASE_PACKS}
        onChange={packs => changeLine(household, line, { packs })}
      />
      {productId && (!product || allowsAnyMaker(product)) ? (
        <SwitchRow
          label={t('orders.cart.anyMaker')}
          hint={t('shopping.anyMakerHint')}
          value={!!line.anyMaker}
          onChange={anyMaker => changeLine(household, line, { anyMaker })}
        />
      ) : null}
      <Stack gap='none'>
        {productId ? (
          <MenuRow
            icon='book-open-page-variant-outline'
            title={t('scan.result.reference')}
            {...action(() => navigate('Monograph', { productId }))}
          />
        ) : (
          <MenuRow icon='magnify' title={t('shopping.match')} {...action(onMatch)} />
        )}
        <MenuRow
          icon='trash-can-outline'
          tone='red'
          title={t('shopping.remove')}
          {...action(() => removeLines(household, [line]))}
        />
      </Stack>
    </Sheet>
  )
}
