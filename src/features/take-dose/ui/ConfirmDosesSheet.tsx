import { canChangeDose, findDoses, isAnswered, type TimelineEntry } from '@sklyanka/core'
import { xor } from 'es-toolkit'
import { useState } from 'react'
import { doseTitle, joinFacts, useDoseSources, whenInWords } from '@/entities/dose'
import { checkWithOthers, needsPersonLabel, personLabel } from '@/entities/person'
import { adviceInWords } from '@/entities/schedule'
import { currentMoment, useToday } from '@/shared/clock'
import { useFormat, useT } from '@/shared/i18n'
import { useHousehold, useStock } from '@/shared/records'
import { Button, Checkbox, FactLine, Sheet, Stack, Text } from '@/shared/ui'
import { agreesToShortGap, takeWithUndo } from '../model/presses'
import { DoseWarnings } from './DoseWarnings'

interface ConfirmDosesSheetProps {
  doseIds: readonly string[]
  onClose: () => void
}

/** The doses of one reminder, all ticked, for the person to confirm. */
export function ConfirmDosesSheet({ doseIds, onClose }: ConfirmDosesSheetProps) {
  const t = useT()
  const format = useFormat()
  const household = useHousehold()
  const today = useToday()
  const stock = useStock()
  const [unticked, setUnticked] = useState<string[]>([])
  const moment = currentMoment()
  const entries = findDoses(useDoseSources(), doseIds, moment).filter(
    ({ dose }) => !isAnswered(dose) && canChangeDose(dose, moment),
  )
  const ticked = entries.map(({ dose }) => dose.id).filter(id => !unticked.includes(id))

  const handleConfirm = async () => {
    // The sheet stays, so that word of a dose which is already given is not covered by the next toast.
    if ((await checkWithOthers(household, ticked)).length < ticked.length) return
    const doses = entries.map(({ dose }) => dose).filter(({ id }) => ticked.includes(id))
    if (!(await agreesToShortGap(household, doses, today))) return
    if (await takeWithUndo(household, ticked)) onClose()
  }

  const renderEntry = (entry: TimelineEntry) => {
    const { id, amount, unit, personId, itemId, scheduleId } = entry.dose
    const item = household.getRecord('cabinet', itemId)
    const hint = joinFacts(
      format.amount(amount, unit),
      adviceInWords(household.getRecord('schedules', scheduleId)),
      whenInWords(entry, today),
      needsPersonLabel(household, personId) && personLabel(household, personId),
    )
    return (
      <Stack key={id} gap='none'>
        <Checkbox
          label={doseTitle(entry.dose)}
          hint={hint}
          value={ticked.includes(id)}
          onChange={() => setUnticked(xor(unticked, [id]))}
        />
        <DoseWarnings entry={entry} item={item} />
        {item && stock.get(item.id) === 0 && (
          <FactLine icon='package-variant' tone='red' text={t('today.supply.out')} />
        )}
      </Stack>
    )
  }

  return (
    <Sheet visible title={t('today.confirm.title')} onClose={onClose}>
      {entries.length > 0 ? (
        <>
          <Stack gap='sm'>{entries.map(renderEntry)}</Stack>
          <Button
            size='large'
            label={t('today.confirm.submit', { count: ticked.length })}
            disabled={ticked.length === 0}
            onPress={handleConfirm}
          />
        </>
      ) : (
        <Text tone='secondary'>{t('today.confirm.nothingLeft')}</Text>
      )}
    </Sheet>
  )
}
