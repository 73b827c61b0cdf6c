import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useWhereabouts } from '@/entities/city'
import { useT } from '@/shared/i18n'
import { spacing, useTheme } from '@/shared/theme'
import { Chip } from '@/shared/ui'

interface PlaceFiltersProps {
  only24h: boolean
  onOnly24hChange: (only24h: boolean) => void
  onChooseOrigin: () => void
  /** More chips for the same strip. */
  children?: ReactNode
}

/** Where distances are measured from, and the round-the-clock filter. */
export function PlaceFilters({ only24h, onOnly24hChange, onChooseOrigin, children }: PlaceFiltersProps) {
  const t = useT()
  const { tints } = useTheme()
  const { width } = useWindowDimensions()
  const { origin, landmark, status } = useWhereabouts()
  const placeIcon = landmark?.isStation ? 'subway-variant' : 'map-marker-outline'
  const withoutOrigin = t(status === 'locating' ? 'pharmacy.location.locating' : 'pharmacy.origin.choose')
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {/* However long the address, the edge of the next chip shows. */}
      <View style={{ maxWidth: width * 0.75 }}>
        <Chip
          tone='blue'
          icon={origin && !landmark ? 'crosshairs-gps' : placeIcon}
          label={landmark?.name ?? (origin ? t('pharmacy.origin.nearMe') : withoutOrigin)}
          onPress={onChooseOrigin}
        />
      </View>
      <View>
        <Chip
          swatch={tints.purple}
          icon={only24h ? 'check' : 'hours-24'}
          label={t('pharmacy.hours.always')}
          selected={only24h}
          onPress={() => onOnly24hChange(!only24h)}
        />
      </View>
      {children}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  chips: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.gutter },
})
