import { MAX_HOUSEHOLD_NAME_LENGTH } from '@sklyanka/core'
import type { Control } from 'react-hook-form'
import { useT } from '@/shared/i18n'
import { FormTextField } from '@/shared/ui'

/** The name that the other members will see. */
export function YourNameField({ control }: { control: Control<{ name: string }> }) {
  const t = useT()
  return (
    <FormTextField
      control={control}
      name='name'
      rules={{ validate: typed => !!typed.trim() || t('common.required') }}
      label={t('sharing.yourName')}
      hint={t('sharing.yourNameHint')}
      autoCapitalize='words'
      maxLength={MAX_HOUSEHOLD_NAME_LENGTH}
    />
  )
}
