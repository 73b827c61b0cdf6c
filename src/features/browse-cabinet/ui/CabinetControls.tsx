import { CABINET_FILTERS } from '@sklyanka/core'
import { useRef } from 'react'
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native'
import { purposeInWords, usePurposesInUse } from '@/entities/cabinet-item'
import { placeIcons, usePlaces } from '@/entities/place'
import { useT } from '@/shared/i18n'
import { spacing, useTheme } from '@/shared/theme'
import { Chip, Row, SearchField, Segments, Stack } from '@/shared/ui'
import type { CabinetView } from '../model/useCabinetList'

interface CabinetControlsProps {
  view: CabinetView
  isSearching: boolean
  onType: (query: string) => void
  onChange: (change: Partial<CabinetView>) => void
}

/** The search and its chips open on request, which leaves room for seven packs and their groups' titles. */
export function CabinetControls({ view, isSearching, onType, onChange }: CabinetControlsProps) {
  const t = useT()
  const { tints } = useTheme()
  const places = usePlaces()
  const purposes = usePurposesInUse()
  const strip = useRef<ScrollView>(null)
  const reveal = ({ nativeEvent }: LayoutChangeEvent) =>
    strip.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - 2 * spacing.xxl), animated: false })
  const choiceOf = (placeId?: string) => ({ selected: view.placeId === placeId, onPress: () => onChange({ placeId }) })

  return (
    <Stack gap='sm'>
      {isSearching && (
        <SearchField autoFocus={!view.query} label={t('cabinet.search')} value={view.query} onChangeText={onType} />
      )}
      <Segments
        label={t('cabinet.title')}
        options={CABINET_FILTERS.map(value => ({ value, label: t(`cabinet.filters.${value}`) }))}
        value={view.filter}
        onChange={filter => onChange({ filter })}
      />
      {(isSearching || !!view.placeId) && (places.length > 1 || purposes.length > 0) && (
        <ScrollView
          ref={strip}
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps='handled'
          style={styles.strip}
          contentContainerStyle={styles.chips}
        >
          {places.length > 1 && (
            <Row role='radiogroup' aria-label={t('cabinet.places.title')}>
              <Chip role='radio' swatch={tints.slate} label={t('cabinet.places.everywhere')} {...choiceOf()} />
              {places.map(({ id, name, kind, tint }) => (
                <View key={id} onLayout={event => id === view.placeId && reveal(event)}>
                  <Chip role='radio' label={name} icon={placeIcons[kind]} swatch={tints[tint]} {...choiceOf(id)} />
                </View>
              ))}
            </Row>
          )}
          {purposes.map(purposeInWords).map(purpose => (
            <Chip
              key={purpose}
              tone='grey'
              icon='tag-outline'
              label={purpose}
              selected={view.query === purpose}
              onPress={() => onType(view.query === purpose ? '' : purpose)}
            />
          ))}
        </ScrollView>
      )}
    </Stack>
  )
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.gutter },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
})
