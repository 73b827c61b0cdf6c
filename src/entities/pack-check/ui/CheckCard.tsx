import { headlineOf, printedGtin, warningOf } from '@sklyanka/core'
import { VerdictBadge, verdictLooks } from '@/entities/verdict'
import { useToday } from '@/shared/clock'
import { useFormat, useT } from '@/shared/i18n'
import { Badge, Card, Icon, Row, RowLabel } from '@/shared/ui'
import { isPackExpired, nameOfCheck, type PackCheck } from '../model/checks'

interface CheckCardProps {
  check: PackCheck
  onPress: () => void
}

export function CheckCard({ check, onPress }: CheckCardProps) {
  const t = useT()
  const format = useFormat()
  const isExpired = isPackExpired(check, useToday())
  const verdict = check.answer ? headlineOf(check.answer) : 'pending'
  const warning = warningOf(check.answer)
  return (
    <Card tone={warning && verdictLooks[warning].tone} onPress={onPress}>
      <Row>
        <RowLabel
          title={nameOfCheck(check) || printedGtin(check.gtin)}
          hint={`${t('scan.recent.batch', { batch: check.batch })} · ${format.dateTime(check.answeredAt ?? check.askedAt)}`}
        />
        <Icon name='chevron-right' tone='secondary' />
      </Row>
      <Row wrap gap='xs'>
        {isExpired && <Badge tone='red' icon='calendar-remove' label={t('cabinet.card.expired')} />}
        <VerdictBadge verdict={verdict} />
        {!warning && !!check.answer?.cautions.length && (
          <Badge tone='blue' variant='tinted' icon='email-outline' label={t('recall.cautionBadge')} />
        )}
      </Row>
    </Card>
  )
}
