import { canChangeDose, isAnswered, takenAtOf, type TimelineEntry } from '@sklyanka/core'
import { useEffect } from 'react'
import { DoseFace, doseTitle, whenInWords } from '@/entities/dose'
import { PersonTag } from '@/entities/person'
import { useMoment, useToday } from '@/shared/clock'
import { useT } from '@/shared/i18n'
import { navigate, useAppNavigation } from '@/shared/navigation'
import { useCanEdit, useHousehold, useRecord, useStock } from '@/shared/records'
import { Button, MenuRow, Row, Sheet, showToast, Stack, Text, trySaving } from '@/shared/ui'
import { useIntakeForm } from '../model/intake-form'
import { agreesToLateEntry, askAboutTime, correctDose, skipWithUndo, withdrawAnswer } from '../model/presses'
import { DoseWarnings } from './DoseWarnings'
import { IntakeFields } from './IntakeFields'
import { StockLine } from './StockLine'

interface DoseSheetProps {
  entry: TimelineEntry
  onClose: () => void
}

/** Gives a dose its real amount and time, and leads to its schedule and its pack. */
export function DoseSheet(props: DoseSheetProps) {
  const navigation = useAppNavigation()
  // Its links, and a warning's button, open other screens.
  useEffect(() => navigation.addListener('blur', props.onClose), [navigation, props.onClose])
  return (
    <Sheet visible title={doseTitle(props.entry.dose)} onClose={props.onClose}>
      <DoseDetails {...props} />
    </Sheet>
  )
}

function DoseDetails({ entry, onClose }: DoseSheetProps) {
  const t = useT()
  const household = useHousehold()
  const today = useToday()
  const { dose } = entry
  const canEdit = useCanEdit()
  const canChange = canChangeDose(dose, useMoment()) && canEdit
  const schedule = useRecord('schedules', dose.scheduleId)
  const item = useRecord('cabinet', dose.itemId)
  const remaining = useStock().get(dose.itemId ?? '') ?? 0
  const { control, handleSubmit, formState } = useIntakeForm(dose.amount)

  const handleSave = handleSubmit(correction =>
    trySaving(async () => {
      const isLateEntry = dose.status !== 'taken' && correction.takenAt
      if (isLateEntry && !(await agreesToLateEntry(household, [dose], correction.takenAt))) return
      const hasTime = dose.status === 'taken' || correction.takenAt
      const time = hasTime ? {} : await askAboutTime(household, entry, today)
      if (!time) return
      const changed = await correctDose(household, dose.id, { ...correction, ...time })
      if (changed.length === 0) showToast(t('today.tooLate'), { kind: 'error' })
      onClose()
    }),
  )

  const leaveFor = (open: () => void) => () => {
    onClose()
    open()
  }

  return (
    <>
      <Row gap='md'>
        <DoseFace dose={dose} size={48} />
        <Stack grow gap='none'>
          <Text variant='small'>
            {dose.scheduleId ? t('today.intake.planned', { when: whenInWords(entry, today) }) : t('today.asNeeded.tag')}
          </Text>
          {item && <StockLine item={item} remaining={remaining} />}
          <PersonTag personId={dose.personId} />
        </Stack>
      </Row>
      {!isAnswered(dose) && <DoseWarnings entry={entry} item={item} />}
      {canChange && (
        <>
          <IntakeFields
            control={control}
            unit={dose.unit}
            usualTime={dose.status === 'taken' ? takenAtOf(dose) : undefined}
          />
          <Button
            size='large'
            label={t(dose.status === 'taken' ? 'common.save' : 'today.take')}
            loading={formState.isSubmitting}
            onPress={handleSave}
          />
          <Button
            variant='outlined'
            tone='grey'
            label={t(isAnswered(dose) ? 'today.withdraw' : 'today.skip')}
            onPress={leaveFor(() => (isAnswered(dose) ? withdrawAnswer : skipWithUndo)(household, dose))}
          />
        </>
      )}
      <Stack gap='none'>
        {schedule && canEdit && (
          <MenuRow
            icon='calendar-edit'
            ruled={false}
            title={t('today.editSchedule')}
            onPress={leaveFor(() => navigate('ScheduleEditor', { scheduleId: schedule.id }))}
          />
        )}
        {item && (
          <MenuRow
            icon='first-aid-kit'
            ruled={false}
            title={t('today.openItem')}
            onPress={leaveFor(() => navigate('ItemEdit', { itemId: item.id }))}
          />
        )}
      </Stack>
    </>
  )
}
