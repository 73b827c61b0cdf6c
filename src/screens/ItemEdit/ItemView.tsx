import { type CabinetItem, photosOf, placeIdOf } from '@sklyanka/core'
import { usePlaces } from '@/entities/place'
import { useFormat, useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { Card, Disclaimer, KeyValueRow, MenuRow, Screen, Stack } from '@/shared/ui'
import { ItemOverview } from './ItemOverview'

/** An item as a viewer sees it. */
export function ItemView({ item }: { item: CabinetItem }) {
  const t = useT()
  const format = useFormat()
  const places = usePlaces()
  const photos = photosOf('cabinet', item)
  const { batch, openedOn, note, productId } = item
  return (
    <Screen>
      <ItemOverview item={item} />
      <Card>
        <KeyValueRow
          label={t('cabinet.item.place')}
          value={places.find(({ id }) => id === placeIdOf(item, places))?.name}
        />
        <KeyValueRow label={t('cabinet.item.batch')} value={batch} />
        <KeyValueRow label={t('cabinet.item.openedOn')} value={openedOn && format.day(openedOn)} />
        <KeyValueRow label={t('cabinet.item.note')} value={note} />
      </Card>
      <Stack gap='none'>
        {photos.length > 0 && (
          <MenuRow
            icon='image-outline'
            title={t('photos.title')}
            onPress={() => navigate('PhotoViewer', { photos, index: 0 })}
          />
        )}
        {productId && (
          <MenuRow
            icon='book-open-page-variant-outline'
            title={t('scan.result.reference')}
            onPress={() => navigate('Monograph', { productId })}
          />
        )}
      </Stack>
      <Disclaimer />
    </Screen>
  )
}
