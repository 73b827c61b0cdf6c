import type { TimelineEntry } from '@sklyanka/core'
import { DoseFace, doseTitle, joinFacts } from '@/entities/dose'
import { outcomeInWords } from '@/entities/history'
import { GivenBy, isUnconfirmed, PersonTag } from '@/entities/person'
import { useFormat, useT } from '@/shared/i18n'
import { useHousehold } from '@/shared/records'
import { makeStyles } from '@/shared/theme'
import { Icon, Row, Stack, Text, Touchable, useLargeText } from '@/shared/ui'
import { DAY_MARKS } from '../model/day-marks'

const LOOKS = { ...DAY_MARKS, taken: DAY_MARKS.complete, pending: DAY_MARKS.open }

interface LoggedDoseProps {
  entry: TimelineEntry
  namesPerson: boolean
  onPress: () => void
}

export function LoggedDose({ entry, namesPerson, onPress }: LoggedDoseProps) {
  const t = useT()
  const format = useFormat()
  const household = useHousehold()
  const styles = useStyles()
  const isStacked = useLargeText()
  const { dose, time } = entry
  const { icon, tone } = LOOKS[dose.status]
  return (
    <Touchable onPress={onPress} style={[styles.dose, !isStacked && styles.inRow]}>
      <Text variant='label' tone='secondary' style={styles.time}>
        {time}
      </Text>
      {!isStacked && <DoseFace dose={dose} />}
      <Stack grow={!isStacked} gap='xs'>
        <Text variant='strong' numberOfLines={3}>
          {doseTitle(dose)}
        </Text>
        <Row wrap gap='xs' justify='space-between'>
          <Text variant='small' tone='secondary'>
            {joinFacts(format.amount(dose.amount, dose.unit), !dose.scheduleId && t('today.asNeeded.tag'))}
          </Text>
          <Row gap='xs' style={styles.outcome}>
            <Icon name={icon} tone={tone} size={16} />
            <Text variant='label' tone={tone}>
              {isUnconfirmed(household, dose) ? t('sharing.care.status') : outcomeInWords(entry)}
            </Text>
          </Row>
        </Row>
        <GivenBy dose={dose} />
        {namesPerson && <PersonTag personId={dose.personId} />}
      </Stack>
    </Touchable>
  )
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  dose: { paddingVertical: spacing.sm, borderTopWidth: 1, borderColor: colors.border },
  inRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  time: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  outcome: { maxWidth: '100%' },
}))
