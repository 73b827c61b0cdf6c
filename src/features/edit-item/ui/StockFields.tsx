import { doseFieldOf, isSameUnit, readAmount, UNIT_CODES, unitCodeOf } from '@sklyanka/core'
import { uniq } from 'es-toolkit'
import { useWatch } from 'react-hook-form'
import { useFormat, useT } from '@/shared/i18n'
import { AlertCard, FormTextField, Row, SectionTitle, SelectField, Stack, useLargeText } from '@/shared/ui'
import { useAmounts } from '../model/useAmounts'
import type { ItemEditor } from '../model/useItemForm'

const codeOrWording = (unit: string) => unitCodeOf(unit) ?? unit

export function StockFields(editor: ItemEditor) {
  const t = useT()
  const format = useFormat()
  const { form, before, scheduledAmounts } = editor
  const [unit, lowStockAt] = useWatch({ control: form.control, name: ['unit', 'lowStockAt'] })
  const { packQtyIs, changeUnit, followPackQty, keepRemaining, keepLowStock } = useAmounts(editor)
  const units = uniq([...UNIT_CODES, ...[before.unit, unit].map(codeOrWording)])
  const amount = { control: form.control, inputMode: 'decimal', maxLength: 12 } as const
  const isPaired = !useLargeText()
  const Pair = isPaired ? Row : Stack
  const amountsToRestate = isSameUnit(unit, before.unit) ? [] : scheduledAmounts

  return (
    <>
      <SectionTitle title={t('cabinet.item.stock')} />
      <SelectField
        label={t('cabinet.item.unit')}
        options={units.map(value => ({ value, label: format.unit(value) }))}
        value={codeOrWording(unit)}
        onChange={changeUnit}
      />
      <Pair gap='md' align='stretch'>
        <Stack grow={isPaired}>
          <FormTextField {...amount} name='packQty' label={t('cabinet.item.packQty')} onChangeText={followPackQty} />
        </Stack>
        <Stack grow={isPaired}>
          <FormTextField
            {...amount}
            name='remaining'
            label={t('cabinet.item.remaining')}
            onChangeText={keepRemaining}
          />
        </Stack>
      </Pair>
      {packQtyIs && <AlertCard announce tone='blue' message={t(`cabinet.item.packQtyHints.${packQtyIs}`)} />}
      <FormTextField
        {...amount}
        name='lowStockAt'
        label={t('cabinet.item.lowStockAt')}
        suffix={isPaired && lowStockAt ? format.unit(unit, readAmount(lowStockAt)) : undefined}
        hint={t('cabinet.item.lowStockHint')}
        onChangeText={keepLowStock}
      />
      {amountsToRestate.length > 0 && (
        <AlertCard announce tone='amber' title={t('cabinet.item.dosesTitle')} message={t('cabinet.item.dosesText')} />
      )}
      {amountsToRestate.map(dose => (
        <FormTextField
          key={dose}
          {...amount}
          suffix={format.unit(unit)}
          name={`doses.${doseFieldOf(dose)}`}
          label={t('cabinet.item.doseInPlaceOf', { amount: format.amount(dose, before.unit) })}
        />
      ))}
    </>
  )
}
