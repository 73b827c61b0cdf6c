import { shareLeft, type FullItemState, stockToneOf } from '@/entities/cabinet-item'
import { dayInWords } from '@/entities/dose'
import { useRunOutDays } from '@/entities/schedule'
import { useToday } from '@/shared/clock'
import { useFormat, useT } from '@/shared/i18n'
import { Card, Icon, ProgressRing, Row, Stack, Text, useLargeText } from '@/shared/ui'

interface StockCardProps {
  itemState: FullItemState
}

export function StockCard({ itemState }: StockCardProps) {
  const t = useT()
  const format = useFormat()
  const today = useToday()
  const isLargeText = useLargeText()
  const { item, remaining, lastDay, expiry } = itemState
  const runsOutOn = useRunOutDays().get(item.id)
  const until = expiry === 'expired' ? 'scan.result.expiredOn' : 'cabinet.card.until'
  const tone = stockToneOf(itemState)
  return (
    <Card>
      <Row gap='md'>
        {!isLargeText && (
          <ProgressRing label={t('cabinet.item.stock')} value={shareLeft(itemState)} tone={tone}>
            <Icon name='package-variant' tone={tone} />
          </ProgressRing>
        )}
        <Stack grow gap='none'>
          <Text variant='title'>{format.amount(remaining, item.unit)}</Text>
          {runsOutOn && remaining > 0 ? (
            <Text variant='small'>{t('safety.runsOut', { day: dayInWords(runsOutOn, today) })}</Text>
          ) : null}
          <Text variant='small' tone={expiry === 'expired' ? 'red' : 'secondary'}>
            {lastDay ? t(until, { day: format.day(lastDay, 'dd.MM.yyyy') }) : t('cabinet.card.noExpiry')}
          </Text>
        </Stack>
      </Row>
    </Card>
  )
}
