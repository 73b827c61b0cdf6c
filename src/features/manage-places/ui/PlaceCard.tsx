import { withdrawalOf } from '@sklyanka/core'
import type { Standing } from '@/entities/cabinet-item'
import { type PlaceFacts, placeIcons } from '@/entities/place'
import { useT } from '@/shared/i18n'
import { useAppNavigation } from '@/shared/navigation'
import { makeStyles, useTheme } from '@/shared/theme'
import { Gradient, Icon, IconButton, Stack, Text, Touchable, useLargeText } from '@/shared/ui'

const needsAttention = ({ known, expiry, supply }: Standing) =>
  !!withdrawalOf(known) || expiry === 'expired' || expiry === 'expiring' || supply !== 'enough'

interface PlaceCardProps {
  place: PlaceFacts
  /** The items of every cabinet. */
  standings: readonly Standing[]
  onEdit?: () => void
}

export function PlaceCard({ place, standings, onEdit }: PlaceCardProps) {
  const t = useT()
  const styles = useStyles()
  const { tints } = useTheme()
  const navigation = useAppNavigation()
  const isLargeText = useLargeText()
  const kept = standings.filter(({ placeId }) => placeId === place.id)
  const troubled = kept.filter(needsAttention).length

  return (
    <Gradient swatch={tints[place.tint]} style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('Cabinet', { placeId: place.id }, { pop: true })}
        style={styles.body}
      >
        {!isLargeText && <Icon name={placeIcons[place.kind]} size={36} tone='onFill' />}
        <Stack grow gap='none'>
          <Text variant='heading' tone='onFill' numberOfLines={2}>
            {place.name}
          </Text>
          <Text variant='small' tone='onFill'>
            {t('cabinet.places.count', { count: kept.length })}
            {troubled > 0 && `\n${t('cabinet.places.attention', { count: troubled })}`}
          </Text>
        </Stack>
        {!onEdit && <Icon name='chevron-right' tone='onFill' />}
      </Touchable>
      {onEdit && (
        <IconButton
          variant='overlay'
          icon='pencil-outline'
          label={t('cabinet.places.editNamed', { name: place.name })}
          onPress={onEdit}
          style={styles.edit}
        />
      )}
    </Gradient>
  )
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.hero },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 84, padding: spacing.md },
  edit: { marginRight: spacing.md, backgroundColor: colors.shade },
}))
