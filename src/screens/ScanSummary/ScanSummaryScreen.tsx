import { hasStaleSources } from '@sklyanka/core'
import { keyBy, sortBy } from 'es-toolkit'
import { useEffect } from 'react'
import { StyleSheet } from 'react-native'
import { type PackOutcome, usePackOutcomeOf } from '@/features/scan-pack'
import { useToday } from '@/shared/clock'
import { logFailure } from '@/shared/events'
import { useT } from '@/shared/i18n'
import { navigate, type ScreenProps } from '@/shared/navigation'
import { askNotificationPermission } from '@/shared/notifications'
import { useRecords } from '@/shared/records'
import { spacing } from '@/shared/theme'
import { AlertCard, Button, Disclaimer, ListScreen, SectionTitle, Stack, StatTiles } from '@/shared/ui'
import { ScannedPackRow } from './ScannedPackRow'

const GROUPS = ['withdrawn', 'cautioned', 'expired', 'added', 'atHome'] as const

/** A pack is listed once, under the gravest thing about it. */
function groupOf({ isWithdrawn, warning, isExpired }: PackOutcome, wasAtHome: boolean): (typeof GROUPS)[number] {
  if (warning) return isWithdrawn ? 'withdrawn' : 'cautioned'
  if (isExpired) return 'expired'
  return wasAtHome ? 'atHome' : 'added'
}

export function ScanSummaryScreen({ navigation, route }: ScreenProps<'ScanSummary'>) {
  const t = useT()
  const today = useToday()
  const outcomeOf = usePackOutcomeOf()
  const items = keyBy(useRecords('cabinet'), item => item.id)
  const { packs, placeId } = route.params
  const scanned = packs.flatMap(({ itemId, wasAtHome }) => {
    const outcome = items[itemId] && outcomeOf(items[itemId])
    return outcome ? { ...outcome, wasAtHome, group: groupOf(outcome, wasAtHome) } : []
  })
  const rows = sortBy(scanned, [row => GROUPS.indexOf(row.group)])
  const count = (isSo: (row: (typeof rows)[number]) => boolean) => rows.filter(isSo).length
  const [withdrawn, expired] = [count(row => row.isWithdrawn), count(row => row.isExpired)]
  const pending = count(row => row.verdict === 'pending')

  useEffect(() => void askNotificationPermission().catch(logFailure), [])

  // A scan begun on any tab ends on the cabinet.
  const handleDone = () =>
    navigation.getState().routes.length > 2 ? navigation.goBack() : navigate('Cabinet', { placeId })

  const header = (
    <>
      <Stack gap='sm'>
        <StatTiles
          tiles={[
            { label: t('scan.summary.groups.added'), value: count(row => !row.wasAtHome) },
            { label: t('scan.summary.groups.atHome'), value: count(row => row.wasAtHome) },
          ]}
        />
        <StatTiles
          tiles={[
            { label: t('scan.summary.groups.expired'), value: expired, tone: expired ? 'red' : 'grey' },
            {
              label: t('scan.summary.groups.withdrawn'),
              value: withdrawn || (pending || count(row => row.verdict === 'noBatch') ? '?' : 0),
              tone: withdrawn ? 'red' : 'grey',
            },
          ]}
        />
      </Stack>
      {pending > 0 && (
        <AlertCard tone='blue' icon='cloud-clock-outline' message={t('scan.summary.pending', { packs: pending })} />
      )}
      {rows.some(({ known }) => known?.lettersAsOf && hasStaleSources(known, today)) && (
        <AlertCard
          tone='amber'
          icon='database-clock-outline'
          title={t('scan.result.stale')}
          message={t('scan.result.staleText')}
        />
      )}
    </>
  )

  return (
    <ListScreen
      gap={0}
      header={header}
      data={rows}
      keyExtractor={row => row.item.id}
      renderItem={({ item: row, index }) => (
        <>
          {row.group !== rows[index - 1]?.group && (
            <Stack style={styles.apart}>
              <SectionTitle title={t(`scan.summary.groups.${row.group}`)} />
            </Stack>
          )}
          <ScannedPackRow outcome={row} onPress={() => navigation.navigate('ItemEdit', { itemId: row.item.id })} />
        </>
      )}
      ListFooterComponent={<Disclaimer />}
      ListFooterComponentStyle={styles.apart}
      footer={
        <Button
          size='large'
          tone={withdrawn || expired ? 'grey' : 'green'}
          label={t('common.done')}
          onPress={handleDone}
        />
      }
    />
  )
}

const styles = StyleSheet.create({ apart: { marginTop: spacing.md } })
