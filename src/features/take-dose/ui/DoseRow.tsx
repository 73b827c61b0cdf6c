import {
  canChangeDose,
  type Day,
  faceOf,
  fullStrengthOf,
  intakePlaceFrom,
  isAnswered,
  personKeyOf,
  supplyStateOf,
  type TimelineEntry,
} from '@sklyanka/core'
import { isEqual } from 'es-toolkit'
import { memo } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { doseTitle, joinFacts, whenInWords } from '@/entities/dose'
import { GivenBy, isUnconfirmed } from '@/entities/person'
import { adviceInWords } from '@/entities/schedule'
import { useMoment, useToday } from '@/shared/clock'
import { useFormat, useT } from '@/shared/i18n'
import { useCanEdit, useHousehold, useRecord, useStock } from '@/shared/records'
import { spacing } from '@/shared/theme'
import { CompactRow, Divider, FaceTile, IconButton, Text, TickRing, useLargeText, useSheet } from '@/shared/ui'
import { type DoseState, doseStateOf, STATE_TONES } from '../model/dose-state'
import { askAndTake, skipWithUndo, useJustAnswered, withdrawAnswer } from '../model/presses'
import { DoseSheet } from './DoseSheet'
import { DoseWarnings } from './DoseWarnings'
import { StockLine } from './StockLine'
import { Taker } from './Taker'

/** On a narrower screen, two buttons side by side would leave no room for a long name. */
const WIDTH_FOR_TWO_BUTTONS = 360

interface DoseRowProps {
  entry: TimelineEntry
  /** What the heading above already says, and the row leaves out: the dose's time, or that it is due. */
  headingSays?: 'time' | 'due'
}

/** A dose with all that can be done to it. Rows are ruled, so list them with no gap. */
export function DoseRow({ entry, headingSays = 'time' }: DoseRowProps) {
  const moment = useMoment()
  return (
    <UnchangedDoseRow
      entry={entry}
      headingSays={headingSays}
      today={useToday()}
      state={doseStateOf(entry.dose, moment.now)}
      canChange={useCanEdit() && canChangeDose(entry.dose, moment)}
      remaining={useStock().get(entry.dose.itemId ?? '')}
    />
  )
}

interface PlainDoseRowProps extends DoseRowProps {
  today: Day
  state: DoseState
  canChange: boolean
  remaining: number | undefined
}

function PlainDoseRow({ entry, headingSays, today, state, canChange, remaining = 0 }: PlainDoseRowProps) {
  const t = useT()
  const format = useFormat()
  const household = useHousehold()
  const sheet = useSheet()
  const isNarrow = useWindowDimensions().width < WIDTH_FOR_TWO_BUTTONS
  const areButtonsStacked = !useLargeText() && isNarrow
  const { dose, day, time } = entry
  const item = useRecord('cabinet', dose.itemId)
  const schedule = useRecord('schedules', dose.scheduleId)
  const isOpen = !isAnswered(dose)

  const name = doseTitle(dose)
  const dueWhen = day === today ? time : whenInWords(entry, today)
  const taken = intakePlaceFrom(entry)
  const isElsewhere = !!dose.scheduleId && household.zones.has(personKeyOf(dose))
  const takenWhen = taken.day === day ? t('today.atTime', { time: taken.time }) : whenInWords(taken, today)
  const isListedAtItsIntake = !dose.scheduleId && state === 'taken' && taken.day === day && taken.time === time
  const labelOf = (action: string) => t('today.actionOn', { action, name, when: dueWhen })
  const advice = dose.scheduleId ? isOpen && adviceInWords(schedule) : t('today.asNeeded.tag')

  const buttons = (
    <View style={[styles.buttons, areButtonsStacked && styles.stacked]}>
      {canChange && <SecondAnswer entry={entry} label={labelOf(t(isOpen ? 'today.skip' : 'common.undo'))} />}
      <TickRing
        state={state}
        label={labelOf(t('today.take'))}
        onPress={canChange && isOpen ? () => askAndTake(household, [entry], sheet.open) : undefined}
      />
    </View>
  )

  return (
    <View role='group' aria-label={`${name}, ${whenInWords(entry, today)}`}>
      <CompactRow
        leading={<FaceTile {...faceOf(item ?? dose)} size={40} />}
        title={dose.name || t('schedule.deletedItem')}
        suffix={fullStrengthOf(dose)}
        badges={<Taker personId={dose.personId} />}
        trailing={(canChange || !isOpen) && buttons}
        onPress={sheet.open}
        style={styles.row}
      >
        <View style={styles.facts}>
          <Text variant='small' numberOfLines={3}>
            {joinFacts(
              headingSays !== 'time' && dueWhen,
              format.amount(dose.amount, dose.unit),
              advice,
              isElsewhere && t('sharing.care.theirTime'),
            )}
          </Text>
          {item && day >= today && supplyStateOf(item, remaining) !== 'enough' && (
            <StockLine item={item} remaining={remaining} />
          )}
          {state !== 'pending' && state !== headingSays && !isListedAtItsIntake && (
            <Text aria-live='polite' variant='label' tone={STATE_TONES[state]}>
              {isUnconfirmed(household, dose)
                ? t('sharing.care.status')
                : t(`today.status.${state}`, { when: takenWhen })}
            </Text>
          )}
          {!isOpen && <GivenBy dose={dose} />}
        </View>
      </CompactRow>
      {isOpen && <DoseWarnings entry={entry} item={item} />}
      <Divider />
      {sheet.props.visible && <DoseSheet entry={entry} onClose={sheet.props.onClose} />}
    </View>
  )
}

/** The timeline is computed afresh at every change, so a row is compared by value. */
const UnchangedDoseRow = memo(PlainDoseRow, isEqual)

function SecondAnswer({ entry: { dose }, label }: { entry: TimelineEntry; label: string }) {
  const household = useHousehold()
  return (
    <IconButton
      icon={isAnswered(dose) ? 'undo' : 'close'}
      tone='grey'
      label={label}
      disabled={useJustAnswered(Boolean)}
      onPress={() => (isAnswered(dose) ? withdrawAnswer : skipWithUndo)(household, dose)}
      style={styles.undimmed}
    />
  )
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 0 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  buttons: { flexDirection: 'row', alignItems: 'center', marginLeft: -12, marginRight: -6 },
  stacked: { flexDirection: 'column-reverse', marginLeft: -6 },
  undimmed: { opacity: 1 },
})
