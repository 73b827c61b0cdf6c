import { takenAtOf } from '@sklyanka/core'
import { orderBy, upperFirst } from 'es-toolkit'
import { StyleSheet } from 'react-native'
import { wallClockOf, whenInWords } from '@/entities/dose'
import { GivenBy, PersonTag } from '@/entities/person'
import { useToday } from '@/shared/clock'
import { useFormat, useT } from '@/shared/i18n'
import { useRecentDoses } from '@/shared/records'
import { Row, SectionTitle, Stack, Text } from '@/shared/ui'

const MOST_SHOWN = 3

interface LastDosesProps {
  itemId: string
}

export function LastDoses({ itemId }: LastDosesProps) {
  const t = useT()
  const format = useFormat()
  const today = useToday()
  const taken = useRecentDoses().filter(dose => dose.itemId === itemId && dose.status === 'taken')
  if (taken.length === 0) return null
  return (
    <Stack gap='sm'>
      <SectionTitle title={t('cabinet.overview.lastDoses')} />
      {orderBy(taken, [takenAtOf], ['desc'])
        .slice(0, MOST_SHOWN)
        .map(dose => (
          <Row key={dose.id} accessible wrap justify='space-between'>
            <Text>{upperFirst(whenInWords(wallClockOf(takenAtOf(dose)), today))}</Text>
            <Row wrap style={styles.amount}>
              <PersonTag personId={dose.personId} />
              <Text tone='secondary'>{format.amount(dose.amount, dose.unit)}</Text>
              <GivenBy dose={dose} />
            </Row>
          </Row>
        ))}
    </Stack>
  )
}

const styles = StyleSheet.create({ amount: { maxWidth: '100%' } })
