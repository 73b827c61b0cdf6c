import { type Place, PLACE_KINDS, TINTS } from '@sklyanka/core'
import { useState } from 'react'
import { type PlaceFacts, placeIcons } from '@/entities/place'
import { t as translate, useT } from '@/shared/i18n'
import { newId, removeRecord, restoreRecord, saveFields, useEditedRecord, useHousehold } from '@/shared/records'
import { AlertCard, Button, Chip, confirm, Row, Sheet, showToast, TextField, TintPicker, trySaving } from '@/shared/ui'

const MAX_PLACE_NAME_LENGTH = 40

/** A cabinet unlike those that the person has, so that saving it untouched makes sense. */
export function suggestPlace(places: readonly PlaceFacts[]): PlaceFacts {
  const kind = PLACE_KINDS.find(one => places.every(place => place.kind !== one)) ?? 'other'
  const tint = TINTS.find(one => places.every(place => place.tint !== one)) ?? 'slate'
  return { id: newId(), name: translate(`cabinet.places.kinds.${kind}`), kind, tint }
}

interface PlaceSheetProps {
  place: PlaceFacts
  onClose: () => void
}

function PlaceForm({ place, shown, onClose }: PlaceSheetProps & { shown: Place | undefined }) {
  const t = useT()
  const household = useHousehold()
  const { isDeleted } = useEditedRecord('places', shown?.id)
  const [draft, setDraft] = useState<PlaceFacts>(shown ?? place)
  const name = draft.name.trim()
  const wordKind = (kind: PlaceFacts['kind']) => t(`cabinet.places.kinds.${kind}`)
  const hasOwnName = name && name !== wordKind(draft.kind)

  async function handleSave() {
    if (name && (await trySaving(() => saveFields(household, 'places', shown, { ...draft, name })))) onClose()
  }

  async function handleDelete() {
    const question = {
      title: t('cabinet.places.deleteQuestion', { name: place.name }),
      message: t('cabinet.places.deleteText'),
    }
    if (!(await confirm({ ...question, destructive: true }))) return
    if (!(await trySaving(() => removeRecord(household, 'places', place.id)))) return
    showToast(t('common.deleted'), { onUndo: () => restoreRecord(household, 'places', place.id) })
    onClose()
  }

  return (
    <>
      {isDeleted && <AlertCard announce tone='amber' message={t('deleted.meanwhile')} />}
      <Row wrap role='radiogroup' aria-label={t('cabinet.item.place')}>
        {PLACE_KINDS.map(kind => (
          <Chip
            key={kind}
            role='radio'
            icon={placeIcons[kind]}
            label={wordKind(kind)}
            selected={kind === draft.kind}
            onPress={() => setDraft({ ...draft, kind, name: hasOwnName ? draft.name : wordKind(kind) })}
          />
        ))}
      </Row>
      <TextField
        label={t('cabinet.places.name')}
        value={draft.name}
        error={name ? undefined : t('cabinet.item.faults.name')}
        maxLength={MAX_PLACE_NAME_LENGTH}
        onChangeText={typed => setDraft({ ...draft, name: typed })}
        onSubmitEditing={handleSave}
      />
      <TintPicker value={draft.tint} onChange={tint => setDraft({ ...draft, tint })} />
      <Button size='large' label={t('common.save')} onPress={handleSave} />
      {shown && !isDeleted && (
        <Button variant='text' tone='red' label={t('cabinet.places.delete')} onPress={handleDelete} />
      )}
    </>
  )
}

export function PlaceSheet({ place, onClose }: PlaceSheetProps) {
  const t = useT()
  const household = useHousehold()
  const [shown] = useState(() => household.getRecord('places', place.id))
  return (
    <Sheet visible title={t(shown ? 'cabinet.places.edit' : 'cabinet.places.add')} onClose={onClose}>
      <PlaceForm place={place} shown={shown} onClose={onClose} />
    </Sheet>
  )
}
