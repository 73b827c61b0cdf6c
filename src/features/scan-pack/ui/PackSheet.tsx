import { expiryStateOf, type PackCode, warningOf } from '@sklyanka/core'
import { type Ref, type RefObject, useImperativeHandle, useState } from 'react'
import { useVerdictPreview } from '@/entities/verdict'
import type { PhotoCameraHandle } from '@/shared/camera'
import { useHasLasted, useToday } from '@/shared/clock'
import { useT } from '@/shared/i18n'
import { Button, Checkbox, confirmDiscard, Disclaimer, FactLine, Sheet, trySaving } from '@/shared/ui'
import { type SavedPack, useCabinetDraft } from '../model/useCabinetDraft'
import { usePackDraft } from '../model/usePackDraft'
import { usePrintReading } from '../model/usePrintReading'
import type { PackToCheck } from './PackEntryForm'
import { PrintConsentCard } from './PrintConsent'
import { PrintFields } from './PrintFields'
import { SheetMedicine } from './SheetMedicine'
import { type PlaceChoice, SheetStock } from './SheetStock'
import { SheetVerdict } from './SheetVerdict'

/** A tap this soon after a reading arrived was begun before the person could see it. */
const GLANCE_MS = 400

export interface PackSheetHandle {
  /** Takes and reads another still. */
  shoot(): void
}

interface PackSheetProps extends PlaceChoice {
  ref: Ref<PackSheetHandle>
  /** It keeps its entries while hidden. */
  visible: boolean
  /** Without one, the barcode is typed. */
  code?: PackCode
  camera: RefObject<PhotoCameraHandle | null>
  /** Confirming saves the pack, and does not open its check. */
  isAdding: boolean
  onAim: () => void
  onCheck: (pack: PackToCheck) => void
  onSaved: (pack: SavedPack) => void
  onAddInstead?: () => void
  onClose: () => void
}

/** One pack over the camera. Nothing is checked or saved until the person confirms what it shows. */
export function PackSheet({ ref, visible, code, camera, isAdding, placeId, ...handlers }: PackSheetProps) {
  const { onAim, onCheck, onSaved, onAddInstead, onPlaceChange, onClose } = handlers
  const t = useT()
  const print = usePrintReading(camera, !!code && !code.batch)
  const draft = usePackDraft(code, print.reading)
  const cabinet = useCabinetDraft(draft, placeId)
  const [activity, setActivity] = useState<'saving' | 'closing'>()
  useImperativeHandle(ref, () => ({ shoot: print.shoot }))

  const { pack, entries } = draft
  const answer = useVerdictPreview({ ...pack, productId: draft.product?.id })
  const expiredOn = expiryStateOf(pack, useToday()) === 'expired' ? pack.expiry : undefined
  const tone = warningOf(answer) || expiredOn || draft.faults.nearBatch ? 'grey' : 'green'
  const isReading = print.stage === 'reading' || draft.isComparing
  const newlyRead = draft.readBatch ?? print.reading?.expiry
  const isUnseen = !useHasLasted(newlyRead, GLANCE_MS) && !!newlyRead
  const awaitsReading = isUnseen || (isReading && !pack.batch && !entries.skipsBatch)
  const unread = !pack.batch ? 'batch' : !draft.texts.expiry && 'expiry'
  // Its own field may be out of view.
  const fault = Object.values({ ...draft.faults, ...(isAdding && cabinet.faults) }).find(Boolean)

  async function handleConfirm() {
    if (awaitsReading) return
    if (fault) return draft.showFaults()
    const { gtin = '', batch = '', expiry } = pack
    if (!isAdding) return onCheck({ gtin, batch, expiry, customName: draft.customName })
    setActivity('saving')
    if (!(await trySaving(async () => onSaved(await cabinet.save())))) setActivity(undefined)
  }

  async function handleClose() {
    if (!entries.barcode && !entries.name && !entries.batch && !entries.expiry) return onClose()
    // A swipe has taken the sheet away by now, so it is opened anew if they stay.
    setActivity('closing')
    if (await confirmDiscard()) onClose()
    else setActivity(undefined)
  }

  function handleAim() {
    draft.enter({ batch: entries.batch || undefined, expiry: entries.expiry || undefined, skipsBatch: false })
    onAim()
  }

  const footer = (
    <>
      {draft.showsFaults && !!fault && <FactLine tone='red' icon='alert-circle-outline' text={fault} />}
      <Button
        size='large'
        tone={tone}
        label={t(awaitsReading ? 'scan.print.reading' : isAdding ? 'scan.sheet.save' : 'scan.entry.check')}
        loading={awaitsReading || activity === 'saving'}
        disabled={isAdding && draft.isLookingUp}
        onPress={handleConfirm}
      />
    </>
  )

  return (
    <Sheet
      footer={footer}
      title={t('scan.entry.title')}
      visible={visible && activity !== 'closing'}
      onClose={handleClose}
    >
      <SheetMedicine draft={draft} cabinet={isAdding ? cabinet : undefined} isScanned={!!code} />
      {print.stage === 'asking' && <PrintConsentCard uri={print.uri} onAnswer={print.setConsent} />}
      <PrintFields
        draft={draft}
        print={print}
        startsTyping={!!code && !pack.batch && print.stage === 'off'}
        onSubmit={isAdding ? undefined : handleConfirm}
      />
      {(draft.readBatch || print.reading?.expiry) && !unread ? (
        <FactLine icon='eye-outline' text={t('scan.print.compare')} />
      ) : null}
      {unread && !isReading && print.stage === 'over' && (
        <FactLine icon='text-recognition' text={t(`scan.print.unread.${unread}`)} />
      )}
      {!pack.batch && print.stage === 'off' && <FactLine icon='magnify' text={t('scan.entry.where')} />}
      {unread && !isReading && print.canShoot && print.stage !== 'asking' && (
        <Button variant='outlined' tone='grey' icon='camera-outline' label={t('scan.print.aim')} onPress={handleAim} />
      )}
      {isAdding && !pack.batch && (
        <Checkbox
          label={t('scan.sheet.noBatch')}
          hint={entries.skipsBatch ? t('scan.sheet.noBatchHint') : undefined}
          value={!!entries.skipsBatch}
          onChange={skipsBatch => draft.enter({ skipsBatch })}
        />
      )}
      <SheetVerdict
        answer={draft.faults.nearBatch ? undefined : answer}
        expiredOn={expiredOn}
        isCertain={!!code?.batch && pack.batch === code.batch}
      />
      {isAdding && <SheetStock draft={draft} cabinet={cabinet} placeId={placeId} onPlaceChange={onPlaceChange} />}
      {!isAdding && onAddInstead && (
        <Button variant='text' tone={tone} label={t('scan.result.add')} onPress={onAddInstead} />
      )}
      <Disclaimer />
    </Sheet>
  )
}
