import { useItemStates } from '@/entities/cabinet-item'
import { usePlaces } from '@/entities/place'
import { useT } from '@/shared/i18n'
import { useAppNavigation } from '@/shared/navigation'
import { useCanEdit } from '@/shared/records'
import { SectionTitle, Stack } from '@/shared/ui'
import { PlaceCard } from './PlaceCard'

/** A titled section with a card for each cabinet. Draws nothing for someone who has only one. */
export function PlaceCards() {
  const t = useT()
  const navigation = useAppNavigation()
  const canEdit = useCanEdit()
  const places = usePlaces()
  const itemStates = useItemStates()
  if (places.length < 2) return null

  return (
    <Stack gap='sm'>
      <SectionTitle
        title={t('cabinet.places.title')}
        action={canEdit ? { label: t('common.edit'), onPress: () => navigation.navigate('Places') } : undefined}
      />
      {places.map(place => (
        <PlaceCard key={place.id} place={place} itemStates={itemStates} />
      ))}
    </Stack>
  )
}
