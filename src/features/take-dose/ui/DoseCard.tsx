import { type Day, isAnswered, takenAtOf, type TimelineEntry } from '@sklyanka/core'
import { isEqual } from 'es-toolkit'
import { memo } from 'react'
import { dayInWords, doseTitle, joinFacts, wallClockOf, whenInWords } from '@/entities/dose'
import { PersonTag } from '@/entities/person'
import { useFormat, useT } from '@/shared/i18n'
import { useHousehold, useRecord } from '@/shared/records'
import { makeStyles } from '@/shared/theme'
import { Button, Card, Icon, Row, Stack, Text, TickRing, Touchable, trySaving, useLargeText } from '@/shared/ui'
import { skipDoses, takeDoses, undoDoses } from '../model/answers'
import { CloseDoseWarning } from './CloseDoseWarning'
import { PackWarnings } from './PackWarnings'
import { StockLine } from './StockLine'
import { TimeCircle } from './TimeCircle'

const LOOKS = {
  pending: { tone: 'grey', icon: 'clock-outline' },
  due: { tone: 'green', icon: 'bell-ring-outline' },
  taken: { tone: 'green', icon: 'check-circle' },
  skipped: { tone: 'grey', icon: 'minus-circle-outline' },
  missed: { tone: 'red', icon: 'alert-circle-outline' },
} as const

interface DoseCardProps {
  entry: TimelineEntry
  today: Day
  /** Its time has come. */
  isDue: boolean
  canChange: boolean
  /** What its pack holds now. */
  remaining: number | undefined
  onOpen: (doseId: string) => void
}

function PlainDoseCard({ entry, today, isDue, canChange, remaining, onOpen }: DoseCardProps) {
  const t = useT()
  const format = useFormat()
  const styles = useStyles()
  const household = useHousehold()
  const isStacked = useLargeText()
  const { dose, day, time } = entry
  const item = useRecord('cabinet', dose.itemId)
  const note = useRecord('schedules', dose.scheduleId)?.note
  const state = dose.status === 'pending' && isDue ? 'due' : dose.status
  const { tone, icon } = LOOKS[state]
  const isOpen = !isAnswered(dose)
  const name = doseTitle(dose)
  const taken = wallClockOf(takenAtOf(dose))
  const when = taken.day === today ? t('today.atTime', taken) : whenInWords(taken, today)
  const labelOf = (action: string) =>
    t('today.actionOn', { action, name, when: day === today ? time : whenInWords(entry, today) })
  const [secondLabel, secondAnswer] = isOpen ? [t('today.skip'), skipDoses] : [t('common.undo'), undoDoses]

  return (
    <Card
      role='group'
      aria-label={`${name}, ${whenInWords(entry, today)}`}
      tone={state === 'due' ? tone : undefined}
      style={[styles.card, state === 'taken' && styles.done]}
    >
      <Row align={isStacked ? 'flex-start' : 'center'}>
        <Touchable onPress={() => onOpen(dose.id)} style={[styles.opener, isStacked ? styles.stacked : styles.inRow]}>
          <TimeCircle time={time} tone={tone} solid={state === 'due'} />
          <Stack grow={!isStacked} gap='none' style={styles.words}>
            <Text variant='strong' numberOfLines={3}>
              {name}
            </Text>
            <Text numberOfLines={3}>
              {joinFacts(format.amount(dose.amount, dose.unit), dose.scheduleId ? note : t('today.asNeeded.tag'))}
            </Text>
            <Row wrap style={styles.facts}>
              <PersonTag personId={dose.personId} />
              {item && remaining !== undefined && <StockLine item={item} remaining={remaining} doseUnit={dose.unit} />}
            </Row>
          </Stack>
        </Touchable>
        {canChange && isOpen && (
          <Stack style={isStacked && styles.cornered}>
            <TickRing
              state={state}
              label={labelOf(t('today.take'))}
              onPress={() => trySaving(() => takeDoses(household, [dose.id]))}
            />
          </Stack>
        )}
      </Row>
      {item && isOpen && <PackWarnings item={item} day={day} />}
      {isOpen && <CloseDoseWarning dose={dose} />}
      <Row wrap={isStacked} gap='none' style={styles.foot}>
        <Row gap='xs' style={styles.status}>
          <Icon name={icon} size={18} tone={tone} />
          <Text aria-live='polite' variant='label' tone={tone}>
            {joinFacts(
              t(`today.status.${state}`, { when }),
              day < today && state !== 'taken' && dayInWords(day, today),
            )}
          </Text>
        </Row>
        {canChange && (
          <Button
            variant='text'
            tone='grey'
            label={secondLabel}
            aria-label={labelOf(secondLabel)}
            onPress={() => trySaving(() => secondAnswer(household, [dose.id]))}
            style={styles.second}
          />
        )}
      </Row>
    </Card>
  )
}

/** The timeline is computed afresh at every change, so a card is compared by value. */
export const DoseCard = memo(PlainDoseCard, isEqual)

const useStyles = makeStyles(({ sizes, spacing, tones }) => ({
  card: { padding: 12, paddingBottom: spacing.xs },
  opener: { flex: 1, gap: 12 },
  inRow: { flexDirection: 'row', alignItems: 'center' },
  stacked: { alignItems: 'flex-start' },
  cornered: { position: 'absolute', top: 6, right: 0 },
  words: { maxWidth: '100%' },
  foot: { marginTop: -spacing.xs, minHeight: sizes.target, alignContent: 'center' },
  facts: { marginTop: 2, rowGap: 2 },
  status: { flexShrink: 1, paddingVertical: spacing.xs },
  second: { marginLeft: 'auto' },
  done: { borderColor: tones.green.tint, backgroundColor: tones.green.tint },
}))
