import { addDays, PRESCRIPTION_TERM_DAYS, type PrescriptionFormValues } from '@sklyanka/core'
import { type UseFormReturn, useWatch } from 'react-hook-form'
import { useT } from '@/shared/i18n'
import { Chip, FormDateField, Row, Stack } from '@/shared/ui'

export function ValidityFields({ form: { control, setValue } }: { form: UseFormReturn<PrescriptionFormValues> }) {
  const t = useT()
  const [issuedOn, validUntil] = useWatch({ control, name: ['issuedOn', 'validUntil'] })
  return (
    <>
      <FormDateField
        control={control}
        name='issuedOn'
        rules={{ deps: 'validUntil' }}
        label={t('prescriptions.fields.issuedOn')}
      />
      <Stack gap='sm'>
        <FormDateField
          clearable
          control={control}
          name='validUntil'
          min={issuedOn}
          label={t('prescriptions.fields.validUntil')}
        />
        <Row wrap role='radiogroup' aria-label={t('prescriptions.term.label')}>
          {PRESCRIPTION_TERM_DAYS.map(count => (
            <Chip
              key={count}
              role='radio'
              label={count === 365 ? t('prescriptions.term.year') : t('prescriptions.term.days', { count })}
              selected={validUntil === addDays(issuedOn, count)}
              onPress={() =>
                setValue('validUntil', addDays(issuedOn, count), { shouldDirty: true, shouldValidate: true })
              }
            />
          ))}
        </Row>
      </Stack>
    </>
  )
}
