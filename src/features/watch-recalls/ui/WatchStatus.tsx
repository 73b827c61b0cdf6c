import { type CabinetItem, withdrawalOf } from '@sklyanka/core'
import { Cautions, RecallWarning, useItemVerdict, VerdictBadge } from '@/entities/verdict'
import { useFormat, useT } from '@/shared/i18n'
import { AlertCard, Row, Stack, Text } from '@/shared/ui'
import { LiftedWarning } from './LiftedWarning'

interface WatchStatusProps {
  item: CabinetItem
  /** The person has taken up the invitation to add what the watch lacks. */
  onAdd: (field: 'gtin' | 'batch') => void
}

/** All that the recall watch knows about one item. */
export function WatchStatus({ item, onAdd }: WatchStatusProps) {
  const t = useT()
  const format = useFormat()
  const known = useItemVerdict(item)
  const isWithdrawn = !!withdrawalOf(known)
  const lack = item.gtin ? 'noBatch' : 'noBarcode'

  return (
    <Stack gap='sm'>
      <RecallWarning item={item} />
      <LiftedWarning item={item} />
      {known && <Cautions cautions={known.cautions} />}
      {(item.gtin && item.batch) || isWithdrawn ? (
        <Row wrap>
          {known && !isWithdrawn && <VerdictBadge verdict={known.verdict} />}
          <Text variant='small' tone='secondary'>
            {known ? t('recall.watch.checked', { when: format.dateTime(known.checkedAt) }) : t('recall.watch.waiting')}
          </Text>
        </Row>
      ) : (
        <AlertCard
          tone='blue'
          icon='shield-plus-outline'
          title={t(`recall.watch.${lack}Title`)}
          message={t(`recall.watch.${lack}`)}
          onPress={() => onAdd(item.gtin ? 'batch' : 'gtin')}
        />
      )}
    </Stack>
  )
}
