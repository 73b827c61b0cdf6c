import { BottomSheetFlatList } from '@gorhom/bottom-sheet'
import { useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { useT } from '@/shared/i18n'
import { spacing } from '@/shared/theme'
import { ChoiceCard } from '../choices/ChoiceCards'
import type { ChoiceProps, Option, OptionValue } from '../choices/option'
import { SearchField } from '../fields/SearchField'
import { Stack } from '../layout/Stack'
import { EmptyState } from '../states/EmptyState'
import { Sheet } from './Sheet'
import { SheetFrame, SheetTitle, useSheetPadding, type SheetBaseProps } from './SheetFrame'

const MOST_WITHOUT_SEARCH = 14

type OptionSheetProps<Value extends OptionValue> = SheetBaseProps & Omit<ChoiceProps<Value>, 'label'>

/** Picks one option and closes. A long list gets a search field. */
export function OptionSheet<Value extends OptionValue>({
  options,
  value,
  onChange,
  visible,
  ...heading
}: OptionSheetProps<Value>) {
  if (!visible) return null
  const renderOption = (option: Option<Value>) => (
    <ChoiceCard
      key={option.value}
      {...option}
      outlined={false}
      selected={option.value === value}
      onPress={() => {
        heading.onClose()
        onChange(option.value)
      }}
    />
  )
  if (options.length > MOST_WITHOUT_SEARCH)
    return (
      <SheetFrame tall {...heading}>
        <SearchableOptions options={options} renderOption={renderOption} {...heading} />
      </SheetFrame>
    )
  return (
    <Sheet visible {...heading}>
      <Stack role='radiogroup' gap='none'>
        {options.map(renderOption)}
      </Stack>
    </Sheet>
  )
}

interface SearchableOptionsProps<Value extends OptionValue> extends Omit<SheetBaseProps, 'visible'> {
  options: readonly Option<Value>[]
  renderOption: (option: Option<Value>) => ReactElement
}

const fold = (text: string) => text.trim().toLowerCase().replaceAll('ё', 'е')

function SearchableOptions<Value extends OptionValue>({
  options,
  renderOption,
  ...heading
}: SearchableOptionsProps<Value>) {
  const t = useT()
  const padding = useSheetPadding()
  const [query, setQuery] = useState('')
  return (
    <>
      <Stack gap='sm' style={styles.heading}>
        <SheetTitle {...heading} />
        <SearchField label={t('common.search')} value={query} onChangeText={setQuery} />
      </Stack>
      <BottomSheetFlatList<Option<Value>>
        data={options.filter(option => fold(`${option.label} ${option.hint ?? ''}`).includes(fold(query)))}
        keyExtractor={option => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        keyboardShouldPersistTaps='handled'
        contentContainerStyle={padding}
        ListEmptyComponent={
          <EmptyState
            icon='magnify'
            tone='grey'
            title={t('common.nothingFound.title')}
            hint={t('common.nothingFound.hint')}
          />
        }
      />
    </>
  )
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm } })
