import { StyleSheet } from 'react-native'
import { MedicineLabel } from '@/entities/cabinet-item'
import { dateInWords, joinFacts, whenInWords } from '@/entities/dose'
import { PersonTag } from '@/entities/person'
import { useToday } from '@/shared/clock'
import { useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { Badge, Card, FactLine, Row, Stack, Text } from '@/shared/ui'
import { dosesInWords, patternInWords } from '../model/wording'
import type { ScheduleStanding } from '../model/standings'
import { SupplyOutlook } from './SupplyOutlook'

interface ScheduleCardProps {
  standing: ScheduleStanding
}

export function ScheduleCard({ standing }: ScheduleCardProps) {
  const t = useT()
  const today = useToday()
  const { schedule, item, phase, next, rest, runsOutOn } = standing
  const until = schedule.endDate && t('schedule.words.until', { day: dateInWords(schedule.endDate, today) })
  // The end of a counted course moves on while it is paused.
  const length =
    phase === 'paused' && schedule.endTime && rest ? t('schedule.words.doses', { count: rest.doses }) : until

  const outlook = phase === 'running' && next && (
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
    <Card onPress={() => navigate('ScheduleEditor', { scheduleId: schedule.id })} footer={outlook}>
      <MedicineLabel brief medicine={item ?? { customName: t('schedule.deletedItem') }}>
        <Stack gap='none' style={styles.part}>
          <Text>{dosesInWords(schedule, item?.unit, today).join('\n')}</Text>
          <Text variant='small' tone='secondary' numberOfLines={4}>
            {joinFacts(patternInWords(schedule), length, schedule.note)}
          </Text>
        </Stack>
        <Row wrap gap='xs' style={styles.part}>
          <PersonTag personId={schedule.personId} />
          {phase !== 'running' && (
            <Badge variant='tinted' tone={phase === 'paused' ? 'amber' : 'grey'} label={t(`schedule.phase.${phase}`)} />
          )}
        </Row>
      </MedicineLabel>
    </Card>
  )
}

const styles = StyleSheet.create({ part: { marginTop: 6 } })
