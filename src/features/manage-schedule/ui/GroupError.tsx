import { Text, useAnnouncement } from '@/shared/ui'

interface GroupErrorProps {
  message: string | undefined
}

/** The error line of a row of chips, which has no box of its own. */
export function GroupError({ message }: GroupErrorProps) {
  useAnnouncement(message)
  return message ? (
    <Text role='alert' variant='small' tone='red'>
      {message}
    </Text>
  ) : null
}
