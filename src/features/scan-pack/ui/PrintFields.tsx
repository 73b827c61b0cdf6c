import { batchKey, type PrintArea } from '@sklyanka/core'
import { useEffect, useRef } from 'react'
import type { TextInput } from 'react-native'
import { batchInput } from '@/entities/verdict'
import { useFormat, useT } from '@/shared/i18n'
import { TextField } from '@/shared/ui'
import type { PackDraft } from '../model/usePackDraft'
import type { PrintReader } from '../model/usePrintReading'
import { wordWithdrawnBatches } from '../model/word-batches'
import { FieldPair } from './FieldPair'
import { PrintCrop } from './PrintCrop'
import { Question } from './Question'

interface PrintFieldsProps {
  draft: PackDraft
  print: PrintReader
  startsTyping: boolean
  onSubmit?: () => void
}

/** The batch and the expiry, each beside the print that it was read from. */
export function PrintFields({ draft, print: { uri, reading }, startsTyping, onSubmit }: PrintFieldsProps) {
  const t = useT()
  const format = useFormat()
  const { texts, pack, entries, enter, readBatch, nearBatches } = draft
  const faults = draft.showsFaults ? draft.faults : undefined
  const cropOf = (label: string, area?: PrintArea) =>
    uri && reading && area ? <PrintCrop label={label} uri={uri} area={area} photo={reading.photo} /> : null
  const choices = [
    { batch: readBatch ?? '', hint: t('scan.near.read') },
    ...nearBatches.map(({ batch, verdict }) => ({ batch, hint: t(`recall.titles.${verdict}`) })),
  ].map(({ batch, hint }) => ({ value: batch, label: batch, hint }))

  const batchField = useRef<TextInput>(null)
  useEffect(() => {
    if (startsTyping) batchField.current?.focus()
  }, [startsTyping])

  return (
    <>
      <FieldPair>
        <TextField
          {...batchInput}
          ref={batchField}
          label={t('scan.entry.batch')}
          hint={reading?.batch ? undefined : wordWithdrawnBatches(draft.lookup)}
          error={faults?.batch}
          value={texts.batch}
          onChangeText={batch => enter({ batch })}
          enterKeyHint={onSubmit ? 'go' : 'done'}
          onSubmitEditing={onSubmit}
        />
        {cropOf(t('scan.print.batch'), reading?.batchArea)}
      </FieldPair>
      <FieldPair>
        <TextField
          label={t('cabinet.item.expiry')}
          placeholder={t('scan.print.expiryExample')}
          hint={entries.expiry && pack.expiry && t('cabinet.card.until', { day: format.day(pack.expiry) })}
          error={faults?.expiry}
          value={texts.expiry}
          onChangeText={expiry => enter({ expiry })}
          inputMode='decimal'
          maxLength={20}
          onSubmitEditing={onSubmit}
        />
        {cropOf(t('scan.print.expiry'), reading?.expiryArea)}
      </FieldPair>
      {nearBatches.length > 0 && (
        <Question
          tone='amber'
          label={t('scan.near.question')}
          hint={t('scan.near.hint')}
          error={faults?.nearBatch}
          options={choices}
          value={choices.find(({ value }) => batchKey(value) === batchKey(entries.batch ?? ''))?.value}
          onChange={batch => enter({ batch })}
        />
      )}
    </>
  )
}
