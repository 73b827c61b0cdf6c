import { lastDayOf, warningOf } from '@sklyanka/core'
import { StyleSheet } from 'react-native'
import { MedicineLabel } from '@/entities/cabinet-item'
import { dateInWords, joinFacts, whenInWords } from '@/entities/dose'
import { PersonTag } from '@/entities/person'
import { useItemVerdict, VerdictBadge } from '@/entities/verdict'
import { useToday } from '@/shared/clock'
import { useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { useCanEdit } from '@/shared/records'
import { Badge, Card, FactLine, Row, Stack, Text } from '@/shared/ui'
import type { Course } from '../model/courses'
import { adviceInWords, dosesInWords, patternInWords } from '../model/wording'
import { SupplyOutlook } from './SupplyOutlook'

interface ScheduleCardProps {
  course: Course
}

export function ScheduleCard({ course }: ScheduleCardProps) {
  const t = useT()
  const today = useToday()
  const { schedule, item, status, next, rest, runsOutOn } = course
  const warning = warningOf(useItemVerdict(item))
  // A counted course has no last day while it is paused.
  const lastDay = lastDayOf(schedule)
  const length = lastDay
    ? t('schedule.words.until', { day: dateInWords(lastDay, today) })
    : rest && t('schedule.words.rest', { length: t('schedule.words.doses', { count: rest.doses }) })

  const outlook = status === 'running' && next && (
    <Stack grow gap='xs'>
      <FactLine
        icon={schedule.remind ? 'bell-outline' : 'bell-off-outline'}
        text={joinFacts(
          t('schedule.words.next', { when: whenInWords(next, today) }),
          !schedule.remind && t('schedule.words.silent'),
        )}
      />
      {item && <SupplyOutlook item={item} runsOutOn={runsOutOn} lastDoseDay={rest?.last.day} />}
    </Stack>
  )

  return (
    <Card
      onPress={useCanEdit() ? () => navigate('ScheduleEditor', { scheduleId: schedule.id }) : undefined}
      footer={outlook}
    >
      <MedicineLabel brief medicine={item ?? { customName: t('schedule.deletedItem') }}>
        <Stack gap='none' style={styles.part}>
          <Text>{dosesInWords(schedule, item?.unit, today).join('\n')}</Text>
          <Text variant='small' tone='secondary' numberOfLines={4}>
            {joinFacts(patternInWords(schedule), length, adviceInWords(schedule))}
          </Text>
        </Stack>
        <Row wrap gap='xs' style={styles.part}>
          <PersonTag personId={schedule.personId} />
          {warning && <VerdictBadge verdict={warning} />}
          {status !== 'running' && (
            <Badge
              variant='tinted'
              tone={status === 'paused' ? 'amber' : 'grey'}
              label={t(`schedule.phase.${status}`)}
            />
          )}
        </Row>
      </MedicineLabel>
    </Card>
  )
}

const styles = StyleSheet.create({ part: { marginTop: 6 } })
