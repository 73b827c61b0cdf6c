import type { ReactNode } from 'react'
import { useT } from '@/shared/i18n'
import { AlertCard, Card, IconCircle, ProgressBar, Row, Stack, Text } from '@/shared/ui'
import type { Task } from '../model/useTask'

interface TaskCardProps {
  direction: 'export' | 'import'
  task: Task
  /** Takes the place of the explanation. */
  content?: ReactNode
  /** The buttons. */
  children: ReactNode
}

export function TaskCard({ direction, task: { progress, problem }, content, children }: TaskCardProps) {
  const t = useT()
  const title = t(`transfer.${direction}.title`)
  return (
    <Card>
      <Stack>
        <Row gap='md'>
          <IconCircle icon={direction === 'export' ? 'tray-arrow-up' : 'tray-arrow-down'} />
          <Text role='heading' variant='heading'>
            {title}
          </Text>
        </Row>
        {content || <Text tone='secondary'>{t(`transfer.${direction}.hint`)}</Text>}
        {progress ? <ProgressBar label={title} value={progress} /> : null}
        {problem && (
          <AlertCard
            announce
            tone='red'
            title={t(`transfer.problems.${problem}.title`)}
            message={t(`transfer.problems.${problem}.hint`)}
          />
        )}
        <Stack gap='sm'>{children}</Stack>
      </Stack>
    </Card>
  )
}
