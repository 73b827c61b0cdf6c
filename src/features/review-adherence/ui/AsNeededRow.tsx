import type { MedicineHistory } from '@sklyanka/core'
import type { ReactNode } from 'react'
import { doseTitle, joinFacts } from '@/entities/dose'
import { heaviestDayInWords } from '@/entities/history'
import { useFormat, useT } from '@/shared/i18n'
import { Row, Stack, Text } from '@/shared/ui'

interface AsNeededRowProps {
  medicine: MedicineHistory
  tag?: ReactNode
}

export function AsNeededRow({ medicine, tag }: AsNeededRowProps) {
  const t = useT()
  const format = useFormat()
  const { tally, asNeeded, unit } = medicine
  return (
    <Stack accessible gap='none'>
      <Text variant='strong' numberOfLines={3}>
        {doseTitle(medicine)}
      </Text>
      <Text variant='small'>
        {joinFacts(
          t('schedule.words.doses', { count: tally.asNeeded }),
          t('history.stats.total', { amount: format.amount(asNeeded.amount, unit) }),
        )}
      </Text>
      <Row wrap justify='space-between'>
        <Text variant='small' tone='secondary'>
          {joinFacts(
            t('history.stats.mostInADay', { amount: format.amount(asNeeded.mostInADay, unit) }),
            heaviestDayInWords(medicine),
          )}
        </Text>
        {tag}
      </Row>
    </Stack>
  )
}
