import { MAX_NAME_LENGTH } from '@sklyanka/core'
import { union } from 'es-toolkit'
import { useWatch } from 'react-hook-form'
import { joinFacts } from '@/entities/dose'
import { useT } from '@/shared/i18n'
import { FormSelectField, FormTextField } from '@/shared/ui'
import { useScheduleFields } from '../model/form-schema'
import { Fold } from './Fold'

const FOLLOW_UP_MINUTES = [0, 10, 15, 30, 60]

export function MoreFold() {
  const t = useT()
  const { control } = useScheduleFields()
  const [note, remind, followUp] = useWatch({ control, name: ['note', 'remind', 'followUpMinutes'] })
  const chosen = joinFacts(note.trim(), remind && followUp > 0 && t('schedule.form.followUp'))
  const followUps = union(FOLLOW_UP_MINUTES, [followUp]).map(minutes => ({
    value: minutes,
    label: minutes ? t('schedule.form.followUpAfter', { minutes }) : t('schedule.form.noFollowUp'),
  }))

  return (
    <Fold icon='tune-variant' title={t('schedule.form.more')} hint={chosen || t('schedule.form.moreHint')}>
      <FormTextField
        control={control}
        name='note'
        label={t('schedule.form.note')}
        hint={t('schedule.form.noteHint')}
        maxLength={MAX_NAME_LENGTH}
      />
      {remind && (
        <FormSelectField
          control={control}
          name='followUpMinutes'
          label={t('schedule.form.followUp')}
          hint={t('schedule.form.followUpHint')}
          options={followUps}
        />
      )}
    </Fold>
  )
}
