import type { Purchase } from '@sklyanka/core'
import { compact } from 'es-toolkit'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { WhenLoaded } from '@/entities/household'
import { MedicineSuggestions } from '@/features/find-medicine'
import {
  BoughtHeading,
  PurchaseRow,
  PurchaseSheet,
  ReserveList,
  RestockSuggestions,
  useEntry,
  useMayReserve,
  useOrderedPacks,
  usePurchases,
  wantedProduct,
} from '@/features/plan-purchases'
import { useT } from '@/shared/i18n'
import { useCanEdit, useRecord } from '@/shared/records'
import { spacing } from '@/shared/theme'
import { Disclaimer, EmptyState, ListScreen, MenuRow, SearchField, useDiscardGuard } from '@/shared/ui'

type ListRow = Purchase | 'suggestions' | 'bought'

export function PurchasesScreen() {
  const t = useT()
  const { toBuy, bought, suggestions } = usePurchases()
  const ordered = useOrderedPacks(toBuy)
  const canEdit = useCanEdit()
  const entry = useEntry()
  const [editedId, setEditedId] = useState<string>()
  const edited = useRecord('purchases', editedId)
  const canReserve = useMayReserve() && toBuy.some(line => line.productId)
  const isTyping = entry.name !== ''
  useDiscardGuard(isTyping && !entry.isMatching)

  const rows = compact<ListRow | false>([
    ...toBuy,
    canEdit && suggestions.length > 0 && 'suggestions',
    bought.length > 0 && 'bought',
    ...bought,
  ])

  function renderRow({ item: row, index }: { item: ListRow; index: number }) {
    if (typeof row !== 'string')
      return <PurchaseRow line={row} ordered={ordered.get(row.id)} onEdit={() => setEditedId(row.id)} />
    return (
      <View style={index > 0 && styles.apart}>
        {row === 'bought' ? <BoughtHeading bought={bought} /> : <RestockSuggestions suggestions={suggestions} />}
      </View>
    )
  }

  const choices = (
    <>
      <MenuRow
        icon={entry.isMatching ? 'pencil-outline' : 'plus'}
        ruled={false}
        chevron={false}
        title={t(entry.isMatching ? 'shopping.keepTyped' : 'shopping.addTyped', { name: entry.name })}
        onPress={() => void entry.submit()}
      />
      <MedicineSuggestions query={entry.name} onPick={product => void entry.submit(wantedProduct(product))} />
    </>
  )

  return (
    <>
      <ListScreen
        gap={0}
        automaticallyAdjustKeyboardInsets
        top={
          canEdit && (
            <SearchField
              icon={entry.isMatching ? 'magnify' : 'plus'}
              label={t('shopping.field')}
              value={entry.text}
              autoCapitalize='sentences'
              enterKeyHint='done'
              submitBehavior='submit'
              onChangeText={entry.type}
              onSubmitEditing={() => entry.submit()}
            />
          )
        }
        header={isTyping && choices}
        data={isTyping ? [] : rows}
        keyExtractor={row => (typeof row === 'string' ? row : `line ${row.id}`)}
        renderItem={renderRow}
        empty={
          isTyping ? null : (
            <WhenLoaded>
              <EmptyState picture='list' title={t('shopping.empty.title')} hint={t('shopping.empty.hint')} />
            </WhenLoaded>
          )
        }
        contentContainerStyle={styles.list}
        ListFooterComponent={isTyping || rows.length > 0 ? <Disclaimer /> : null}
        ListFooterComponentStyle={styles.apart}
        footer={canReserve && !isTyping && <ReserveList toBuy={toBuy} ordered={ordered} />}
      />
      {edited && (
        <PurchaseSheet line={edited} onMatch={() => entry.match(edited)} onClose={() => setEditedId(undefined)} />
      )}
    </>
  )
}

const styles = StyleSheet.create({ list: { paddingTop: 0 }, apart: { marginTop: spacing.md } })
