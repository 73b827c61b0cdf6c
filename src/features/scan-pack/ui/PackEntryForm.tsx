import { batchKey, type PackCode, type Product, readGtin } from '@sklyanka/core'
import type { ReactNode } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { barcodeInput, batchInput, finishedGtin, looksMistyped, useBarcodeLookup } from '@/entities/verdict'
import { useT } from '@/shared/i18n'
import { Button, Disclaimer, FormScreen, FormTextField } from '@/shared/ui'
import { BarcodeFacts } from './BarcodeFacts'
import { BatchDrawing } from './BatchDrawing'

const BATCHES_NAMED = 6

interface PackEntryFormProps {
  /** Without a scanned code, the barcode is typed too. */
  code?: PackCode
  notice?: ReactNode
  onCheck: (pack: PackCode & { batch: string }) => unknown
  onAddUnchecked?: (pack: PackCode & { product?: Product }) => void
}

export function PackEntryForm({ code, notice, onCheck, onAddUnchecked }: PackEntryFormProps) {
  const t = useT()
  const { control, handleSubmit, setFocus, formState } = useForm({
    defaultValues: { barcode: code?.gtin ?? '', batch: '' },
  })
  const barcode = useWatch({ control, name: 'barcode' })
  const gtin = readGtin(barcode)
  const wholeGtin = finishedGtin(barcode, formState.touchedFields.barcode)
  const { data: lookup, isError } = useBarcodeLookup(wholeGtin)
  const product = lookup?.items.length === 1 ? lookup.items[0] : undefined
  const withdrawn = lookup?.withdrawnBatches.map(({ batch }) => batch) ?? []
  const named = withdrawn.slice(0, BATCHES_NAMED).join(', ')
  const count = withdrawn.length - BATCHES_NAMED
  const batches = count > 0 ? t('scan.entry.moreBatches', { batches: named, count }) : named
  const handleCheck = handleSubmit(({ batch }) => gtin && onCheck({ ...code, gtin, batch: batch.trim() }))

  return (
    <FormScreen
      footer={
        <Button size='large' label={t('scan.entry.check')} loading={formState.isSubmitting} onPress={handleCheck} />
      }
    >
      {notice}
      {!code && (
        <FormTextField
          {...barcodeInput}
          control={control}
          name='barcode'
          rules={{ validate: text => !!readGtin(text) || t('scan.entry.barcodeInvalid') }}
          label={t('scan.entry.barcode')}
          hint={t(looksMistyped(wholeGtin) ? 'scan.entry.checkDigit' : 'scan.entry.barcodeHint')}
          autoFocus={!notice}
          enterKeyHint='next'
          onSubmitEditing={() => setFocus('batch')}
        />
      )}
      {wholeGtin && <BarcodeFacts lookup={lookup} hasFailed={isError} />}
      <FormTextField
        {...batchInput}
        control={control}
        name='batch'
        rules={{ validate: text => !!batchKey(text) || t('scan.entry.batchRequired') }}
        label={t('scan.entry.batch')}
        hint={batches ? t('scan.entry.batchList', { batches }) : undefined}
        autoFocus={!!code}
        enterKeyHint='go'
        onSubmitEditing={() => handleCheck()}
      />
      <BatchDrawing />
      {code && onAddUnchecked && (
        <Button
          variant='text'
          label={t('scan.entry.withoutBatch')}
          onPress={() => onAddUnchecked({ ...code, product })}
        />
      )}
      <Disclaimer />
    </FormScreen>
  )
}
