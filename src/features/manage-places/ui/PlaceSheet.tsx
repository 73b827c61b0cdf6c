import { PLACE_KINDS, TINTS } from '@sklyanka/core'
import { useState } from 'react'
import { type PlaceFacts, placeIcons } from '@/entities/place'
import { t as translate, useT } from '@/shared/i18n'
import { newId, useHousehold } from '@/shared/records'
import { Button, Chip, confirm, Row, Sheet, TextField, TintPicker, trySaving } from '@/shared/ui'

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

function PlaceForm({ place, isNew, onClose }: PlaceSheetProps & { isNew: boolean }) {
  const t = useT()
  const household = useHousehold()
  const [draft, setDraft] = useState(place)
  const name = draft.name.trim()
  const wordKind = (kind: PlaceFacts['kind']) => t(`cabinet.places.kinds.${kind}`)
  const hasOwnName = name && name !== wordKind(draft.kind)

  async function handleSave() {
    if (name && (await trySaving(() => household.saveRecord('places', { ...draft, name })))) onClose()
  }

  async function handleDelete() {
    const question = {
      title: t('cabinet.places.deleteQuestion', { name: place.name }),
      message: t('cabinet.places.deleteText'),
    }
    if (
      (await confirm({ ...question, destructive: true })) &&
      (await trySaving(() => household.deleteRecord('places', place.id)))
    )
      onClose()
  }

  return (
    <>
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
      {!isNew && <Button variant='text' tone='red' label={t('cabinet.places.delete')} onPress={handleDelete} />}
    </>
  )
}

export function PlaceSheet({ place, onClose }: PlaceSheetProps) {
  const t = useT()
  const household = useHousehold()
  const [isNew] = useState(() => !household.getRecord('places', place.id))
  return (
    <Sheet visible title={t(isNew ? 'cabinet.places.add' : 'cabinet.places.edit')} onClose={onClose}>
      <PlaceForm place={place} isNew={isNew} onClose={onClose} />
    </Sheet>
  )
}
