import { loginOf, type Person, unusedTint } from '@sklyanka/core'
import { useState } from 'react'
import { useController, useForm } from 'react-hook-form'
import { personLabel, usePeople } from '@/entities/person'
import { useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import {
  newId,
  removeRecord,
  restoreRecord,
  saveFields,
  useEditedRecord,
  useHousehold,
  useMembership,
} from '@/shared/records'
import { useTheme } from '@/shared/theme'
import {
  AlertCard,
  Button,
  FormScreen,
  FormTextField,
  IconCircle,
  showToast,
  Stack,
  TintPicker,
  trySaving,
  useDiscardGuard,
} from '@/shared/ui'
import { askAboutRemoval } from '../model/belongings'

const MAX_PERSON_NAME_LENGTH = 60

interface PersonFormProps {
  /** Absent for a new person. */
  person?: Person
}

export function PersonForm({ person }: PersonFormProps) {
  const t = useT()
  const household = useHousehold()
  const membership = useMembership()
  const hasNoLogin = !!person && !loginOf(membership, person.id)
  const { tints } = useTheme()
  const [id] = useState(() => person?.id ?? newId())
  const { isDeleted } = useEditedRecord('people', person?.id)
  const others = usePeople().filter(other => other.id !== id)
  const { control, formState, handleSubmit } = useForm<Pick<Person, 'name' | 'tint'>>({
    defaultValues: { name: person?.name ?? '', tint: person?.tint ?? unusedTint(others) },
  })
  const tint = useController({ control, name: 'tint' }).field
  const leave = useDiscardGuard(formState.isDirty)

  // A reminder has no colour, so the name alone must tell two people apart.
  function checkName(typed: string) {
    const name = typed.trim().toLowerCase()
    const taken = [personLabel(household, undefined), ...others.map(other => other.name)]
    if (!name) return t('common.required')
    return taken.some(other => other.toLowerCase() === name) ? t('people.nameTaken') : true
  }

  const handleSave = handleSubmit(async values => {
    if (
      await trySaving(() =>
        saveFields(household, 'people', person, { id, tint: values.tint, name: values.name.trim() }),
      )
    )
      leave()
  })

  async function handleDelete() {
    const removal = person && (await askAboutRemoval(household, person))
    if (!removal || !(await trySaving(() => removeRecord(household, 'people', id, removal === 'withAll')))) return
    showToast(t('common.deleted'), { onUndo: () => restoreRecord(household, 'people', id) })
    leave()
  }

  return (
    <FormScreen
      footer={<Button size='large' label={t('common.save')} loading={formState.isSubmitting} onPress={handleSave} />}
    >
      {isDeleted && <AlertCard announce tone='amber' message={t('deleted.meanwhile')} />}
      <Stack align='center'>
        <IconCircle solid icon='account' size={88} swatch={tints[tint.value]} />
      </Stack>
      <FormTextField
        control={control}
        name='name'
        rules={{ validate: checkName }}
        label={t('people.name')}
        hint={t('people.nameHint')}
        autoCapitalize='words'
        autoFocus={!person}
        maxLength={MAX_PERSON_NAME_LENGTH}
      />
      <TintPicker value={tint.value} onChange={tint.onChange} />
      {hasNoLogin && (membership?.role ?? 'owner') === 'owner' && (
        <Button
          variant='outlined'
          icon='account-plus-outline'
          label={t('sharing.invite.person')}
          onPress={() => navigate('Invite', { personId: id })}
        />
      )}
      {hasNoLogin && (
        <Button
          variant='text'
          tone='red'
          icon='trash-can-outline'
          label={t('people.removal.action')}
          onPress={handleDelete}
        />
      )}
    </FormScreen>
  )
}
