import { zodResolver } from '@hookform/resolvers/zod'
import { instantOf, toInstant } from '@sklyanka/core'
import { useForm } from 'react-hook-form'
import { z } from 'zod'
import { readTypedDose, typedDoseError } from '@/entities/dose'
import { currentMoment } from '@/shared/clock'
import { format, t } from '@/shared/i18n'

const intakeSchema = z.object({
  amount: z
    .string()
    .transform(readTypedDose)
    .pipe(z.number({ error: typedDoseError })),
  /** Null until the person gives a time of their own. */
  takenAt: z
    .object({ day: z.string(), time: z.string() })
    .nullable()
    .transform(clock => (clock ? instantOf(clock.day, clock.time, currentMoment().zone) : undefined))
    .refine(time => !time || time <= currentMoment().now, { error: () => t('today.intake.future') })
    .transform(time => (time ? toInstant(time) : undefined)),
})

/** The amount follows the one given until the person types their own. */
export const useIntakeForm = (amount: number) =>
  useForm({
    values: { amount: format.number(amount), takenAt: null },
    resetOptions: { keepDirtyValues: true },
    resolver: zodResolver(intakeSchema),
  })

export type IntakeForm = ReturnType<typeof useIntakeForm>
