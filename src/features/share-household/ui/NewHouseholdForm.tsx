import { MAX_HOUSEHOLD_NAME_LENGTH } from '@sklyanka/core'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { openIn, useHouseholdAction } from '@/entities/household'
import { useT } from '@/shared/i18n'
import { newId } from '@/shared/records'
import { useAccount } from '@/shared/session'
import { Button, FormScreen, FormTextField, Text, useDiscardGuard } from '@/shared/ui'
import { makeHousehold } from '../model/changes'

export function NewHouseholdForm() {
  const t = useT()
  const account = useAccount()
  const [requestId] = useState(newId)
  const { run, isPending } = useHouseholdAction()
  const { control, formState, handleSubmit } = useForm({ defaultValues: { name: '', person: '' } })
  useDiscardGuard(formState.isDirty && !isPending)

  const handleMake = handleSubmit(({ name, person }) =>
    run(async () => openIn(await makeHousehold(account, { name: name.trim(), requestId }, person.trim()), 'Sharing')),
  )

  return (
    <FormScreen
      footer={<Button size='large' label={t('sharing.make.action')} loading={isPending} onPress={handleMake} />}
    >
      <Text tone='secondary'>{t('sharing.make.about')}</Text>
      <FormTextField
        control={control}
        name='name'
        rules={{ validate: typed => !!typed.trim() || t('common.required') }}
        label={t('sharing.name')}
        hint={t('sharing.make.nameHint')}
        maxLength={MAX_HOUSEHOLD_NAME_LENGTH}
        autoFocus
      />
      <FormTextField
        control={control}
        name='person'
        label={t('sharing.make.person')}
        hint={t('sharing.make.personHint')}
        autoCapitalize='words'
        maxLength={MAX_HOUSEHOLD_NAME_LENGTH}
      />
    </FormScreen>
  )
}
