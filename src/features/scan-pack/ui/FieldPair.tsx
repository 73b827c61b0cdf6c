import { Children, type ReactNode } from 'react'
import { Row, Stack, useLargeText } from '@/shared/ui'

/** Equal columns, or one under large text. */
export function FieldPair({ children }: { children: ReactNode }) {
  if (useLargeText()) return <Stack gap='sm'>{children}</Stack>
  return <Row align='flex-start'>{Children.map(children, child => child && <Stack grow>{child}</Stack>)}</Row>
}
