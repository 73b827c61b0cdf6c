import { useIsFocused } from '@react-navigation/native'
import type { PackCode } from '@sklyanka/core'
import { uniqBy } from 'es-toolkit'
import { useRef, useState } from 'react'
import { Keyboard } from 'react-native'
import type { PhotoCameraHandle } from '@/shared/camera'
import { useT } from '@/shared/i18n'
import { Button, IconButton, Row, Segments, Stack } from '@/shared/ui'
import type { SavedPack } from '../model/useCabinetDraft'
import { LastPack } from './LastPack'
import type { PackToCheck } from './PackEntryForm'
import { PackSheet, type PackSheetHandle } from './PackSheet'
import type { PlaceChoice } from './SheetStock'
import { Viewfinder } from './Viewfinder'

const INTENTS = ['check', 'add'] as const
type Intent = (typeof INTENTS)[number]

interface PackScannerProps extends PlaceChoice {
  intent: Intent
  /** Absent for someone who cannot add packs. */
  onIntentChange?: (intent: Intent) => void
  /** False while the person is being asked for the camera. */
  allowed: boolean
  onCheck: (pack: PackToCheck) => unknown
  onManualCheck: () => void
  /** With each pack that was confirmed for the cabinet, once. */
  onEnd: (packs: SavedPack[]) => void
  onFailure: () => void
}

/** The camera and its sheet. It checks one pack, or adds one after another to the cabinet. */
export function PackScanner({ intent, onIntentChange, allowed, placeId, ...handlers }: PackScannerProps) {
  const { onCheck, onManualCheck, onEnd, onFailure, onPlaceChange } = handlers
  const t = useT()
  const isInFront = useIsFocused()
  const camera = useRef<PhotoCameraHandle>(null)
  const sheet = useRef<PackSheetHandle>(null)
  const [inHand, setInHand] = useState<{ code?: PackCode }>()
  const [isAiming, setIsAiming] = useState(false)
  const [saved, setSaved] = useState<SavedPack[]>([])
  const [last, packs] = [saved.at(-1), uniqBy(saved, pack => pack.itemId)]
  const isAdding = intent === 'add'

  const handlePack = (code: PackCode) =>
    code.batch && !isAdding ? onCheck({ ...code, batch: code.batch }) : setInHand({ code })

  function handleShoot() {
    sheet.current?.shoot()
    setIsAiming(false)
  }

  function handleCheck(pack: PackToCheck) {
    setInHand(undefined)
    onCheck(pack)
  }

  function handleSaved(pack: SavedPack) {
    Keyboard.dismiss()
    setSaved([...saved, pack])
    setInHand(undefined)
  }

  const manualEntry = {
    variant: 'tinted',
    icon: 'keyboard-outline',
    label: t('scan.camera.manual'),
    onPress: isAdding ? () => setInHand({}) : onManualCheck,
  } as const
  const actions = last ? (
    <Row gap='md'>
      <IconButton size={56} {...manualEntry} />
      <Stack grow>
        <Button size='large' label={t('scan.inventory.done', { packs: packs.length })} onPress={() => onEnd(packs)} />
      </Stack>
    </Row>
  ) : (
    <Button size='large' {...manualEntry} />
  )
  const notice = last ? (
    <LastPack {...last} onUndone={() => setSaved(saved.slice(0, -1))} />
  ) : (
    onIntentChange && (
      <Segments
        label={t('scan.camera.intent')}
        options={INTENTS.map(value => ({ value, label: t(`scan.camera.intents.${value}`) }))}
        value={intent}
        onChange={onIntentChange}
      />
    )
  )

  return (
    <>
      <Viewfinder
        camera={camera}
        title={t(`scan.camera.${intent}`)}
        allowed={allowed}
        isPaused={!!inHand}
        instruction={t(isAiming ? 'scan.print.aimHint' : 'scan.camera.aim')}
        // The last pack's verdict must not be taken for that of the pack in hand.
        notice={!inHand && notice}
        onPack={handlePack}
        onClose={() => (isAiming ? setIsAiming(false) : onEnd(packs))}
        onFailure={onFailure}
      >
        {isAiming ? <Button size='large' icon='camera' label={t('scan.print.shoot')} onPress={handleShoot} /> : actions}
      </Viewfinder>
      {inHand && (
        <PackSheet
          ref={sheet}
          visible={isInFront && !isAiming}
          code={inHand.code}
          camera={camera}
          isAdding={isAdding}
          placeId={placeId}
          onPlaceChange={onPlaceChange}
          onAim={() => {
            Keyboard.dismiss()
            setIsAiming(true)
          }}
          onCheck={handleCheck}
          onSaved={handleSaved}
          onAddInstead={onIntentChange && (() => onIntentChange('add'))}
          onClose={() => setInHand(undefined)}
        />
      )}
    </>
  )
}
