import { MAX_READING_TIMES, READING_TYPES, type ReadingReminder, sortedTimes } from '@sklyanka/core'
import { isEqual, xor } from 'es-toolkit'
import { useState } from 'react'
import { PersonField } from '@/entities/person'
import { TypeChips } from '@/entities/reading'
import { weekdayName, WEEKDAYS } from '@/entities/schedule'
import { useT } from '@/shared/i18n'
import { newId, type RecordDraft, removeRecord, restoreRecord, saveFields, useHousehold } from '@/shared/records'
import {
  Button,
  Chip,
  FormScreen,
  Row,
  SectionTitle,
  showToast,
  Text,
  TimeSheet,
  trySaving,
  useDiscardGuard,
  useSheet,
} from '@/shared/ui'
import { likelyPersonFor } from '../model/likely-person'

const FIRST_TIME = '09:00'
const FIRST_TYPE = 'pressure'

interface ReadingReminderFormProps {
  reminder?: ReadingReminder
  personId?: string
}

export function ReadingReminderForm({ reminder, personId }: ReadingReminderFormProps) {
  const t = useT()
  const household = useHousehold()
  const [shown] = useState(reminder)
  const [before] = useState<RecordDraft<'readingReminders'>>(
    () =>
      shown ?? {
        id: newId(),
        personId: likelyPersonFor(household, FIRST_TYPE, personId),
        type: FIRST_TYPE,
        times: [FIRST_TIME],
        weekdays: WEEKDAYS,
      },
  )
  const [draft, setDraft] = useState(before)
  const [editedTime, setEditedTime] = useState<string>()
  const wheels = useSheet()
  const leave = useDiscardGuard(!isEqual(draft, before))
  const { id, times, weekdays } = draft
  const change = (fields: Partial<ReadingReminder>) => setDraft({ ...draft, ...fields })

  function editTime(time?: string) {
    setEditedTime(time)
    wheels.open()
  }

  async function handleSave() {
    if (weekdays.length === 0) return showToast(t('diary.reminder.noDays'), { kind: 'error' })
    if (!(await trySaving(() => saveFields(household, 'readingReminders', shown, draft)))) return
    showToast(t('diary.reminder.saved'))
    leave()
  }

  async function handleDelete() {
    if (!(await trySaving(() => removeRecord(household, 'readingReminders', id)))) return
    showToast(t('diary.reminder.deleted'), { onUndo: () => restoreRecord(household, 'readingReminders', id) })
    leave()
  }

  return (
    <FormScreen footer={<Button size='large' label={t('common.save')} onPress={handleSave} />}>
      <TypeChips types={READING_TYPES} value={draft.type} onChange={other => change({ type: other })} />
      <PersonField value={draft.personId} onChange={other => change({ personId: other })} />
      <SectionTitle title={t('diary.form.time')} />
      <Row wrap>
        {times.map(time => (
          <Chip
            key={time}
            label={time}
            onPress={() => editTime(time)}
            onRemove={times.length > 1 ? () => change({ times: xor(times, [time]) }) : undefined}
          />
        ))}
        {times.length < MAX_READING_TIMES && <Chip icon='plus' label={t('common.add')} onPress={() => editTime()} />}
      </Row>
      <TimeSheet
        title={t('diary.form.time')}
        value={editedTime}
        onChange={time => change({ times: sortedTimes([...times.filter(other => other !== editedTime), time]) })}
        {...wheels.props}
      />
      <SectionTitle title={t('diary.reminder.days')} />
      <Row wrap gap='xs'>
        {WEEKDAYS.map(weekday => (
          <Chip
            key={weekday}
            label={weekdayName(weekday, 'short')}
            aria-label={weekdayName(weekday, 'full')}
            selected={weekdays.includes(weekday)}
            onPress={() => change({ weekdays: xor(weekdays, [weekday]).sort() })}
          />
        ))}
      </Row>
      <Text variant='small' tone='secondary'>
        {t('diary.reminder.hint')}
      </Text>
      {shown && (
        <Button variant='text' tone='red' icon='trash-can-outline' label={t('common.delete')} onPress={handleDelete} />
      )}
    </FormScreen>
  )
}
