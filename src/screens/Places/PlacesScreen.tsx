import { MAIN_PLACE_ID } from '@sklyanka/core'
import { useState } from 'react'
import { useItemStates } from '@/entities/cabinet-item'
import { type PlaceFacts, usePlaces } from '@/entities/place'
import { PlaceCard, PlaceSheet, suggestPlace } from '@/features/manage-places'
import { useT } from '@/shared/i18n'
import { useCanEdit } from '@/shared/records'
import { Button, Screen, Text } from '@/shared/ui'

export function PlacesScreen() {
  const t = useT()
  const canEdit = useCanEdit()
  const places = usePlaces()
  const itemStates = useItemStates()
  const [edited, setEdited] = useState<PlaceFacts>()

  return (
    <Screen
      footer={
        canEdit && (
          <Button
            size='large'
            icon='plus'
            label={t('cabinet.places.add')}
            onPress={() => setEdited(suggestPlace(places))}
          />
        )
      }
    >
      {places.map(place => (
        <PlaceCard
          key={place.id}
          place={place}
          itemStates={itemStates}
          onEdit={place.id === MAIN_PLACE_ID || !canEdit ? undefined : () => setEdited(place)}
        />
      ))}
      <Text tone='secondary'>{t('cabinet.places.hint')}</Text>
      {edited && <PlaceSheet place={edited} onClose={() => setEdited(undefined)} />}
    </Screen>
  )
}
