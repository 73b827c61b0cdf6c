import type { Product } from '@sklyanka/core'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { useT } from '@/shared/i18n'
import { AlertCard, Disclaimer, EmptyState, ListScreen, LoadingState, SearchField } from '@/shared/ui'
import { isSearchable, useMedicineSearch } from '../api/catalogue'
import { LoadFailure } from './LoadFailure'
import { MedicineRow } from './MedicineRow'
import { usePackPicker } from './usePackPicker'

interface MedicineSearchProps {
  query: string
  onQueryChange: (query: string) => void
  onPick: (product: Product) => void
  /** For a screen with a picker of its own: takes the best fitting pack of a medicine that has several. */
  onSeveral?: (product: Product) => void
  /** Fills the screen until something is typed. */
  idle: ReactElement
  /** Shown for as long as the server has not answered, such as what is saved on the phone. */
  fallback?: ReactNode
  autoFocus?: boolean
}

/** A whole screen: the search field, a row for each medicine found, and the disclaimer. */
export function MedicineSearch({
  query,
  onQueryChange,
  onPick,
  onSeveral,
  idle,
  fallback,
  autoFocus,
}: MedicineSearchProps) {
  const t = useT()
  const { data, error, isFetching, refetch } = useMedicineSearch(query)
  const { choose, sheet } = usePackPicker(onPick)

  function renderEmpty() {
    if (!isSearchable(query)) return idle
    if (error) return <LoadFailure error={error} onRetry={refetch} />
    if (!data) return <LoadingState />
    return (
      <EmptyState
        icon='magnify'
        tone='grey'
        title={t('common.nothingFound.title')}
        hint={t('reference.search.nothing')}
      />
    )
  }

  return (
    <>
      <ListScreen
        gap={0}
        contentContainerStyle={styles.list}
        automaticallyAdjustKeyboardInsets
        top={
          <SearchField
            label={t('reference.search.label')}
            value={query}
            loading={isFetching}
            autoFocus={autoFocus}
            onChangeText={onQueryChange}
          />
        }
        header={
          data
            ? data.isApproximate && <AlertCard tone='grey' message={t('reference.search.approximate')} />
            : isSearchable(query) && fallback
        }
        data={data?.medicines}
        keyExtractor={({ product }) => product.id}
        renderItem={({ item }) => (
          <MedicineRow
            medicine={item}
            onPress={() => (onSeveral && item.packCount > 1 ? onSeveral(item.product) : choose(item))}
          />
        )}
        empty={renderEmpty()}
        footer={<Disclaimer />}
      />
      {sheet}
    </>
  )
}

const styles = StyleSheet.create({ list: { paddingTop: 0 } })
