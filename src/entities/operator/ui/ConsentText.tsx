import { useT } from '@/shared/i18n'
import { Stack, Text } from '@/shared/ui'

const TERMS = ['what', 'why', 'who', 'until'] as const

/** The text of core's `CONSENT_VERSION`. */
export function ConsentText() {
  const t = useT()
  return (
    <Stack>
      {TERMS.map(term => (
        <Stack key={term} gap='xs'>
          <Text variant='strong'>{t(`account.consent.${term}.title`)}</Text>
          <Text>{t(`account.consent.${term}.text`)}</Text>
        </Stack>
      ))}
    </Stack>
  )
}
