import { batchKey, MAX_NAME_LENGTH, type PackCode, type Product, readGtin, wordingKey } from '@sklyanka/core'
import { type ReactNode, useState } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { barcodeInput, batchInput, finishedGtin, looksMistyped, useBarcodeLookup } from '@/entities/verdict'
import { useT } from '@/shared/i18n'
import { Button, Disclaimer, FormScreen, FormTextField, Segments } from '@/shared/ui'
import { BarcodeFacts } from './BarcodeFacts'
import { BatchDrawing } from './BatchDrawing'

const BATCHES_NAMED = 6

interface PackEntryFormProps {
  /** Without a scanned code, the barcode or the medicine's name is typed too. */
  code?: PackCode
  notice?: ReactNode
  onCheck: (pack: PackCode & { batch: string; customName?: string }) => unknown
  onAddUnchecked?: (pack: PackCode & { product?: Product }) => void
}

export function PackEntryForm({ code, notice, onCheck, onAddUnchecked }: PackEntryFormProps) {
  const t = useT()
  const [way, setWay] = useState<'barcode' | 'name'>('barcode')
  const isByName = way === 'name'
  const { control, handleSubmit, setFocus, formState } = useForm({
    defaultValues: { barcode: code?.gtin ?? '', name: '', batch: '' },
  })
  const barcode = useWatch({ control, name: 'barcode' })
  const gtin = (!isByName && readGtin(barcode)) || ''
  const wholeGtin = isByName ? undefined : finishedGtin(barcode, formState.touchedFields.barcode)
  const { data: lookup, isError } = useBarcodeLookup(wholeGtin)
  const product = lookup?.items.length === 1 ? lookup.items[0] : undefined
  const withdrawn =
    lookup?.withdrawnBatches.map(({ batch, through }) => (through ? `${batch}–${through}` : batch)) ?? []
  const named = withdrawn.slice(0, BATCHES_NAMED).join(', ')
  const count = withdrawn.length - BATCHES_NAMED
  const batches = count > 0 ? t('scan.entry.moreBatches', { batches: named, count }) : named
  const isUnknown = lookup?.items.length === 0
  const handleCheck = handleSubmit(({ batch, name }) =>
    onCheck({ ...code, gtin, batch: batch.trim(), customName: ((isByName || isUnknown) && name.trim()) || undefined }),
  )

  const nameField = (
    <FormTextField
      control={control}
      name='name'
      rules={{ validate: text => !isByName || !!wordingKey(text) || t('scan.entry.nameRequired') }}
      label={t('scan.entry.name')}
      hint={t(isByName ? 'scan.entry.nameHint' : 'scan.entry.nameHelps')}
      maxLength={MAX_NAME_LENGTH}
      autoCorrect={false}
      autoFocus={isByName}
      enterKeyHint={isByName ? 'next' : 'go'}
      onSubmitEditing={() => (isByName ? setFocus('batch') : handleCheck())}
    />
  )

  return (
    <FormScreen
      footer={
        <Button size='large' label={t('scan.entry.check')} loading={formState.isSubmitting} onPress={handleCheck} />
      }
    >
      {notice}
      {!code && (
        <Segments
          label={t('scan.entry.way')}
          options={(['barcode', 'name'] as const).map(value => ({ value, label: t(`scan.entry.ways.${value}`) }))}
          value={way}
          onChange={setWay}
        />
      )}
      {isByName && nameField}
      {!code && !isByName && (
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
      {isUnknown && nameField}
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
