import { batchKey, MAX_NAME_LENGTH, type PackCode, readGtin, wordingKey } from '@sklyanka/core'
import { type ReactNode, useState } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { barcodeInput, batchInput, finishedGtin, looksMistyped, useBarcodeLookup } from '@/entities/verdict'
import { useT } from '@/shared/i18n'
import { Button, Disclaimer, FormScreen, FormTextField, Segments } from '@/shared/ui'
import { wordWithdrawnBatches } from '../model/word-batches'
import { BarcodeFacts } from './BarcodeFacts'
import { BatchDrawing } from './BatchDrawing'

export type PackToCheck = PackCode & { batch: string; customName?: string }

interface PackEntryFormProps {
  notice?: ReactNode
  onCheck: (pack: PackToCheck) => unknown
}

/** A check with no camera: by barcode or by the medicine's name. */
export function PackEntryForm({ notice, onCheck }: PackEntryFormProps) {
  const t = useT()
  const [way, setWay] = useState<'barcode' | 'name'>('barcode')
  const isByName = way === 'name'
  const { control, handleSubmit, setFocus, formState } = useForm({
    defaultValues: { barcode: '', name: '', batch: '' },
    // The library would focus fields in the order they appeared in, which puts the name after the batch.
    shouldFocusError: false,
  })
  const barcode = useWatch({ control, name: 'barcode' })
  const gtin = (!isByName && readGtin(barcode)) || ''
  const wholeGtin = isByName ? undefined : finishedGtin(barcode, formState.touchedFields.barcode)
  const { data: lookup, isUnanswered } = useBarcodeLookup(wholeGtin)
  const isUnknown = lookup?.items.length === 0
  const handleCheck = handleSubmit(
    ({ batch, name }) =>
      onCheck({ gtin, batch: batch.trim(), customName: ((isByName || isUnknown) && name.trim()) || undefined }),
    errors => setFocus(errors[way] ? way : 'batch'),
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
      <Segments
        label={t('scan.entry.way')}
        options={(['barcode', 'name'] as const).map(value => ({ value, label: t(`scan.entry.ways.${value}`) }))}
        value={way}
        onChange={setWay}
      />
      {isByName && nameField}
      {!isByName && (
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
      {wholeGtin && <BarcodeFacts lookup={lookup} hasFailed={isUnanswered} />}
      <FormTextField
        {...batchInput}
        control={control}
        name='batch'
        rules={{ validate: text => !!batchKey(text) || t('scan.entry.batchRequired') }}
        label={t('scan.entry.batch')}
        hint={wordWithdrawnBatches(lookup)}
        enterKeyHint='go'
        onSubmitEditing={() => handleCheck()}
      />
      {isUnknown && nameField}
      <BatchDrawing />
      <Disclaimer />
    </FormScreen>
  )
}
