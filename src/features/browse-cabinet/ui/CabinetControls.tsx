import { CABINET_FILTERS, CABINET_SORTS } from '@sklyanka/core'
import { useRef } from 'react'
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native'
import { purposeInWords, usePurposesInUse } from '@/entities/cabinet-item'
import { placeIcons, usePlaces } from '@/entities/place'
import { useT } from '@/shared/i18n'
import { spacing, useTheme } from '@/shared/theme'
import { Chip, IconButton, OptionSheet, Row, SearchField, Segments, Stack, useSheet } from '@/shared/ui'
import { type CabinetView, useCabinetSort } from '../model/useCabinetList'

interface CabinetControlsProps {
  view: CabinetView
  onType: (query: string) => void
  onChange: (change: Partial<CabinetView>) => void
}

export function CabinetControls({ view, onType, onChange }: CabinetControlsProps) {
  const t = useT()
  const { tints } = useTheme()
  const places = usePlaces()
  const purposes = usePurposesInUse()
  const { sort } = useCabinetSort()
  const sortSheet = useSheet()
  const strip = useRef<ScrollView>(null)
  const reveal = ({ nativeEvent }: LayoutChangeEvent) =>
    strip.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - 2 * spacing.xxl), animated: false })
  const choiceOf = (placeId?: string) => ({ selected: view.placeId === placeId, onPress: () => onChange({ placeId }) })

  return (
    <Stack gap='sm'>
      <Row>
        <Stack grow>
          <SearchField label={t('cabinet.search')} value={view.query} onChangeText={onType} />
        </Stack>
        <IconButton icon='sort' variant='tinted' size={50} label={t('cabinet.sort.title')} onPress={sortSheet.open} />
      </Row>
      <Segments
        label={t('cabinet.title')}
        options={CABINET_FILTERS.map(value => ({ value, label: t(`cabinet.filters.${value}`) }))}
        value={view.filter}
        onChange={filter => onChange({ filter })}
      />
      {(places.length > 1 || purposes.length > 0) && (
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
      <OptionSheet
        title={t('cabinet.sort.title')}
        options={CABINET_SORTS.map(value => ({ value, label: t(`cabinet.sort.${value}`) }))}
        value={sort}
        onChange={chosen => useCabinetSort.setState({ sort: chosen })}
        {...sortSheet.props}
      />
    </Stack>
  )
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.gutter },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
})
