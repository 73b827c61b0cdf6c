import { type Day, endOfTerm, PRESCRIPTION_TERMS, type PrescriptionFormValues, termBetween } from '@sklyanka/core'
import { type UseFormReturn, useWatch } from 'react-hook-form'
import { useT } from '@/shared/i18n'
import { Chip, DateField, FormDateField, Row, Stack } from '@/shared/ui'

const AS_TYPED = { shouldDirty: true, shouldValidate: true }

export function ValidityFields({ form: { control, setValue } }: { form: UseFormReturn<PrescriptionFormValues> }) {
  const t = useT()
  const [issuedOn, validUntil] = useWatch({ control, name: ['issuedOn', 'validUntil'] })
  const chosen = termBetween(issuedOn, validUntil)

  function handleIssueChange(day: Day) {
    setValue('issuedOn', day, AS_TYPED)
    setValue('validUntil', chosen ? endOfTerm(day, chosen) : validUntil, AS_TYPED)
  }

  return (
    <>
      <DateField label={t('prescriptions.fields.issuedOn')} value={issuedOn} onChange={handleIssueChange} />
      <Stack gap='sm'>
        <FormDateField
          clearable
          control={control}
          name='validUntil'
          min={issuedOn}
          label={t('prescriptions.fields.validUntil')}
        />
        <Row wrap role='radiogroup' aria-label={t('prescriptions.term.label')}>
          {PRESCRIPTION_TERMS.map(term => (
            <Chip
              key={term}
              role='radio'
              label={term === 'year' ? t('prescriptions.term.year') : t('prescriptions.term.days', { count: term })}
              selected={term === chosen}
              onPress={() => setValue('validUntil', endOfTerm(issuedOn, term), AS_TYPED)}
            />
          ))}
        </Row>
      </Stack>
    </>
  )
}
