import { printedGtin } from '@sklyanka/core'
import { StyleSheet } from 'react-native'
import { VerdictBadge } from '@/entities/verdict'
import { useToday } from '@/shared/clock'
import { useFormat, useT } from '@/shared/i18n'
import { Badge, Card, Row, RowLabel, Text } from '@/shared/ui'
import { isPackExpired, nameOfCheck, type PackCheck } from '../model/checks'

interface CheckCardProps {
  check: PackCheck
  onPress: () => void
}

export function CheckCard({ check, onPress }: CheckCardProps) {
  const t = useT()
  const format = useFormat()
  const isExpired = isPackExpired(check, useToday())
  const footer = (
    <>
      <Row wrap gap='xs' style={styles.badges}>
        {isExpired && <Badge tone='red' icon='calendar-remove' label={t('cabinet.card.expired')} />}
        <VerdictBadge verdict={check.answer?.verdict ?? 'pending'} />
      </Row>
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

const styles = StyleSheet.create({ badges: { flexShrink: 1 } })
