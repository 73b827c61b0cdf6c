import { type ChoiceProps, ChoiceCards, Stack, Text, useAnnouncement } from '@/shared/ui'

interface QuestionProps<Value extends string> extends ChoiceProps<Value> {
  hint?: string
  error?: string
  tone?: 'amber'
}

/** Something that only the person can settle, so no answer is chosen for them. */
export function Question<Value extends string>({ hint, error, tone, ...choice }: QuestionProps<Value>) {
  useAnnouncement(error ?? choice.label)
  return (
    <Stack gap='sm'>
      <Stack gap='none'>
        <Text variant='strong' tone={tone}>
          {choice.label}
        </Text>
        {hint ? <Text variant='small'>{hint}</Text> : null}
      </Stack>
      <ChoiceCards {...choice} />
      {error ? (
        <Text role='alert' variant='small' tone='red'>
          {error}
        </Text>
      ) : null}
    </Stack>
  )
}
