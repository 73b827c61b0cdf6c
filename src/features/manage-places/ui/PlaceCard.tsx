import { withdrawalOf } from '@sklyanka/core'
import { StyleSheet } from 'react-native'
import type { FullItemState } from '@/entities/cabinet-item'
import { useIsLoaded } from '@/entities/household'
import { type PlaceFacts, placeIcons } from '@/entities/place'
import { useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { useTheme } from '@/shared/theme'
import { Card, Icon, IconButton, IconCircle, Stack, Text, Touchable, useLargeText } from '@/shared/ui'

const needsAttention = ({ known, expiry, supply }: FullItemState) =>
  !!withdrawalOf(known) || expiry === 'expired' || expiry === 'expiring' || supply !== 'enough'

interface PlaceCardProps {
  place: PlaceFacts
  /** The items of every cabinet. */
  itemStates: readonly FullItemState[]
  onEdit?: () => void
}

export function PlaceCard({ place, itemStates, onEdit }: PlaceCardProps) {
  const t = useT()
  const { tints } = useTheme()
  const isLargeText = useLargeText()
  const isLoaded = useIsLoaded()
  const kept = itemStates.filter(({ placeId }) => placeId === place.id)
  const troubled = kept.filter(needsAttention).length

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => navigate('Cabinet', { placeId: place.id })} style={styles.body}>
        {!isLargeText && <IconCircle solid icon={placeIcons[place.kind]} size={48} swatch={tints[place.tint]} />}
        <Stack grow gap='none'>
          <Text variant='strong' numberOfLines={2}>
            {place.name}
          </Text>
          <Text variant='small' tone='secondary'>
            {isLoaded ? t('cabinet.places.count', { count: kept.length }) : t('sync.notLoaded.brief')}
          </Text>
          {troubled > 0 && (
            <Text variant='label' tone='amber'>
              {t('cabinet.places.attention', { count: troubled })}
            </Text>
          )}
        </Stack>
        {!onEdit && <Icon name='chevron-right' tone='secondary' />}
      </Touchable>
      {onEdit && (
        <IconButton
          icon='pencil-outline'
          tone='grey'
          label={t('cabinet.places.editNamed', { name: place.name })}
          onPress={onEdit}
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
})
