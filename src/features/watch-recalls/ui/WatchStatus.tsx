import { type CabinetItem, expiryStateOf, headlineOf, warningOf } from '@sklyanka/core'
import { LetterCards, RecallWarning, useItemVerdict, VerdictBadge } from '@/entities/verdict'
import { useToday } from '@/shared/clock'
import { useFormat, useT } from '@/shared/i18n'
import { AlertCard, Row, Stack, Text } from '@/shared/ui'
import { LiftedWarning } from './LiftedWarning'

interface WatchStatusProps {
  item: CabinetItem
  /** Opens the item's form at that field. A viewer has none. */
  onAdd?: (field: 'batch') => void
}

/** All that the recall watch knows about one item. */
export function WatchStatus({ item, onAdd }: WatchStatusProps) {
  const t = useT()
  const format = useFormat()
  const known = useItemVerdict(item)
  const hasWarning = !!warningOf(known)
  const isExpired = expiryStateOf(item, useToday()) === 'expired'

  return (
    <Stack gap='sm'>
      <RecallWarning item={item} />
      <LiftedWarning item={item} />
      {known && <LetterCards pack={item} known={known} />}
      {item.batch || hasWarning ? (
        <Row wrap>
          {known && !hasWarning && <VerdictBadge verdict={headlineOf(known)} isExpired={isExpired} />}
          <Text variant='small' tone='secondary'>
            {known ? t('recall.watch.watched', { when: format.dateTime(known.checkedAt) }) : t('recall.watch.waiting')}
          </Text>
        </Row>
      ) : (
        <AlertCard
          tone='blue'
          icon={onAdd ? 'shield-plus-outline' : 'shield-off-outline'}
          title={t(onAdd ? 'recall.watch.noBatchTitle' : 'recall.watch.unwatchedTitle')}
          message={t(onAdd ? 'recall.watch.noBatch' : 'recall.watch.unwatched')}
          onPress={onAdd && (() => onAdd('batch'))}
        />
      )}
    </Stack>
  )
}
