import { MAX_NAME_LENGTH } from '@sklyanka/core'
import { MedicineLabel, optionOfProduct } from '@/entities/cabinet-item'
import { barcodeInput, looksMistyped } from '@/entities/verdict'
import { useT } from '@/shared/i18n'
import { TextField } from '@/shared/ui'
import type { CabinetDraft } from '../model/useCabinetDraft'
import type { PackDraft } from '../model/usePackDraft'
import { BarcodeFacts } from './BarcodeFacts'
import { Question } from './Question'

interface SheetMedicineProps {
  draft: PackDraft
  /** Given where the pack is to be saved, which needs one medicine and its name. */
  cabinet?: CabinetDraft
  isScanned: boolean
}

export function SheetMedicine({ draft, cabinet, isScanned }: SheetMedicineProps) {
  const t = useT()
  const { entries, enter, pack, lookup, products, showsFaults } = draft
  const earlierPack = products.length === 0 && cabinet?.medicine
  const mustPick = !!cabinet && products.length > 1
  const asksName = cabinet ? products.length === 0 && !earlierPack && !draft.isLookingUp : lookup?.items.length === 0

  return (
    <>
      {!isScanned && (
        <TextField
          {...barcodeInput}
          autoFocus={entries.barcode === undefined}
          label={t('scan.entry.barcode')}
          hint={t(looksMistyped(pack.gtin) ? 'scan.entry.checkDigit' : 'scan.entry.barcodeHint')}
          error={showsFaults ? draft.faults.barcode : undefined}
          value={entries.barcode ?? ''}
          onChangeText={barcode => enter({ barcode })}
          onBlur={() => enter({ hasLeftBarcode: true })}
        />
      )}
      {earlierPack && <MedicineLabel brief medicine={earlierPack} />}
      {!!pack.gtin && !earlierPack && !mustPick && <BarcodeFacts lookup={lookup} hasFailed={draft.isUnanswered} />}
      {mustPick && (
        <Question
          label={t('scan.result.pick')}
          error={showsFaults ? cabinet.faults.product : undefined}
          options={products.map(optionOfProduct)}
          value={entries.productId}
          onChange={productId => enter({ productId })}
        />
      )}
      {asksName && (
        <TextField
          label={t('scan.entry.name')}
          hint={cabinet ? undefined : t('scan.entry.nameHelps')}
          error={showsFaults ? cabinet?.faults.name : undefined}
          value={entries.name ?? ''}
          onChangeText={name => enter({ name })}
          maxLength={MAX_NAME_LENGTH}
          autoCorrect={false}
        />
      )}
    </>
  )
}
