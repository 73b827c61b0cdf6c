import { printedGtin } from '@sklyanka/core'
import { VerdictBadge } from '@/entities/verdict'
import { useFormat, useT } from '@/shared/i18n'
import { Card, RowLabel, Row, Text } from '@/shared/ui'
import { nameOfCheck, type PackCheck } from '../model/checks'

interface CheckCardProps {
  check: PackCheck
  onPress: () => void
}

export function CheckCard({ check, onPress }: CheckCardProps) {
  const t = useT()
  const format = useFormat()
  const footer = (
    <>
      <VerdictBadge verdict={check.answer?.verdict ?? 'pending'} />
      <Text variant='small' tone='secondary'>
        {format.dateTime(check.answeredAt ?? check.askedAt)}
      </Text>
    </>
  )
  return (
    <Card onPress={onPress} footer={footer}>
      <Row>
        <RowLabel
          title={nameOfCheck(check) || printedGtin(check.gtin)}
          hint={t('scan.recent.batch', { batch: check.batch })}
        />
      </Row>
    </Card>
  )
}
