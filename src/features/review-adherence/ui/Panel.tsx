import type { ReactNode } from 'react'
import { Card, Stack, Text } from '@/shared/ui'

interface PanelProps {
  title: string
  hint?: string
  footer?: ReactNode
  children: ReactNode
}

export function Panel({ title, hint, footer, children }: PanelProps) {
  return (
    <Card role='group' aria-label={title} footer={footer}>
      <Stack>
        <Stack gap='none'>
          <Text role='heading' variant='heading'>
            {title}
          </Text>
          {hint ? (
            <Text variant='small' tone='secondary'>
              {hint}
            </Text>
          ) : null}
        </Stack>
        {children}
      </Stack>
    </Card>
  )
}
