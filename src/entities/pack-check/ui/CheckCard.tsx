import { headlineOf, printedGtin, warningOf } from '@sklyanka/core'
import { describeStrength, MedicineImage } from '@/entities/cabinet-item'
import { VerdictBadge } from '@/entities/verdict'
import { useToday } from '@/shared/clock'
import { useFormat, useT } from '@/shared/i18n'
import { Badge, CompactRow, Row, Stack, Text } from '@/shared/ui'
import { isPackExpired, nameOfCheck, type PackCheck, productOfCheck } from '../model/checks'

interface CheckCardProps {
  check: PackCheck
  onPress: () => void
}

/** A ruled row: its list needs no gap. */
export function CheckCard({ check, onPress }: CheckCardProps) {
  const t = useT()
  const format = useFormat()
  const isExpired = isPackExpired(check, useToday())
  const verdict = check.answer ? headlineOf(check.answer) : 'pending'
  const product = productOfCheck(check)
  return (
    <CompactRow
      leading={<MedicineImage medicine={product ?? { form: 'other' }} size={44} />}
      title={nameOfCheck(check) || printedGtin(check.gtin)}
      suffix={product && describeStrength(product)}
      onPress={onPress}
    >
      <Stack gap='xs'>
        <Text variant='small' tone='secondary'>
          {`${t('scan.recent.batch', { batch: check.batch })} · ${format.dateTime(check.answeredAt ?? check.askedAt)}`}
        </Text>
        <Row wrap gap='xs'>
          <VerdictBadge verdict={verdict} isExpired={isExpired} />
          {isExpired && <Badge tone='red' icon='calendar-remove' label={t('cabinet.card.expired')} />}
          {!warningOf(check.answer) && !!check.answer?.cautions.length && (
            <Badge tone='blue' variant='tinted' icon='email-outline' label={t('recall.cautionBadge')} />
          )}
        </Row>
      </Stack>
    </CompactRow>
  )
}
