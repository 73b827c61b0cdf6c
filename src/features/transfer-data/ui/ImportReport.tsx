import { type ImportOutcome, mapRecordKinds } from '@sklyanka/core'
import { compact, sumBy } from 'es-toolkit'
import { useT } from '@/shared/i18n'
import { AlertCard, Text } from '@/shared/ui'
import type { ImportResult } from '../model/import'
import { Contents, SHOWN_KINDS } from './Contents'

export function ImportReport({ tally, photoCount, withSettings, offers }: ImportResult) {
  const t = useT()
  const totalOf = (outcome: ImportOutcome) => sumBy(SHOWN_KINDS, kind => tally[kind][outcome])
  const hasChanged = withSettings || totalOf('added') + totalOf('updated') + photoCount > 0
  const sentenceOn = (outcome: Exclude<ImportOutcome, 'added' | 'staysDeleted'>) =>
    totalOf(outcome) > 0 ? t(`transfer.result.${outcome}`, { count: totalOf(outcome) }) : ''
  const remarks = compact([
    sentenceOn('updated'),
    sentenceOn('unchanged'),
    withSettings && t('transfer.result.settings'),
  ])

  return (
    <>
      {(hasChanged || offers.length === 0) && (
        <AlertCard announce tone='green' title={t(hasChanged ? 'transfer.result.done' : 'transfer.result.nothingNew')}>
          <Contents counts={mapRecordKinds(kind => tally[kind].added + tally[kind].updated)} photoCount={photoCount} />
          {remarks.length > 0 && <Text variant='small'>{remarks.join(' ')}</Text>}
        </AlertCard>
      )}
      {totalOf('lacksParent') > 0 && (
        <AlertCard tone='amber' message={sentenceOn('lacksParent')}>
          <Contents counts={mapRecordKinds(kind => tally[kind].lacksParent)} photoCount={0} />
        </AlertCard>
      )}
    </>
  )
}
