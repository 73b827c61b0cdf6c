import { useMemo } from 'react'
import { StyleSheet } from 'react-native'
import { RefusedCard, RefusedTitle, SyncSummary, UnsentPhotos, UnsentRow } from '@/features/sync-status'
import { useT } from '@/shared/i18n'
import { type RefusedChange, type UnsentChange, useSyncStatus } from '@/shared/records'
import { spacing } from '@/shared/theme'
import { ListScreen, SectionTitle } from '@/shared/ui'

type Change = RefusedChange | UnsentChange

const keyOf = (change: Change) => ('key' in change ? change.key : `${change.kind}/${change.record.id}`)

export function SyncStatusScreen() {
  const t = useT()
  const { refused, unsent } = useSyncStatus()
  const changes = useMemo((): Change[] => [...refused, ...[...unsent].reverse()], [refused, unsent])

  const renderChange = ({ item, index }: { item: Change; index: number }) =>
    'key' in item ? (
      <>
        {index === 0 && <RefusedTitle refused={refused} />}
        <RefusedCard change={item} />
      </>
    ) : (
      <>
        {index === refused.length && <SectionTitle title={t('sync.waiting')} />}
        <UnsentRow change={item} />
      </>
    )

  return (
    <ListScreen
      data={changes}
      keyExtractor={keyOf}
      renderItem={renderChange}
      header={<SyncSummary />}
      ListHeaderComponentStyle={styles.summary}
      ListFooterComponent={UnsentPhotos}
      gap={0}
    />
  )
}

const styles = StyleSheet.create({ summary: { marginBottom: spacing.md } })
