import { Text } from '../basics/Text'
import type { Ink } from '../basics/useInk'
import { Stack } from './Stack'

interface RowLabelProps {
  title: string
  hint?: string
  tone?: Ink
}

/** A title over its hint, taking the room that the rest of a row leaves. */
export function RowLabel({ title, hint, tone }: RowLabelProps) {
  return (
    <Stack grow gap='none'>
      <Text variant='strong' tone={tone}>
        {title}
      </Text>
      {hint ? (
        <Text variant='small' tone='secondary'>
          {hint}
        </Text>
      ) : null}
    </Stack>
  )
}
